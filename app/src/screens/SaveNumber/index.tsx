export function SaveNumberScreen() {
  return null;
}
