import {
  isEmergency,
  type AlertDetail,
  type TimelineKind,
  type TimelineLine,
} from '@family-sos/contract';
import { useNow } from '../../hooks/useNow';
import type { Solid } from '../../styles/tokens';
import { describeMoment } from '../../utils/time';
import { dotted } from '../../utils/words';
import { Group } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

const ICONS: Record<TimelineKind, IconName> = {
  alarm: 'alert-triangle',
  push: 'bell',
  claim: 'user-check',
  escalation: 'users',
  sms: 'message-square',
  call: 'phone-call',
  email: 'mail',
  reminder: 'repeat',
  resolve: 'check',
};

const SOLIDS: Record<TimelineLine['tone'], Solid> = {
  neutral: 'blue',
  good: 'green',
  waiting: 'amber',
  bad: 'red',
};

export function Timeline({ alert }: { alert: AlertDetail }) {
  const now = useNow();
  const solids: typeof SOLIDS = isEmergency(alert.type) ? SOLIDS : { ...SOLIDS, bad: 'amber' };
  return (
    <Group heading="Timeline">
      {alert.timeline.map(line => (
        <Row
          key={line.id}
          icon={ICONS[line.kind]}
          solid={solids[line.tone]}
          title={line.text}
          detail={dotted(describeMoment(line.at, now), line.detail)}
        />
      ))}
    </Group>
  );
}
