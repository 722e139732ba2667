import type { Watch } from '@family-sos/contract';
import { StyleSheet, View } from 'react-native';
import { PhoneSettingsButton } from '../../components/ui/PhoneSettingsButton';
import { Problem } from '../../components/ui/Problem';
import { Row } from '../../components/ui/Row';
import { contactNameOf, useSaveNumber } from '../../components/wearer/useSaveNumber';
import { SPACE } from '../../styles/tokens';

const DENIED = 'This app is not allowed to use your contacts. Allow it, then try again.';

export function SaveNumberRow({ watch }: { watch: Watch }) {
  const { save, denied, problem } = useSaveNumber(watch);
  return (
    <>
      <Row
        icon="user-plus"
        solid="green"
        title="Save number to contacts"
        detail={`As “${contactNameOf(watch)}”`}
        onPress={save}
      />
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
