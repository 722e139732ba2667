import type { Overview } from '../controls/overview.js';
import type { Fault, FaultTarget } from '../outsiders/faults.js';
import { byId, element, showValue } from './dom.js';
import { control, onUse } from './server.js';

const TARGETS: Record<FaultTarget, string> = {
  api: 'Every API request',
  command: 'Requests that change something',
  claim: 'Claims',
  push: 'Pushes',
  sms: 'Texts',
  voice: 'Calls',
  mail: 'Email',
};

const MODES: Record<Fault['mode'], string> = {
  none: 'Working',
  delay: 'Slow',
  fail: 'Failing',
  lose_answer: 'Done, but the answer is lost',
  conflict: 'The next one loses',
};

const REQUESTS = ['api', 'command', 'claim'];

export function wireFaults(): void {
  for (const [target, label] of Object.entries(TARGETS)) {
    const options = Object.entries(MODES)
      .filter(([mode]) => mode !== 'conflict' || target === 'claim')
      .filter(([mode]) => mode !== 'lose_answer' || REQUESTS.includes(target))
      .map(([value, name]) => element('option', { value }, name));
    const select = element('select', { id: `fault-${target}` }, ...options);
    onUse(select, () => control('POST', 'faults', { target, mode: select.value }));
    byId('faults').append(element('label', {}, label, select));
  }
}

export function showFaults({ faults }: Overview): void {
  for (const target of Object.keys(TARGETS)) {
    const select = byId<HTMLSelectElement>(`fault-${target}`);
    const mode = faults.find(fault => fault.target === target)?.mode ?? 'none';
    showValue(select, mode);
    select.classList.toggle('waiting', mode !== 'none');
  }
}
