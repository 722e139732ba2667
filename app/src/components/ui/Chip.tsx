import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette, type Tone } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

export interface ChipProps {
  icon: IconName;
  tone: Tone;
  text: string;
  /** Read out in place of the text, where the icon carries part of the meaning. */
  label?: string;
}

export function Chip({ icon, tone, text, label }: ChipProps) {
  const backgroundColor = usePalette()[`${tone}Soft`];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Icon name={icon} ink={tone} size={14} />
      <Words variant="smallLabel" ink={tone} aria-label={label}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
