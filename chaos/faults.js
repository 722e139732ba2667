import { Violation } from './scene.js';

/** Just before and just after each commit that matters, or at any time. */
const MOMENTS = [
  'alarm sent',
  'alarm answered',
  'claim sent',
  'claim answered',
  'key sent',
  'pushes',
  'texts',
  'calls',
  'any time',
];
const MOMENT_PATIENCE_MS = 1500;

/** Runs `strike` at the next such moment, with the name of the server concerned. */
function at(scene, moment, delayMs, strike) {
  return new Promise(resolve => {
    const fire = name => {
      clearTimeout(timer);
      scene.off(moment, fire);
      if (delayMs === 0) resolve(strike(name));
      else setTimeout(() => resolve(strike(name)), delayMs);
    };
    const timer = setTimeout(fire, MOMENT_PATIENCE_MS);
    scene.on(moment, fire);
  });
}

async function killServers(scene, dice, name) {
  const { servers } = scene.fleet;
  const [takesAll, any] = [dice.between(0, 9) === 0, dice.pick(servers)];
  const victims = takesAll ? servers : [servers.find(server => server.name === name) ?? any];
  await Promise.all(victims.map(server => server.kill()));
  scene.count('SIGKILLs', victims.length);
  await scene.pause(dice.between(0, 300));
  await Promise.all(victims.map(server => server.start()));
}

async function crashDatabase(scene, dice, cluster) {
  await cluster.stop('crash');
  scene.count('database restarts');
  await scene.pause(dice.between(200, 2000));
  await cluster.start();
}

/** One fault after another for as long as `isWanted`. Everything is running when it returns. */
export async function causeFaults({ scene, dice, cluster, isWanted }) {
  for (let turn = 0; isWanted(); turn++) {
    await scene.pause(dice.between(500, 4000));
    const [crash] = scene.fleet.crashes;
    if (crash) throw new Violation('server crashed', crash.message);
    // This queues behind everyone who came back after the last fault. On a busy machine, a server
    // could otherwise be killed again and again before their turn.
    await Promise.all(scene.fleet.servers.map(server => server.health()));
    const moment = dice.pick(MOMENTS);
    const delayMs = moment.endsWith('sent') ? dice.between(0, 15) : 0;
    await at(scene, moment, delayMs, name =>
      cluster && turn % 15 === 2
        ? crashDatabase(scene, dice, cluster)
        : killServers(scene, dice, name),
    );
  }
}
