import { StyleSheet, View } from 'react-native';
import { gradient } from '../../styles/gradient';
import { RADIUS, SOLID, SPACE, TILE_GRADIENT, usePalette } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

export function Tile({ label, icon, onPress }: { label: string; icon: IconName; onPress(): void }) {
  const { shadow, veil } = usePalette();
  const cramped = useCramped();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, gradient(TILE_GRADIENT), { boxShadow: shadow }, cramped && styles.wide]}
    >
      <View style={[styles.circle, { backgroundColor: veil }]}>
        <Icon name={icon} ink="onSolid" />
      </View>
      <Words variant="smallLabel" ink="onSolid">
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    backgroundColor: SOLID.deepBlue,
    borderRadius: RADIUS.tile,
    padding: 10,
    paddingVertical: SPACE.m,
    gap: SPACE.s,
  },
  wide: { flexDirection: 'row', alignItems: 'center' },
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
