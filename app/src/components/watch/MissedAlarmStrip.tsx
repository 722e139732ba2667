import type { Watch } from '@family-sos/contract';
import { useNow } from '../../hooks/useNow';
import { dial } from '../../services/other-apps';
import { describeMoment } from '../../utils/time';
import { dotted } from '../../utils/words';
import { ALERT_KINDS } from '../alert/wording';
import { Strip } from '../ui/Strip';

/** An SOS or fall that came while the plan had lapsed. It has no alert to open, so a tap calls. */
export function MissedAlarmStrip({ watch: { missedAlarm, phoneNumber } }: { watch: Watch }) {
  const now = useNow();
  if (!missedAlarm) return null;
  const { icon, solid } = ALERT_KINDS.missed_alarm;
  return (
    <Strip
      icon={icon}
      solid={solid}
      text={missedAlarm.text}
      detail={dotted(describeMoment(missedAlarm.at, now), 'Tap to call the watch')}
      onPress={() => dial(phoneNumber)}
    />
  );
}
