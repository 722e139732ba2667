/** Throws unless each of the `listed` names was `registered` once, and no other was. */
export function requireOneHandlerEach(what: string, listed: string[], registered: string[]): void {
  const faults = [...new Set([...listed, ...registered])].flatMap(name => {
    const count = (names: string[]): number => names.filter(other => other === name).length;
    if (count(listed) === 0) return `${name} is not in the catalogue`;
    if (count(listed) > 1) return `${name} is in the catalogue more than once`;
    if (count(registered) === 0) return `${name} has no handler`;
    return count(registered) > 1 ? `${name} has more than one handler` : [];
  });
  if (faults.length > 0) throw new Error(`The ${what} are wired wrongly: ${faults.join('; ')}.`);
}
