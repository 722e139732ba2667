import type { StepNote, StepStatus } from '@family-sos/contract';

/** What became of one text or call. */
export interface Outcome {
  status: StepStatus;
  note: StepNote | null;
}

export const failed = (note: StepNote): Outcome => ({ status: 'failed', note });

/** Whether the fault was the server's or its channel's, so that another try may get through. */
export const isWorthRetrying = ({ note }: Outcome): boolean =>
  note === 'channel_error' || note === 'cut_short';
