import { Refusal } from '@family-sos/backend';
import type { SkippingClock } from '../clock/skipping-clock.js';

export const FAULT_TARGETS = ['api', 'push', 'sms', 'voice', 'mail', 'claim'] as const;
export type FaultTarget = (typeof FAULT_TARGETS)[number];

export const FAULT_MODES = ['none', 'delay', 'fail', 'conflict'] as const;

export interface Fault {
  target: FaultTarget;
  mode: (typeof FAULT_MODES)[number];
  delayMs?: number;
}

/** Longer than the app waits for an answer. */
const USUAL_DELAY_MS = 20_000;

/** The faults that are switched on. Each lasts until it is replaced, except a claim conflict. */
export class Faults {
  private readonly active = new Map<FaultTarget, Fault>();

  constructor(private readonly clock: SkippingClock) {}

  list(): Fault[] {
    return [...this.active.values()];
  }

  set(fault: Fault): void {
    if (fault.mode === 'conflict' && fault.target !== 'claim') {
      throw new Refusal('invalid_input', 'Only the target "claim" can have a conflict.', 'mode');
    }
    if (fault.mode === 'none') this.active.delete(fault.target);
    else this.active.set(fault.target, fault);
  }

  get conflictIsDue(): boolean {
    return this.active.get('claim')?.mode === 'conflict';
  }

  /** Resolves when `target` may go ahead, and rejects if it is to fail or `signal` aborts first. */
  async pass(target: FaultTarget, signal?: AbortSignal): Promise<void> {
    signal?.throwIfAborted();
    const fault = this.active.get(target);
    if (fault?.mode === 'delay') await this.clock.wait(fault.delayMs ?? USUAL_DELAY_MS, signal);
    if (fault?.mode === 'fail') {
      throw new Refusal('unavailable', 'The service is not available. Try again in a moment.');
    }
  }
}
