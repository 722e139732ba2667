import { describeLevel } from '../../components/fall/wording';
import { Group } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { WithWatch } from '../../components/watch/WithWatch';
import type { ScreenProps } from '../../navigation/routes';
import { counted } from '../../utils/words';

export function SettingsScreen({ navigation, route }: ScreenProps<'Settings'>) {
  const { watchId } = route.params;
  return (
    <Screen title="Settings">
      <WithWatch watchId={watchId}>
        {watch => (
          <>
            <Group heading="Safety">
              <Row
                icon="activity"
                title="Fall detection"
                detail={describeLevel(watch)}
                onPress={() => navigation.navigate('FallDetection', { watchId })}
              />
              <Row
                icon="phone-call"
                solid="green"
                title="Emergency contacts"
                detail={counted(watch.contactCount, 'contact')}
                onPress={() => navigation.navigate('AddContacts', { watchId })}
              />
            </Group>
            {watch.role === 'owner' && (
              <Group heading="Family">
                <Row
                  icon="user-plus"
                  solid="navy"
                  title="Invite a relative"
                  detail="They get the same alerts"
                  onPress={() => navigation.navigate('InviteRelative', { watchId })}
                />
              </Group>
            )}
            <Group heading="Watch">
              <Row icon="watch" solid="slate" title={watch.wearerName} detail={watch.phoneNumber} />
              <Row icon="hash" solid="slate" title="IMEI" detail={watch.imei} />
            </Group>
          </>
        )}
      </WithWatch>
    </Screen>
  );
}
