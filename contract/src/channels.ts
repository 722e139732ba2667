/** `GET channels`: which ways out this server has. */
export interface ChannelStatus {
  /** Whether pushes also go to a relay, which can wake a closed app. */
  push: boolean;
  sms: boolean;
  voice: boolean;
  /** The number that calls come from, if the server knows it. */
  callerNumber: string | null;
}
