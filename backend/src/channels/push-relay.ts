import type { PushChannel } from './channels.js';

export declare function pushRelay(options: { url: string; secret: string }): PushChannel;
