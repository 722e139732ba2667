import { useRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { SignedInRoute } from '../../navigation/routes';
import { useKnownWatchList } from '../../services/queries/watches';
import { usePalette } from '../../styles/tokens';
import { AlertStrip } from './AlertStrips';
import { emergencyOf } from './wording';

/** Several at once scroll, and leave the rest of the screen usable. */
const MOST_OF_HEIGHT = 0.25;

/** Every unresolved emergency, apart from the one that the screen is about. */
export function EmergencyStrips() {
  const route = useRoute<SignedInRoute>();
  const { ground } = usePalette();
  const maxHeight = useWindowDimensions().height * MOST_OF_HEIGHT;
  const strips = (useKnownWatchList().data ?? []).flatMap(watch => {
    const alert = emergencyOf(watch);
    if (!alert || (route.name === 'AlertDetail' && route.params.alertId === alert.id)) return [];
    const isTitled = route.name === 'Home' && route.params.watchId === watch.id;
    return (
      <AlertStrip key={alert.id} alert={alert} wearerName={isTitled ? '' : watch.wearerName} />
    );
  });

  if (strips.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.frame, { maxHeight }]}
      contentContainerStyle={[styles.strips, { backgroundColor: ground }]}
    >
      {strips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0 },
  // The lines of ground set a strip off from another alert's red banner.
  strips: { gap: 2, paddingVertical: 2 },
});
