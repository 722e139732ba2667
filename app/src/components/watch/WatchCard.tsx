import type { Watch } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { SPACE } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { ageOf, describeAge } from '../../utils/time';
import { AlertStrip } from '../alert/AlertStrip';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';
import { WatchChips } from './WatchChips';

export function WatchCard({ watch }: { watch: Watch }) {
  const navigation = useNavigation();
  const now = useNow();
  const cramped = useCramped();
  return (
    <Card>
      {watch.openAlerts.map(alert => (
        <AlertStrip key={alert.id} alert={alert} />
      ))}
      <Tappable
        onPress={() => navigation.navigate('Home', { watchId: watch.id })}
        style={styles.body}
      >
        <View style={styles.wearer}>
          {!cramped && <Avatar name={watch.wearerName} />}
          <View style={styles.names}>
            <Words variant="title">{watch.wearerName}</Words>
            <Words variant="small" ink="secondary">
              {watch.lastSeenAt
                ? `Last seen ${describeAge(ageOf(watch.lastSeenAt, now))}`
                : 'Has not connected yet'}
            </Words>
          </View>
          <Icon name="chevron-right" ink="secondary" />
        </View>
        <WatchChips watch={watch} />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.l, gap: SPACE.m },
  wearer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  names: { flex: 1 },
});
