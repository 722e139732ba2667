export function gradient(css: string) {
  return { backgroundImage: css };
}
