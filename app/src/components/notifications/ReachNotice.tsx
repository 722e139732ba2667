import { wouldWake } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { useChannels } from '../../services/queries/channels';
import { useNumberStep, useOwnMembership } from '../../services/queries/reach';
import { useWatchList } from '../../services/queries/watches';
import { emergencyOf } from '../alert/wording';
import { NOT_WOKEN, NUMBER_STEPS, OWN_REACH } from '../reach/wording';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Stays until an emergency would ring this person's phone. It makes way for one that is on. */
export function ReachNotice() {
  const watches = useWatchList().data ?? [];
  if (!watches[0] || watches.some(emergencyOf)) return null;
  return <OwnReach watchId={watches[0].id} />;
}

function OwnReach({ watchId }: { watchId: string }) {
  const navigation = useNavigation();
  const step = useNumberStep();
  const canCall = useChannels().data?.voice;
  const reachedBy = useOwnMembership(watchId)?.reachedBy;
  if (!reachedBy || reachedBy === 'call' || (reachedBy === 'relay' && !step)) return null;

  const isWoken = wouldWake(reachedBy);
  const lack = canCall === false ? ' This server cannot call you.' : '';
  return (
    <Notice
      tone={isWoken ? 'info' : 'waiting'}
      icon={isWoken ? 'phone-incoming' : 'bell-off'}
      title={isWoken ? 'Only the app would wake you' : NOT_WOKEN}
      body={OWN_REACH[reachedBy] + lack}
    >
      {step && (
        <Button
          kind="outline"
          label={NUMBER_STEPS[step]}
          onPress={() => navigation.navigate('YourNumber')}
        />
      )}
    </Notice>
  );
}
