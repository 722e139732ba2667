/** Joins the parts that are present with middle dots. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

export function describeDistance(metres: number): string {
  return metres < 1000 ? `${Math.round(metres)} m` : `${Number((metres / 1000).toFixed(1))} km`;
}

export function initials(name: string): string {
  const letters = name.split(' ').flatMap(word => word.match(/^[\p{L}\p{N}]/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}
