import { useNavigation } from '@react-navigation/native';
import { useReach } from '../../services/queries/reach';
import { useWatchList } from '../../services/queries/watches';
import { emergencyOf } from '../alert/wording';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ONLY_WHILE_OPEN } from './wording';

/** Stays for as long as a closed app would miss an emergency. It makes way for one that is on. */
export function ReachNotice() {
  const navigation = useNavigation();
  const { onlyWhileOpen, offerNumber } = useReach();
  const watches = useWatchList().data ?? [];

  if (!onlyWhileOpen || watches.length === 0 || watches.some(emergencyOf)) return null;
  return (
    <Notice
      tone="waiting"
      icon="bell"
      title={ONLY_WHILE_OPEN}
      body={
        offerNumber
          ? 'Add your number to get a text when the app misses an SOS or a fall.'
          : 'This server cannot wake a closed app on this phone, or text you.'
      }
    >
      {offerNumber && (
        <Button
          kind="outline"
          label="Add your number"
          onPress={() => navigation.navigate('Account')}
        />
      )}
    </Notice>
  );
}
