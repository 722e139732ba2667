import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createLog } from '@family-sos/backend';
import { startStandIn } from '@family-sos/stand-in';
import { freshDatabase } from './databases.js';
import { ServedWorld } from './served-world.js';
import { spawnWorld } from './stand-in-process.js';
import { World } from './world.js';

export { freshDatabase, onPostgres, scratchFolder } from './databases.js';
export { send } from './http.js';
export { until } from './until.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const log = createLog(process.env.TEST_LOG ?? 'silent');

/** @type {<W extends World>(world: W) => W} */
function closeWithTest(world) {
  onTestFinished(() => world.close());
  return world;
}

/**
 * Starts a stand-in in this process, for one test, with the options of `startStandIn`. When the
 * test ends it stops, and fails the test if a text or a call went out that was not expected.
 */
export async function startWorld(options = {}) {
  const databaseUrl = options.databaseUrl ?? (await freshDatabase());
  const world = await World.start(async () => {
    const standIn = await startStandIn({ log, ...options, databaseUrl });
    return { ...standIn, stop: standIn.close };
  });
  return closeWithTest(world);
}

/** The same as a child process, which has `kill` and `restart`. It runs the last build. */
export async function startKillableWorld({ preview } = {}) {
  const databaseUrl = await freshDatabase({ durable: true });
  return closeWithTest(await spawnWorld(ROOT, { databaseUrl, preview }));
}

/** `family-sos serve` from the last build, with these settings and a database of its own. */
export async function startServedWorld(settings = {}, options = {}) {
  const DATABASE_URL = settings.DATABASE_URL ?? (await freshDatabase({ durable: true }));
  return closeWithTest(await ServedWorld.serve({ ...settings, DATABASE_URL }, options));
}
