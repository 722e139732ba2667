import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { gradient } from '../../styles/gradient';
import { OPACITY, RADIUS, SOLID, SPACE, TILE_GRADIENT, usePalette } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props {
  label: string;
  icon: IconName;
  onPress(): void;
  busy?: boolean;
  disabled?: boolean;
}

export function Tile({ label, icon, onPress, busy, disabled }: Props) {
  const { onSolid, shadow, veil } = usePalette();
  const cramped = useCramped();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.tile,
        gradient(TILE_GRADIENT),
        { boxShadow: shadow },
        cramped && styles.wide,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.circle, { backgroundColor: veil }]}>
        {busy ? <ActivityIndicator color={onSolid} /> : <Icon name={icon} ink="onSolid" />}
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
  disabled: { opacity: OPACITY.disabled },
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
