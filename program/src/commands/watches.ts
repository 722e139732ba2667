import type { RegisteredWatch } from '@family-sos/backend/operator';
import type { PlanStatus } from '@family-sos/contract';
import type { Settings } from '../settings/settings.js';
import { say } from '../terminal.js';
import { issueLabel } from './label-file.js';
import { operate } from './operate.js';

const usualLabel = (imei: string): string => `watch-${imei}.png`;

export function register(settings: Settings, imei: string, file = usualLabel(imei)): Promise<void> {
  return operate(settings, async operator => {
    if (await operator.isRegistered(imei)) {
      throw new Error(
        'That watch is already registered. For a new code, run "family-sos watch relabel".',
      );
    }
    await issueLabel(file, () => operator.registry.register(imei));
  });
}

export function relabel(settings: Settings, imei: string, file = usualLabel(imei)): Promise<void> {
  return operate(settings, async operator => {
    await issueLabel(file, () => operator.replacePairingCode(imei));
    say('The earlier code no longer works.');
  });
}

export function setPlan(settings: Settings, imei: string, status: PlanStatus): Promise<void> {
  return operate(settings, async operator => {
    await operator.registry.setPlan(imei, status);
    const effect = status === 'lapsed' ? ' Its SOS and fall alerts are paused.' : '';
    say(`The plan of ${imei} is ${status}.${effect}`);
  });
}

export function remove(settings: Settings, imei: string): Promise<void> {
  return operate(settings, async operator => {
    await operator.remove(imei);
    say(`${imei} is no longer registered.`);
  });
}

const row = (imei: string, plan: string, paired: string, heard: string): string =>
  [imei.padEnd(15), plan.padEnd(6), paired.padEnd(6), heard].join('  ');

function describe({ imei, planStatus, pairedAt, lastSeenAt }: RegisteredWatch): string {
  const heard = lastSeenAt === null ? 'never' : new Date(lastSeenAt).toISOString();
  return row(imei, planStatus, pairedAt === null ? 'no' : 'yes', heard);
}

export function list(settings: Settings): Promise<void> {
  return operate(settings, async operator => {
    const watches = await operator.list();
    if (watches.length === 0) say('No watch is registered.');
    else say(row('IMEI', 'Plan', 'Paired', 'Last heard'), ...watches.map(describe));
  });
}
