import {
  alertHeadline,
  FALL_LEVEL_NAMES,
  isEmergency,
  MINUTE,
  type AlertDetail,
} from '@family-sos/contract';
import { useNow } from '../../hooks/useNow';
import { ageOf, describeAge, describeMoment } from '../../utils/time';
import { dotted } from '../../utils/words';
import { Words } from '../ui/Words';
import { HEALTH_WORDS } from './wording';

const OUTCOMES = { real: 'a real fall', false_alarm: 'a false alarm' };

function headlineOf({ type, state, resolvedBy, wearerName }: AlertDetail): string {
  const cleared = state === 'resolved' && !resolvedBy;
  return cleared && !isEmergency(type)
    ? `${wearerName}'s ${HEALTH_WORDS[type].past}`
    : alertHeadline(type, wearerName);
}

export function AlertHeading({ alert }: { alert: AlertDetail }) {
  const now = useNow();
  const heardLate = ageOf(alert.raisedAt, Date.parse(alert.startedAt)) >= MINUTE;
  const repeated = alert.lastAlarmAt > alert.startedAt;
  const lines = [
    dotted(describeMoment(alert.raisedAt, now), describeAge(ageOf(alert.raisedAt, now))),
    heardLate && `Reached the family at ${describeMoment(alert.startedAt, now)}`,
    repeated && `Latest alarm ${describeAge(ageOf(alert.lastAlarmAt, now))}`,
    alert.type === 'fall' &&
      dotted(
        `Fall sensitivity was ${alert.fallLevel ? FALL_LEVEL_NAMES[alert.fallLevel] : 'not known'}`,
        alert.fallOutcome && OUTCOMES[alert.fallOutcome],
      ),
  ];
  return (
    <>
      <Words role="heading" variant="display" ink="onSolid">
        {headlineOf(alert)}
      </Words>
      {lines.map(
        (line, index) =>
          line && (
            <Words key={index} ink="onSolid">
              {line}
            </Words>
          ),
      )}
    </>
  );
}
