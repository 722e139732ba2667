import { StyleSheet, View } from 'react-native';
import { SIZE, SOLID, SPACE, usePalette, type Solid } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** A strip may be pinned where nothing scrolls, so large text must leave room for the rest. */
const MOST_GROWTH = 1.4;

interface Props {
  icon: IconName;
  /** Without it, the strip is a soft amber. */
  solid?: Solid;
  text: string;
  detail?: string;
  onPress(): void;
}

/** One piece of news, from edge to edge, that opens something. */
export function Strip({ icon, solid, text, detail, onPress }: Props) {
  const { waitingSoft } = usePalette();
  const ink = solid ? 'onSolid' : 'waiting';
  return (
    <Tappable
      onPress={() => onPress()}
      style={[styles.strip, { backgroundColor: solid ? SOLID[solid] : waitingSoft }]}
    >
      <Icon name={icon} ink={ink} size={18} />
      <View style={styles.text}>
        <Words variant="label" ink={ink} maxFontSizeMultiplier={MOST_GROWTH}>
          {text}
        </Words>
        {!!detail && (
          <Words variant="small" ink={ink} maxFontSizeMultiplier={MOST_GROWTH}>
            {detail}
          </Words>
        )}
      </View>
      <Icon name="chevron-right" ink={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  text: { flex: 1 },
});
