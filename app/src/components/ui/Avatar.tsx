import { Image, StyleSheet, View } from 'react-native';
import { RADIUS, SOLID, type Solid } from '../../styles/tokens';
import type { Photo } from '../../utils/photo';
import { initials } from '../../utils/words';
import { Icon } from './Icon';
import { Words } from './Words';

export interface AvatarProps {
  name: string;
  photo?: Photo | null;
  solid?: Solid;
  size?: number;
}

export function Avatar({ name, photo, solid = 'navy', size = 50 }: AvatarProps) {
  const letters = initials(name);
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.circle, square, { backgroundColor: SOLID[solid] }]}>
      {photo ? (
        <Image source={{ uri: photo }} accessibilityIgnoresInvertColors style={square} />
      ) : letters ? (
        <Words variant={size > 60 ? 'display' : 'title'} ink="onSolid" maxFontSizeMultiplier={1}>
          {letters}
        </Words>
      ) : (
        <Icon name="user" ink="onSolid" size={size * 0.4} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
