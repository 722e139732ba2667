import { useNavigation } from '@react-navigation/native';
import { useNumberStep } from '../../services/queries/reach';
import { useWatchList } from '../../services/queries/watches';
import { Group } from '../ui/Card';
import { Row } from '../ui/Row';
import { NUMBER_STEPS } from './wording';

/** The way to "Your phone". Somebody who is in no family has nothing to be woken for. */
export function YourPhoneRow() {
  const navigation = useNavigation();
  const step = useNumberStep();
  if (!useWatchList().data?.length) return null;
  return (
    <Group heading="Being woken">
      <Row
        icon="phone-incoming"
        solid={step ? 'amber' : 'navy'}
        title="Your phone"
        detail={step ? NUMBER_STEPS[step] : 'Let it ring through silent mode, and test it'}
        onPress={() => navigation.navigate('YourPhone')}
      />
    </Group>
  );
}
