import { wouldWake } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { NOT_WOKEN, NUMBER_STEPS, OWN_REACH } from '../../components/reach/wording';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Card';
import { Freshness } from '../../components/ui/Freshness';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Words } from '../../components/ui/Words';
import type { ScreenProps } from '../../navigation/routes';
import { useMe } from '../../services/queries/account';
import { useChannels } from '../../services/queries/channels';
import { useNumberStep, useOwnMembership } from '../../services/queries/reach';
import { useWatchList } from '../../services/queries/watches';
import { OwnTest } from './OwnTest';
import { SilentMode } from './SilentMode';

/** Whether an emergency would wake this person, and what they can do to be sure of it. */
export function YourPhoneScreen({ navigation }: ScreenProps<'YourPhone'>) {
  const query = useWatchList();
  return (
    <Screen title="Your phone">
      <Freshness of={[query]} />
      <Loaded query={query} what="your watches">
        {([first]) =>
          first ? (
            <YourPhone watchId={first.id} />
          ) : (
            <Words ink="secondary">Pair a watch or join a family first.</Words>
          )
        }
      </Loaded>
      <Button kind="quiet" label="Done" onPress={navigation.goBack} />
    </Screen>
  );
}

function YourPhone({ watchId }: { watchId: string }) {
  const navigation = useNavigation();
  const me = useMe().data;
  const channels = useChannels().data;
  const step = useNumberStep();
  const reachedBy = useOwnMembership(watchId)?.reachedBy;
  const isWoken = reachedBy && wouldWake(reachedBy);
  // Also while calls are failing, when the steps still apply and a test still tries one.
  const isCalled = !!me?.phoneVerified && !!channels?.voice;
  const openNumber = () => navigation.navigate('YourNumber');

  return (
    <>
      {reachedBy && (
        <Notice
          tone={isWoken ? 'good' : 'waiting'}
          icon={isWoken ? 'phone-incoming' : 'bell-off'}
          title={isWoken ? 'An emergency would reach you' : NOT_WOKEN}
          body={OWN_REACH[reachedBy]}
        >
          {step && <Button kind="outline" label={NUMBER_STEPS[step]} onPress={openNumber} />}
        </Notice>
      )}
      {me?.phone && !step && (
        <Group>
          <Row
            icon="smartphone"
            solid="navy"
            title={me.phone}
            detail={me.phoneVerified ? 'Your number, verified' : 'Your number'}
            onPress={openNumber}
          />
        </Group>
      )}
      {isCalled && <SilentMode callerNumber={channels?.callerNumber ?? null} />}
      <OwnTest firstWatchId={watchId} isCalled={isCalled} />
    </>
  );
}
