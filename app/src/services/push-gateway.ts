import type { Platform, Push } from '@family-sos/contract';

/** Settles once the push has been put in front of the person. */
export type PushHandler = (push: Push) => Promise<void>;

/** How pushes reach this phone. */
export interface PushGateway {
  /** `blocked`: whether the phone's settings hide notifications, where that is known. */
  register(deviceToken: string, platform: Platform, blocked?: boolean): Promise<void>;
  /** Returns a function that removes the handler. */
  onAlert(handler: PushHandler): () => void;
  unregister(): Promise<void>;
}
