import { onTestFinished } from 'vitest';
import { smtpMail } from '@family-sos/backend';
import { SkippingClock } from '../../../stand-in/src/clock/skipping-clock.js';
import { startBareBackend } from '../../support/bare-backend.js';
import { freshDatabase } from '../../support/databases.js';
import { keptLog } from '../../support/logs.js';
import { freePort } from '../../support/ports.js';
import { ServedWorld } from '../../support/served-world.js';
import { startMailServer } from './mail-server.js';

export const MAP_LINK = 'https://maps.example/?mlat={lat}&mlon={lng}#map=17/{lat}/{lng}';
export const EMAIL_FROM = 'Family SOS <sos@example.com>';

/**
 * The production backend in this process, on a clock that `skip` moves. `adapters(receiptsUrl)`
 * returns its channels: mail works unless given, and the rest are off. `world.channels` may be
 * changed while it runs, and `world.logged` has its log lines.
 */
export async function startSkipping(adapters) {
  const [inbox, port] = [await startMailServer(), await freePort()];
  const { log, lines: logged } = keptLog();
  const clock = new SkippingClock(err => log.error({ err }, 'A timer failed'));
  const mail = smtpMail({ url: inbox.url, from: EMAIL_FROM });
  const given = adapters(`http://127.0.0.1:${port}`);
  const channels = { mail, push: null, sms: null, voice: null, ...given };
  const databaseUrl = await freshDatabase();
  const backend = await startBareBackend({
    databaseUrl,
    mapLink: MAP_LINK,
    port,
    clock,
    log,
    channels,
  });
  const stop = () => backend.close().then(() => clock.stop());
  const world = Object.assign(new ServedWorld(), {
    ...{ inbox, channels, logged },
    launch: () => ({ url: backend.url, watchPort: backend.watchPort, stop, backend }),
    now: () => clock.now(),
    skip: seconds => clock.skip(seconds * 1000, backend.jobs),
    registerWatch: () => backend.registry.register(),
  });
  await world.restart();
  onTestFinished(() => world.close());
  return world;
}

/** The newest alert's timeline lines of some kinds, oldest first: `Text to Ruth: delivered`. */
export async function linesOf(family, ...kinds) {
  const { timeline } = await family.latestAlert('sos');
  return timeline
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ text, detail }) => `${text}: ${detail}`)
    .reverse();
}
