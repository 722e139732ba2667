import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { OPACITY } from '../../styles/tokens';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It dims under the finger. */
export function Tappable({ style, role = 'button', onPress, ...pressable }: Props) {
  return (
    <Pressable
      {...pressable}
      role={role}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { opacity: OPACITY.pressed }]}
    />
  );
}
