import type { Watch } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { AlertStrips } from '../alert/AlertStrips';
import { UnwokenChip } from '../reach/UnwokenChip';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';
import { LapsedPlanBanner } from './LapsedPlanBanner';
import { LastSeen } from './LastSeen';
import { MissedAlarmStrip } from './MissedAlarmStrip';
import { NoContactsChip } from './NoContactsChip';
import { WatchChips } from './WatchChips';
import { WearerAvatar } from './WearerAvatar';

export function WatchCard({ watch }: { watch: Watch }) {
  const navigation = useNavigation();
  const cramped = useCramped();
  return (
    <Card>
      <AlertStrips alerts={watch.openAlerts} />
      <MissedAlarmStrip watch={watch} />
      <Tappable
        onPress={() => navigation.navigate('Home', { watchId: watch.id })}
        style={styles.body}
      >
        <View style={styles.wearer}>
          {!cramped && <WearerAvatar watch={watch} />}
          <View style={styles.names}>
            <Words variant="title">{watch.wearerName}</Words>
            <LastSeen watch={watch} />
          </View>
          <Icon name="chevron-right" ink="secondary" />
        </View>
        <LapsedPlanBanner brief watch={watch} />
        <WatchChips watch={watch}>
          <NoContactsChip watch={watch} />
          <UnwokenChip watchId={watch.id} />
        </WatchChips>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.l, gap: SPACE.m },
  wearer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  names: { flex: 1 },
});
