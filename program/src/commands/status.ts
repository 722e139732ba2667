import type { ChannelStateRow, WatchTrouble } from '@family-sos/backend/operator';
import type { ChannelKind } from '@family-sos/contract';
import type { Settings } from '../settings/settings.js';
import { say } from '../terminal.js';
import { operate } from './operate.js';

const CHANNEL_TITLES: Record<ChannelKind, string> = {
  mail: 'Email',
  sms: 'Texts',
  voice: 'Calls',
  push: 'Relay',
};

const when = (time: number): string => new Date(time).toISOString();

function describeChannel({ channel, state, since, reason, foundBy }: ChannelStateRow): string {
  const title = `  ${CHANNEL_TITLES[channel]}  ${state}`;
  if (state !== 'failing') return title;
  const wayOut = foundBy === 'attempts' ? ' It counts as working again once one gets out.' : '';
  return `${title} since ${when(since)}: ${reason}.${wayOut}`;
}

function describeTrouble(trouble: WatchTrouble): string {
  switch (trouble.kind) {
    case 'offline':
      return `offline, ${trouble.lastSeenAt ? `last heard ${when(trouble.lastSeenAt)}` : 'never heard'}`;
    case 'refused':
      return `refused at ${when(trouble.at)}: ${trouble.from} is not in WATCH_SOURCES`;
    case 'unpaired_alarm':
      return `an SOS or a fall while unpaired, at ${when(trouble.at)}: nobody was told`;
    case 'nobody_woken':
      return 'nobody in its family could be woken, by a call or through the relay';
  }
}

export function status(settings: Settings): Promise<void> {
  return operate(settings, async operator => {
    const { isServing, channels, watches } = await operator.status();
    say(
      isServing ? 'The server is running.' : 'No server is running, so no alert works.',
      isServing ? 'Channels' : 'Channels, as they were last found',
      ...channels.map(describeChannel),
      watches.length > 0 ? 'Watches that need attention' : 'No watch needs attention.',
      ...watches.flatMap(({ imei, troubles }) =>
        troubles.map(trouble => `  ${imei}  ${describeTrouble(trouble)}`),
      ),
    );
    if (!isServing || watches.length > 0 || channels.some(({ state }) => state === 'failing')) {
      throw new Error('Something above needs attention.');
    }
  });
}
