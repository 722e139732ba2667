import type { TimelineKind, TimelineLine } from '@family-sos/contract';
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
  reminder: 'repeat',
  resolve: 'check',
};

const SOLIDS: Record<TimelineLine['tone'], Solid> = {
  neutral: 'blue',
  good: 'green',
  waiting: 'amber',
  bad: 'red',
};

export function Timeline({ lines }: { lines: TimelineLine[] }) {
  const now = useNow();
  return (
    <Group heading="Timeline">
      {lines.map(line => (
        <Row
          key={line.id}
          icon={ICONS[line.kind]}
          solid={SOLIDS[line.tone]}
          title={line.text}
          detail={dotted(describeMoment(line.at, now), line.detail)}
        />
      ))}
    </Group>
  );
}
