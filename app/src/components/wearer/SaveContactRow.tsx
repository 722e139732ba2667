import { StyleSheet, View } from 'react-native';
import { PhoneSettingsButton } from '../ui/PhoneSettingsButton';
import { Problem } from '../ui/Problem';
import { Row } from '../ui/Row';
import { useSaveNumber } from './useSaveNumber';
import { SPACE } from '../../styles/tokens';

const DENIED = 'This app is not allowed to use your contacts. Allow it, then try again.';

interface Props {
  title: string;
  detail: string;
  name: string;
  number: string;
}

/** A row that saves a name and a number to the phone's contacts. */
export function SaveContactRow({ title, detail, name, number }: Props) {
  const { save, denied, problem } = useSaveNumber(name, number);
  return (
    <>
      <Row icon="user-plus" solid="green" title={title} detail={detail} onPress={save} />
      {(denied || problem) && (
        <View style={styles.failure}>
          <Problem message={problem ?? DENIED} />
          {denied && <PhoneSettingsButton />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l, gap: SPACE.m },
});
