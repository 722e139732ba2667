import { AlertStrip } from '../../components/alert/AlertStrip';
import { emergencyOf } from '../../components/alert/wording';
import { PositionCard } from '../../components/map/PositionCard';
import { Button, RoundButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SideBySide } from '../../components/ui/SideBySide';
import { Tile } from '../../components/ui/Tile';
import { RecentEvents } from '../../components/watch/RecentEvents';
import { WatchChips } from '../../components/watch/WatchChips';
import { WithWatch } from '../../components/watch/WithWatch';
import type { ScreenProps } from '../../navigation/routes';
import { dial } from '../../services/other-apps';
import { useLatestPosition, useWatch, useWatchEvents } from '../../services/queries/watches';

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>) {
  const { watchId } = route.params;
  const wearerName = useWatch(watchId).data?.wearerName;
  const latest = useLatestPosition(watchId);
  const events = useWatchEvents(watchId);
  const open = (screen: 'Settings' | 'FallDetection' | 'InviteRelative' | 'AddContacts') => () =>
    navigation.navigate(screen, { watchId });

  return (
    <Screen
      wash
      title={wearerName ?? 'Watch'}
      action={
        wearerName && <RoundButton label="Settings" icon="settings" onPress={open('Settings')} />
      }
    >
      <WithWatch watchId={watchId} alongside={[latest, events]}>
        {watch => (
          <>
            {watch.openAlerts.map(alert => (
              <Card key={alert.id}>
                <AlertStrip alert={alert} />
              </Card>
            ))}
            <WatchChips watch={watch} alwaysFalls />
            <Loaded query={latest} what="the position">
              {({ position }) => (
                <PositionCard position={position} emergency={!!emergencyOf(watch)} />
              )}
            </Loaded>
            <SideBySide>
              <Tile icon="phone" label="Call watch" onPress={() => dial(watch.phoneNumber)} />
              <Tile icon="activity" label="Fall detection" onPress={open('FallDetection')} />
              {watch.role === 'owner' && (
                <Tile icon="user-plus" label="Invite a relative" onPress={open('InviteRelative')} />
              )}
            </SideBySide>
            {watch.contactCount === 0 && (
              <Notice
                tone="waiting"
                icon="alert-circle"
                title="No emergency contacts"
                body="If the family misses an alert, nobody else is texted or called."
              >
                <Button kind="outline" label="Add contacts" onPress={open('AddContacts')} />
              </Notice>
            )}
            <Loaded query={events} what="recent events">
              {list => <RecentEvents watchId={watchId} events={list} />}
            </Loaded>
          </>
        )}
      </WithWatch>
    </Screen>
  );
}
