import { isHandedOver } from '../../2-links/channels/text-progress.js';
import type { AlertRow } from '../alerts/alert-rows.js';
import { isWaiting, planFor, type StepPlan, type StepRow } from './steps.js';

/** A text for each contact who was texted the alarm, and not since that it is claimed or resolved. */
export function newsForContacts({ state }: AlertRow, steps: StepRow[]): StepPlan[] {
  if (state !== 'claimed' && state !== 'resolved') return [];
  const toTell = new Map<string | null, StepRow>();
  for (const step of steps) {
    if (step.role !== 'contact' || step.kind !== 'sms') continue;
    if (step.topic === 'alarm' && isHandedOver(step)) toTell.set(step.phone, step);
    if (step.topic === state && (isHandedOver(step) || isWaiting(step))) toTell.delete(step.phone);
  }
  return [...toTell.values()].map(step => planFor(step, 'sms', state));
}
