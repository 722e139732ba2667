import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS, SIZE, SOLID, SPACE } from '../../styles/tokens';
import { Words } from './Words';

const config: ToastConfig = {
  message: ({ text1, isVisible }) =>
    isVisible && (
      <View style={styles.toast}>
        <Words variant="smallLabel" ink="onSolid">
          {text1}
        </Words>
      </View>
    ),
};

/** Toasts sit below the top bar, where they cover neither Back nor "I'm on it". */
export function Toasts() {
  // Without the type, the library's own wide box waits off screen.
  return <Toast type="message" config={config} topOffset={useSafeAreaInsets().top + SIZE.row} />;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SPACE.gutter,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: SOLID.slate,
  },
});
