import type { StepNote, StepStatus } from '@family-sos/contract';

export interface TextState {
  status: StepStatus;
  note: StepNote | null;
}

/** What each answer of `SmsChannel.send` means. */
export const HANDED_OVER = {
  sent: { status: 'sent', note: null },
  queued: { status: 'pending', note: 'queued' },
} as const satisfies Record<string, TextState>;

/** Delivered outranks undeliverable, because a text that was tried twice may get both. */
const STAGES: (StepNote | StepStatus)[] = ['queued', 'sent', 'undeliverable', 'delivered'];

const stageOf = ({ status, note }: TextState): number => STAGES.indexOf(note ?? status);

/** Whether the gateway is known to have taken the text. */
export const isHandedOver = (state: TextState): boolean => stageOf(state) >= 0;

/** Whether `next` may replace `stored`. Receipts come in any order, even before the send returns. */
export const advances = (stored: TextState, next: TextState): boolean =>
  stageOf(next) >= stageOf(stored);
