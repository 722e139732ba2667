import { isLoopback } from '@family-sos/backend';
import {
  DATABASE,
  LISTENING,
  MAP,
  RELAY,
  SERVER,
  SWITCHES,
  type ChannelName,
} from './catalogue.js';
import { lookUpsFrom, mailFrom, relayFrom, smsFrom, voiceFrom } from './outsiders.js';
import type { Settings } from './settings.js';

/** All that `serve` needs, or one refusal that names every problem. */
export async function readProduction(settings: Settings) {
  const server = settings.read({ ...DATABASE, ...LISTENING, ...SERVER });
  const off = settings.read(SWITCHES)?.CHANNELS_OFF ?? [];
  const unlessOff = <Channel>(
    name: ChannelName,
    build: (settings: Settings, wayOut: string) => Channel,
  ) => (off.includes(name) ? null : build(settings, `To do without, add ${name} to CHANNELS_OFF.`));

  if (
    server?.WATCH_SOURCES.reachesBeyondLoopback &&
    !server.WATCH_HOST &&
    isLoopback(server.HOST)
  ) {
    settings.complain(
      'WATCH_HOST is not set, so WATCH_SOURCES could not reach the watch port. Try 0.0.0.0.',
    );
  }
  return settings.confirm({
    server,
    off,
    mail: await unlessOff('email', mailFrom),
    mapLink: unlessOff('text', () => settings.read(MAP)?.MAP_LINK.template),
    sms: await unlessOff('text', smsFrom),
    voice: await unlessOff('call', voiceFrom),
    push: settings.hasAnyOf(RELAY) ? await relayFrom(settings) : null,
    lookUps: await lookUpsFrom(settings),
  });
}
