import { LOW_BATTERY_PCT, type Watch } from '@family-sos/contract';
import { useState } from 'react';
import { Group } from '../../components/ui/Card';
import { Question } from '../../components/ui/Question';
import { ChoiceRow, Row } from '../../components/ui/Row';
import { useSendState } from '../../hooks/useSendState';
import { useChangeWatch } from '../../services/queries/wearer';

const { min, max, usual } = LOW_BATTERY_PCT;
const STEP = 5;
const STEPS = Array.from({ length: (max - min) / STEP + 1 }, (_, index) => min + index * STEP);
const DETAILS: Record<number, string> = {
  [min]: 'The latest warning',
  [usual]: 'Usual',
  [max]: 'The most time to charge it',
};

export function LowBatteryRow({ watch }: { watch: Watch }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="battery"
        solid="amber"
        title="Low-battery alert"
        detail={`At ${watch.lowBatteryPct}% or less`}
        onPress={watch.role === 'owner' ? () => setOpen(true) : undefined}
      />
      {open && <ThresholdSheet watch={watch} onClose={() => setOpen(false)} />}
    </>
  );
}

function ThresholdSheet({ watch, onClose }: { watch: Watch; onClose(): void }) {
  const change = useChangeWatch(watch.id);
  const [lowBatteryPct, choose] = useState(watch.lowBatteryPct);
  const choices = [...new Set([...STEPS, watch.lowBatteryPct])].sort((a, b) => a - b);
  return (
    <Question
      {...useSendState(change)}
      title="When is the battery low?"
      body="The family is told once each time it runs down this far."
      confirm="Save"
      onConfirm={() => change.mutate({ lowBatteryPct }, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <Group role="radiogroup">
        {choices.map(pct => (
          <ChoiceRow
            key={pct}
            title={`${pct}%`}
            detail={DETAILS[pct]}
            chosen={pct === lowBatteryPct}
            onPress={() => choose(pct)}
          />
        ))}
      </Group>
    </Question>
  );
}
