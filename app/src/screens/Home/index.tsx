import { useWindowDimensions } from 'react-native';
import { AlertStrips } from '../../components/alert/AlertStrips';
import { emergencyOf } from '../../components/alert/wording';
import { WITHOUT_CONTACTS } from '../../components/lists/wording';
import { PositionCard } from '../../components/map/PositionCard';
import { PositionRequestNote } from '../../components/map/PositionRequestNote';
import { RoundButton } from '../../components/ui/Button';
import { Card, Group } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { LapsedPlanBanner } from '../../components/watch/LapsedPlanBanner';
import { MissedAlarmStrip } from '../../components/watch/MissedAlarmStrip';
import { NoContactsChip } from '../../components/watch/NoContactsChip';
import { RecentEvents } from '../../components/watch/RecentEvents';
import { WatchActions } from '../../components/watch/WatchActions';
import { WatchCondition } from '../../components/watch/WatchCondition';
import { WithWatch } from '../../components/watch/WithWatch';
import { useOffline } from '../../hooks/useOffline';
import type { ScreenProps } from '../../navigation/routes';
import { useLatestPosition, useWatch, useWatchEvents } from '../../services/queries/watches';
import { useTextScale } from '../../styles/text-scale';

/** Enough for the system's bars, the map, the buttons and the sheet. */
const HEIGHT_FOR_MAP_FIRST = 820;

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>) {
  const { watchId } = route.params;
  const known = useWatch(watchId).data;
  const latest = useLatestPosition(watchId);
  const events = useWatchEvents(watchId);
  const offline = useOffline();
  const emergency = known && emergencyOf(known);
  const others = known?.openAlerts.filter(alert => alert !== emergency) ?? [];
  // An emergency that is running keeps its positions.
  const paused = known?.planStatus === 'lapsed' && !emergency;
  const position = known && !paused && (
    <Loaded query={latest} what="the position">
      {({ position }) => (
        <PositionCard
          position={position}
          emergency={!!emergency}
          note={<PositionRequestNote watch={known} position={position} />}
        />
      )}
    </Loaded>
  );
  // The map goes below the buttons whenever it would push "Call watch" or a warning out of sight.
  const crowded =
    useWindowDimensions().height / useTextScale().chosen < HEIGHT_FOR_MAP_FIRST ||
    offline ||
    !!known?.openAlerts.length ||
    !!known?.missedAlarm ||
    known?.contactCount === 0;
  const open = (screen: 'Settings' | 'FallDetection' | 'Contacts') => () =>
    navigation.navigate(screen, { watchId });

  return (
    <Screen
      wash
      title={known?.wearerName ?? 'Watch'}
      action={known && <RoundButton label="Settings" icon="settings" onPress={open('Settings')} />}
      sheet={known && <RecentEvents watchId={watchId} query={events} />}
    >
      <WithWatch watchId={watchId} alongside={[latest, events]}>
        {watch => (
          <>
            {(others.length > 0 || watch.missedAlarm) && (
              <Card>
                <MissedAlarmStrip watch={watch} />
                <AlertStrips alerts={others} />
              </Card>
            )}
            <LapsedPlanBanner watch={watch} />
            <WatchCondition watch={watch} alwaysFalls={watch.planStatus === 'active'}>
              <NoContactsChip watch={watch} />
            </WatchCondition>
            {!crowded && position}
            <WatchActions watch={watch} />
            {crowded && position}
            {watch.contactCount === 0 && (
              <Group>
                <Row
                  icon="alert-circle"
                  solid="amber"
                  title="Add an emergency contact"
                  detail={WITHOUT_CONTACTS}
                  onPress={open('Contacts')}
                />
              </Group>
            )}
            <Group>
              {watch.contactCount > 0 && (
                <Row
                  icon="phone-call"
                  solid="green"
                  title="Emergency contacts"
                  onPress={open('Contacts')}
                />
              )}
              <Row icon="activity" title="Fall detection" onPress={open('FallDetection')} />
            </Group>
          </>
        )}
      </WithWatch>
    </Screen>
  );
}
