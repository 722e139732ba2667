import type { SmsChannel } from './channels.js';

export declare function kannelSms(options: {
  url: string;
  from: string;
  receiptsUrl: string;
}): SmsChannel;
