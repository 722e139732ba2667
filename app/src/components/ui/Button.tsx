import { ActivityIndicator, StyleSheet } from 'react-native';
import { OPACITY, RADIUS, SIZE, SOLID, SPACE, usePalette, type Ink } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props {
  label: string;
  onPress(): void;
  kind?: 'main' | 'outline' | 'quiet' | 'emergency';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, kind = 'main', icon, busy, disabled }: Props) {
  const palette = usePalette();
  const cramped = useCramped();
  const look = {
    main: { backgroundColor: palette.brand },
    outline: { backgroundColor: palette.card, borderColor: palette.outline, borderWidth: 1 },
    quiet: { minHeight: SIZE.target },
    emergency: { backgroundColor: SOLID.red, minHeight: SIZE.row },
  }[kind];
  const ink: Ink = kind === 'main' ? 'onBrand' : kind === 'emergency' ? 'onSolid' : 'brand';

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, look, disabled && styles.disabled]}
    >
      {busy && <ActivityIndicator color={palette[ink]} />}
      {icon && !busy && !cramped && <Icon name={icon} ink={ink} size={18} />}
      <Words variant={kind === 'emergency' ? 'headline' : 'label'} ink={ink} centred>
        {label}
      </Words>
    </Tappable>
  );
}

interface RoundProps {
  label: string;
  icon: IconName;
  onPress(): void;
  /** It sits on a solid colour. */
  onSolid?: boolean;
}

export function RoundButton({ label, icon, onPress, onSolid }: RoundProps) {
  const { card, shadow, veil } = usePalette();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.round,
        onSolid ? { backgroundColor: veil } : { backgroundColor: card, boxShadow: shadow },
      ]}
    >
      <Icon name={icon} ink={onSolid ? 'onSolid' : 'brand'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  disabled: { opacity: OPACITY.disabled },
  round: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
