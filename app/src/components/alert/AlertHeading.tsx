import {
  alertHeadline,
  capitalised,
  describeEarlierAlarm,
  describeLateness,
  FALL_LEVEL_NAMES,
  FALL_OUTCOME_WORDS,
  hadFall,
  isEmergency,
  leadingType,
  MINUTE,
  type Alert,
} from '@family-sos/contract';
import { useNow } from '../../hooks/useNow';
import { ageOf, describeAge, describeMoment } from '../../utils/time';
import { dotted } from '../../utils/words';
import { Words } from '../ui/Words';
import { HEALTH_WORDS } from './wording';

type NamedAlert = Alert & { wearerName: string };

function headlineOf(alert: NamedAlert): string {
  const { type, state, resolvedBy, wearerName } = alert;
  const cleared = state === 'resolved' && !resolvedBy;
  return cleared && !isEmergency(type)
    ? `${wearerName}'s ${HEALTH_WORDS[type].past}`
    : alertHeadline(leadingType(alert), wearerName);
}

const timeOfDay = (at: number) =>
  new Date(at).toLocaleTimeString(undefined, { hour: '2-digit', minute: '2-digit' });

/** The latest alarm's time and age, then what came before it. */
function describeTimes({ alarms, raisedAt: firstAt }: Alert, now: number) {
  const [latest, earlier] = alarms;
  const raisedAt = latest?.raisedAt ?? firstAt;
  const lateness = latest && describeLateness(latest);
  const beganEarlier = ageOf(firstAt, Date.parse(raisedAt)) >= MINUTE;
  return [
    dotted(describeMoment(raisedAt, now), describeAge(ageOf(raisedAt, now))),
    lateness && `Raised ${lateness}, by the watch's clock`,
    earlier && capitalised(describeEarlierAlarm(earlier, { time: timeOfDay, now })),
    beganEarlier && earlier?.raisedAt !== firstAt && `First alarm: ${describeMoment(firstAt, now)}`,
  ];
}

function describeFall({ fallLevel, fallOutcome }: Alert): string {
  return dotted(
    `Fall sensitivity was ${fallLevel ? FALL_LEVEL_NAMES[fallLevel] : 'not known'}`,
    fallOutcome && FALL_OUTCOME_WORDS[fallOutcome],
  );
}

export function AlertHeading({ alert }: { alert: NamedAlert }) {
  const now = useNow();
  // While an SOS needs someone, the room above the fold goes to who is responding.
  const showsFall = hadFall(alert) && (alert.type === 'fall' || alert.state === 'resolved');
  const lines = [...describeTimes(alert, now), showsFall && describeFall(alert)];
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
