import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Fleet } from '../test/support/fleet/fleet.js';
import { startPostgres } from '../test/support/postgres-cluster.js';
import { causeFaults } from './faults.js';
import { Household } from './household.js';
import { Scene } from './scene.js';

/** Two minutes pass in six seconds. */
const SPEED = 20;
const TIME_LIMIT_MS = 30 * 60_000;

/** Hands each message that leaves a server to the household that it is for. */
function connectOutsiders(scene, households) {
  const { outsiders } = scene.fleet;
  const phones = households.flatMap(household => household.phones);
  const emergencyOf = ({ to }) =>
    households.find(
      ({ contacts, phones }) => contacts.includes(to) || phones.some(({ number }) => number === to),
    ).emergency;
  outsiders.on('pushes', push => {
    phones.find(phone => phone.pushToken === push.pushToken).relayed.add(push);
  });
  outsiders.on('texts', text => emergencyOf(text).hearText(text));
  outsiders.on('calls', call => emergencyOf(call).hearCall(call));
  for (const kind of ['pushes', 'texts', 'calls']) {
    outsiders.on(kind, ({ serverName }) => scene.emit(kind, serverName));
  }
}

async function play(scene, cluster, { families, atLeast }, dice) {
  await scene.fleet.start();
  const households = [];
  for (let number = 0; number < families; number++) {
    households.push(await Household.gather(scene, number, dice.for(number)));
  }
  scene.fleet.onClose(() => households.forEach(({ watch }) => watch.close()));
  connectOutsiders(scene, households);

  const wanted = Object.entries({ ...atLeast, 'database restarts': cluster ? 1 : 0 });
  const isWanted = () => wanted.some(([name, least]) => scene.total(name) < least);
  const actors = [
    causeFaults({ scene, dice: dice.for('faults'), cluster, isWanted }),
    ...households.map(household => household.live(isWanted)),
  ];
  await Promise.all(actors.map(actor => actor.catch(error => scene.fail(error))));
  if (scene.isOver) return;
  await Promise.all(
    households.map(async ({ past }) => {
      for (const emergency of past) await emergency.isStillAsItWas();
    }),
  );
}

/** One run, on `sqlite` or `postgres`. It resolves with its scene, violations included. */
export async function runChaos({ engine, size, dice, folder }) {
  const startedAt = performance.now();
  mkdirSync(folder);
  const cluster = engine === 'postgres' ? await startPostgres() : undefined;
  const databaseUrls = cluster ? [cluster.url, cluster.url] : [join(folder, 'chaos.sqlite')];
  const scene = new Scene(new Fleet({ databaseUrls, folder, speed: SPEED }));
  const limit = setTimeout(() => scene.fail(new Error('The run took too long')), TIME_LIMIT_MS);
  await play(scene, cluster, size, dice).catch(error => scene.fail(error));
  clearTimeout(limit);
  scene.ending.abort();
  await scene.fleet.close().catch(error => scene.violations.push(error));
  await cluster?.close();
  scene.count('slowest hang-up after a claim, ms', scene.slowestHangUpMs);
  scene.count('seconds', Math.round((performance.now() - startedAt) / 1000));
  return scene;
}
