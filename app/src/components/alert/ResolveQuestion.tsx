import {
  FALL_OUTCOMES,
  isEmergency,
  type AlertDetail,
  type FallOutcome,
  type ResolveRequest,
} from '@family-sos/contract';
import { useState } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { Group } from '../ui/Card';
import { Question } from '../ui/Question';
import { ChoiceRow } from '../ui/Row';
import { HEALTH_WORDS } from './wording';

const OUTCOME_NAMES: Record<FallOutcome, string> = {
  real: 'Real fall',
  false_alarm: 'False alarm',
};

interface Props {
  alert: AlertDetail;
  onResolve(request: ResolveRequest): void;
  onCancel(): void;
}

export function ResolveQuestion({ alert, onResolve, onCancel }: Props) {
  // The sheet hides the screen, so an alarm that comes while it is open has not been seen.
  const [lastAlarmAt] = useState(alert.lastAlarmAt);
  const [fallOutcome, setFallOutcome] = useState<FallOutcome>();
  return (
    <Question
      title="Resolve this alert?"
      body={
        isEmergency(alert.type)
          ? `Resolve it only when you know that ${alert.wearerName} is safe. Calls and reminders stop, and the family is told.`
          : `It will be closed for the whole family. ${HEALTH_WORDS[alert.type].afterResolve}`
      }
      confirm="Resolve alert"
      disabled={useOffline()}
      onConfirm={() => onResolve({ lastAlarmAt, fallOutcome })}
      onCancel={onCancel}
    >
      {alert.type === 'fall' && (
        <Group
          role="radiogroup"
          heading="What was it? (optional)"
          footnote="This helps the family choose a fall sensitivity."
        >
          {FALL_OUTCOMES.map(outcome => (
            <ChoiceRow
              key={outcome}
              title={OUTCOME_NAMES[outcome]}
              chosen={outcome === fallOutcome}
              onPress={() => setFallOutcome(outcome === fallOutcome ? undefined : outcome)}
            />
          ))}
        </Group>
      )}
    </Question>
  );
}
