import {
  FALL_LEVEL_NAMES,
  type FallChange,
  type FallSensitivity,
  type FallTally,
} from '@family-sos/contract';
import { useNow } from '../../hooks/useNow';
import { describeMoment } from '../../utils/time';
import { counted, dotted } from '../../utils/words';
import { Group } from '../ui/Card';
import { Row } from '../ui/Row';
import { describeChange, describeOutcome } from './wording';

function TallyRow({ level, alerts, real, falseAlarms }: FallTally) {
  const unmarked = alerts - real - falseAlarms;
  return (
    <Row
      icon="activity"
      title={`${counted(alerts, 'fall alert')} on ${level ? FALL_LEVEL_NAMES[level] : 'an unknown level'}`}
      detail={dotted(
        real > 0 && `${real} real`,
        falseAlarms > 0 && counted(falseAlarms, 'false alarm'),
        unmarked > 0 && `${unmarked} not marked`,
      )}
    />
  );
}

function lookOf({ confirmedAt, supersededAt }: FallChange) {
  if (confirmedAt) return { icon: 'check', solid: 'green' } as const;
  return supersededAt
    ? ({ icon: 'corner-up-right', solid: 'slate' } as const)
    : ({ icon: 'clock', solid: 'amber' } as const);
}

export function FallHistory({ sensitivity }: { sensitivity: FallSensitivity }) {
  const { last30Days, changes } = sensitivity;
  const now = useNow();
  return (
    <>
      <Group heading="Last 30 days">
        {last30Days.length === 0 && <Row icon="activity" solid="slate" title="No fall alerts" />}
        {last30Days.map(tally => (
          <TallyRow key={tally.level} {...tally} />
        ))}
      </Group>
      <Group heading="Changes">
        {changes.map(change => (
          <Row
            key={change.id}
            {...lookOf(change)}
            title={describeChange(change)}
            detail={dotted(describeMoment(change.at, now), describeOutcome(change))}
          />
        ))}
      </Group>
    </>
  );
}
