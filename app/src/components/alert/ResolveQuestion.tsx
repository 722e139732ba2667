import { hadFall, isEmergency, type FallOutcome, type ResolveRequest } from '@family-sos/contract';
import { useState } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { Question } from '../ui/Question';
import { FallOutcomeChoice } from './FallOutcomeChoice';
import type { KnownAlert } from './known-alert';
import { HEALTH_WORDS } from './wording';

interface Props {
  alert: KnownAlert;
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
      {hadFall(alert) && (
        <FallOutcomeChoice
          heading={`What was ${alert.type === 'fall' ? 'it' : 'the fall'}? (optional)`}
          isOfTest={alert.fallTesterId !== null}
          chosen={fallOutcome}
          onChoose={outcome => setFallOutcome(outcome === fallOutcome ? undefined : outcome)}
        />
      )}
    </Question>
  );
}
