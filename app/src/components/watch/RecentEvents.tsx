import type { WatchEvent } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { describeMoment } from '../../utils/time';
import { ALERT_KINDS } from '../alert/wording';
import { Group } from '../ui/Card';
import { Row } from '../ui/Row';

export function RecentEvents({ watchId, events }: { watchId: string; events: WatchEvent[] }) {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Group heading="Recent events">
      {events.length === 0 && (
        <Row
          icon="inbox"
          solid="slate"
          title="No events yet"
          detail="Alerts from this watch will be listed here."
        />
      )}
      {events.map(({ id, kind, text, at, alertId }) => (
        <Row
          key={id}
          icon={ALERT_KINDS[kind].icon}
          solid={ALERT_KINDS[kind].solid}
          title={text}
          detail={describeMoment(at, now)}
          onPress={
            alertId ? () => navigation.navigate('AlertDetail', { watchId, alertId }) : undefined
          }
        />
      ))}
    </Group>
  );
}
