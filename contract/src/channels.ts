export const CHANNEL_KINDS = ['mail', 'sms', 'voice', 'push'] as const;
/** `push` is the operator's relay. */
export type ChannelKind = (typeof CHANNEL_KINDS)[number];

export type ChannelState = 'working' | 'failing' | 'off';

export type ChannelStates = Record<ChannelKind, ChannelState>;

/** Which ways out this server has. */
export interface ChannelStatus {
  /** Whether pushes also go to a relay, which can wake a closed app. */
  push: boolean;
  sms: boolean;
  voice: boolean;
  /** Those that it has, and that are not getting anything out at present. */
  failing: ChannelKind[];
  /** The number that calls come from, if it is known. */
  callerNumber: string | null;
}

export interface Health {
  status: 'ok';
}

export interface TextReceiptQuery {
  /** Kannel's number for what became of the text. Any that is not known changes nothing. */
  status?: string;
}
