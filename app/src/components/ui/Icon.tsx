import { StyleSheet, Text, View } from 'react-native';
import glyphs from '../../assets/fonts/Feather.json';
import { SOLID, usePalette, type Ink, type Solid } from '../../styles/tokens';

export type IconName = keyof typeof glyphs;

export function Icon({ name, ink, size = 20 }: { name: IconName; ink: Ink; size?: number }) {
  const color = usePalette()[ink];
  // A newer server may send a kind of line that has no icon here, which must not cost the screen.
  const glyph = glyphs[name] ?? glyphs.circle;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color, fontSize: size, lineHeight: size }]}
    >
      {String.fromCodePoint(glyph)}
    </Text>
  );
}

/** The coloured square at the start of a row. */
export function IconSquare({ name, solid = 'blue' }: { name: IconName; solid?: Solid }) {
  return (
    <View style={[styles.square, { backgroundColor: SOLID[solid] }]}>
      <Icon name={name} ink="onSolid" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'Feather', userSelect: 'none', flexShrink: 0 },
  square: {
    width: 36,
    height: 36,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
