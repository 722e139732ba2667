import { onTestFinished } from 'vitest';
import { scratchFolder } from '../databases.js';
import { DatabaseLine } from './database-line.js';
import { Fleet } from './fleet.js';

/** A fleet for one test, which fails if a server ends by itself. */
export async function startFleet(databaseUrls, { speed } = {}) {
  const fleet = new Fleet({ databaseUrls, speed, folder: await scratchFolder() });
  onTestFinished(() => fleet.close());
  await fleet.start();
  return fleet;
}

/** A breakable line to the database for one test. Its `url` is the address to use. */
export async function openLine(databaseUrl) {
  const line = new DatabaseLine();
  line.url = await line.open(databaseUrl);
  onTestFinished(() => line.close());
  return line;
}

/** Makes a raw watch accept every fall setting, with any that it has heard already. */
export function acknowledgeFallCommands(watch) {
  let read = 0;
  const answer = () => {
    for (; read < watch.heard.length; read++) {
      const [word] = watch.heard[read].split(',');
      if (word === 'FALLDOWN' || word === 'LSSET') watch.send(word);
    }
  };
  watch.socket.on('data', answer);
  answer();
}
