import { Image, StyleSheet, View } from 'react-native';
import icon from '../../assets/images/icon.png';
import { RADIUS, SPACE, usePalette } from '../../styles/tokens';

/** The app's icon inside two rings, like a signal going out. */
export function AppMark() {
  const ring = [styles.ring, { borderColor: usePalette().outline }];
  return (
    <View aria-hidden style={ring}>
      <View style={ring}>
        <Image source={icon} style={styles.icon} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: SPACE.m, borderWidth: 1, borderRadius: RADIUS.round },
  icon: { width: 96, height: 96, borderRadius: 48 },
});
