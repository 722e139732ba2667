import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Channels, type Text } from '../channels/channels.js';
import { HANDED_OVER, type TextState } from '../channels/text-progress.js';
import { TextReceipts } from '../channels/text-receipts.js';
import type { Tx } from '../database/database.js';
import type { RunningJob } from '../jobs/job-kind.js';
import { Watches } from '../watches/watches.js';

const SEND_LIMIT_MS = 10 * SECOND;

/** Makes the id under which a stored text's receipts come back. */
export type TextIdOf = (watchId: string, rowId: string) => string;

/** What the texts to contacts and the backup texts to members share. */
@Injectable()
export class TextSender {
  constructor(
    private readonly watches: Watches,
    private readonly channels: Channels,
    private readonly receipts: TextReceipts,
  ) {}

  /** `advance` hears each receipt for this kind of text, with the watch locked. */
  follow(
    kind: string,
    advance: (tx: Tx, rowId: string, state: TextState) => Promise<void>,
  ): TextIdOf {
    const sign = this.receipts.follow(kind, (key, state) => {
      const [watchId = '', rowId = ''] = key.split('/');
      return this.watches.changeById(watchId, tx => advance(tx, rowId, state));
    });
    return (watchId, rowId) => sign(`${watchId}/${rowId}`);
  }

  /** One try. It rejects if the gateway fails, so that the job is tried again. */
  async send(
    job: RunningJob<unknown>,
    compose: () => Promise<Text | undefined>,
    record: (state: TextState) => Promise<void>,
  ): Promise<void> {
    const { sms } = this.channels;
    if (!sms) return record({ status: 'failed', note: 'channel_off' });
    const text = await compose();
    if (!text) return undefined;
    const answer = await job
      .callOut(SEND_LIMIT_MS, signal => sms.send(text, signal))
      .catch(async (error: unknown) => {
        await record({ status: 'failed', note: 'channel_error' });
        throw error;
      });
    return record(HANDED_OVER[answer]);
  }
}
