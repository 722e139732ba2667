export function say(...lines: string[]): void {
  process.stdout.write(lines.map(line => `${line}\n`).join(''));
}

/** Aborts at Ctrl+C or SIGTERM. Repeats do nothing, since npm passes on what the terminal sent too. */
export function stopSignal(): AbortSignal {
  const stop = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => stop.abort());
  return stop.signal;
}

export async function aborted(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await new Promise(resolve => signal.addEventListener('abort', resolve));
}
