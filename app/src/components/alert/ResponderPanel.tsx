import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE, usePalette } from '../../styles/tokens';
import { Words } from '../ui/Words';

/**
 * Takes the place of "I'm on it" at the same size, so that a second tap meets nothing that acts.
 * A screen reader has had these words from the status.
 */
export function ResponderPanel({ text }: { text: string }) {
  const backgroundColor = usePalette().neutralSoft;
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor }]}>
      <Words variant="label" ink="neutral" centred numberOfLines={1}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: SIZE.row,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.m,
    justifyContent: 'center',
  },
});
