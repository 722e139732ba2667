import type { VoiceChannel } from './channels.js';

export declare function baresipVoice(options: {
  account: string;
  user?: string;
  password?: string;
  networkInterface?: string;
}): VoiceChannel;
