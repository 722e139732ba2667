import { expect } from 'vitest';

export const ON = 'FALLDOWN,1,0';
export const OFF = 'FALLDOWN,0,0';

/** A family, with short ways to choose a level and to see what a member's phone would show. */
export async function fallFamily(world, options = {}) {
  const family = await world.family({ contacts: 0, ...options });
  const path = `watches/${family.watchId}/fall-sensitivity`;
  const read = () => family.people.at(-1).get(path);
  const shows = async wanted => {
    await expect.poll(read).toMatchObject(wanted);
    return read();
  };
  return {
    ...family,
    path,
    read,
    shows,
    choose: level => family.owner.put(path, { level }),
    showsConfirmed: level => shows({ status: 'confirmed', requested: level, confirmed: level }),
  };
}

/** A bare connection that has said hello, and acknowledges only what the test makes it. */
export async function dial(world, imei, hello = 'LK') {
  const watch = await world.rawWatch(imei);
  watch.send(hello);
  await watch.expect(hello === 'LK' ? 'LK' : 'CONFIG,1');

  /** Resolves when the server has dealt with it. */
  watch.say = content => {
    watch.send(content);
    return watch.heartbeat();
  };
  watch.answer = async (command, ack = command.split(',')[0]) => {
    await watch.expect(command);
    await watch.say(ack);
  };
  watch.commands = async () => {
    await watch.heartbeat();
    return watch.heard.filter(content => /^(FALLDOWN|LSSET)/.test(content));
  };
  return watch;
}

/** A family whose bare watch has confirmed the medium of a new pairing. */
export async function confirmedFamily(world) {
  const family = await fallFamily(world, { watch: 'none' });
  const watch = await dial(world, family.imei);
  await watch.answer(ON);
  await watch.answer('LSSET,4+6');
  await family.showsConfirmed('medium');
  return { ...family, watch };
}
