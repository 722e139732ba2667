import { PROBE_LIMIT_MS, Refusal } from '@family-sos/backend';
import type { SkippingClock } from '../clock/skipping-clock.js';

export const FAULT_TARGETS = ['api', 'command', 'push', 'sms', 'voice', 'mail', 'claim'] as const;
export type FaultTarget = (typeof FAULT_TARGETS)[number];

export const FAULT_MODES = ['none', 'delay', 'fail', 'lose_answer', 'conflict'] as const;

export interface Fault {
  target: FaultTarget;
  mode: (typeof FAULT_MODES)[number];
  delayMs?: number;
}

/** The modes that only some targets can have. */
const ONLY_FOR: Partial<Record<Fault['mode'], FaultTarget[]>> = {
  conflict: ['claim'],
  lose_answer: ['api', 'command', 'claim'],
};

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
    const targets = ONLY_FOR[fault.mode];
    if (targets && !targets.includes(fault.target)) {
      const message = `The mode "${fault.mode}" needs one of these targets: ${targets.join(', ')}.`;
      throw new Refusal('invalid_input', message, 'mode');
    }
    if (fault.mode === 'none') this.active.delete(fault.target);
    else this.active.set(fault.target, fault);
  }

  get conflictIsDue(): boolean {
    return this.active.get('claim')?.mode === 'conflict';
  }

  losesAnswers(target: FaultTarget): boolean {
    return this.active.get(target)?.mode === 'lose_answer';
  }

  /** Answers at once what a real probe would find: a long delay is a channel that is down. */
  async probe(target: FaultTarget): Promise<void> {
    const { mode, delayMs = USUAL_DELAY_MS } = this.active.get(target) ?? {};
    if (mode === 'fail' || (mode === 'delay' && delayMs > PROBE_LIMIT_MS)) {
      throw new Error('A fault is switched on');
    }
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
