import type { MailChannel } from './channels.js';

export declare function smtpMail(options: { url: string; from: string }): MailChannel;
