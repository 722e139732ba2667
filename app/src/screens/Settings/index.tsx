import { describeZone, type Watch } from '@family-sos/contract';
import { describeLevel } from '../../components/fall/wording';
import { Group } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { WithWatch } from '../../components/watch/WithWatch';
import type { ScreenProps } from '../../navigation/routes';
import { counted } from '../../utils/words';
import { LowBatteryRow } from './LowBatteryRow';
import { SaveNumberRow } from './SaveNumberRow';
import { UnpairRow } from './UnpairRow';

function describeWearer({ wearerName, phoneNumber, timeZone }: Watch): string {
  return `${wearerName}\n${phoneNumber}\n${describeZone(timeZone)}`;
}

export function SettingsScreen({ navigation, route }: ScreenProps<'Settings'>) {
  const { watchId } = route.params;
  return (
    <Screen title="Settings">
      <WithWatch watchId={watchId}>
        {watch => {
          const owner = watch.role === 'owner';
          return (
            <>
              <Group heading="Safety">
                <Row
                  icon="activity"
                  title="Fall detection"
                  detail={describeLevel(watch)}
                  onPress={() => navigation.navigate('FallDetection', { watchId })}
                />
                <LowBatteryRow watch={watch} />
              </Group>
              <Group heading="People">
                <Row
                  icon="phone-call"
                  solid="green"
                  title="Emergency contacts"
                  detail={counted(watch.contactCount, 'contact')}
                  onPress={() => navigation.navigate('Contacts', { watchId })}
                />
                <Row
                  icon="book-open"
                  solid="deepBlue"
                  title="Phone book"
                  detail="The numbers on the watch"
                  onPress={() => navigation.navigate('PhoneBook', { watchId })}
                />
                <Row
                  icon="users"
                  solid="navy"
                  title="Family"
                  detail="Who gets the alerts"
                  onPress={() => navigation.navigate('Family', { watchId })}
                />
              </Group>
              <Group
                heading="Watch"
                footnote={
                  owner
                    ? undefined
                    : "Only an owner can change the low-battery alert or the wearer's details, or unpair the watch."
                }
              >
                <Row
                  icon="user"
                  solid="navy"
                  title="Wearer details"
                  detail={describeWearer(watch)}
                  onPress={
                    owner ? () => navigation.navigate('WearerDetails', { watchId }) : undefined
                  }
                />
                <SaveNumberRow watch={watch} />
                <Row icon="hash" solid="slate" title="IMEI" detail={watch.imei} />
                {owner && (
                  <UnpairRow
                    watch={watch}
                    onUnpaired={() => navigation.isFocused() && navigation.popToTop()}
                  />
                )}
              </Group>
            </>
          );
        }}
      </WithWatch>
    </Screen>
  );
}
