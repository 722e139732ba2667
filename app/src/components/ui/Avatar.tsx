import { StyleSheet, View } from 'react-native';
import { RADIUS, SOLID, type Solid } from '../../styles/tokens';
import { initials } from '../../utils/words';
import { Icon } from './Icon';
import { Words } from './Words';

export function Avatar({ name, solid = 'navy' }: { name: string; solid?: Solid }) {
  const letters = initials(name);
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: SOLID[solid] }]}>
      {letters ? (
        <Words variant="title" ink="onSolid" maxFontSizeMultiplier={1}>
          {letters}
        </Words>
      ) : (
        <Icon name="user" ink="onSolid" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 50,
    height: 50,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
