import type { ChannelKind, ChannelState } from '@family-sos/contract';
import type { Time } from './time.js';

export interface ChannelTables {
  channelStates: {
    channel: ChannelKind;
    state: ChannelState;
    since: Time;
    foundBy: 'probe' | 'attempts';
    /** Why it is failing. It holds nobody's data. */
    reason: string | null;
  };
}
