import type { Position } from '@family-sos/contract';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { openInMaps } from '../../services/other-apps';
import { useTextScale } from '../../styles/text-scale';
import { SIZE, SPACE, TYPE, usePalette } from '../../styles/tokens';
import { describeFix, describePlace, SOURCES } from '../map/wording';
import { IconSquare } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';

/** The widths, at the usual text size, below which the icon goes and then the lines wrap. */
const WIDTH_FOR = { icon: 360, oneLine: 290 };

/** Every row is as high as the next, so that the list can jump anywhere without measuring. */
export function useRowShape() {
  const scale = useTextScale().chosen;
  const width = useWindowDimensions().width / scale;
  const lines = width < WIDTH_FOR.oneLine ? 2 : 1;
  const text = (TYPE.label.lineHeight + 2 * lines * TYPE.small.lineHeight) * scale;
  const height = Math.max(SIZE.row, Math.ceil(text) + 2 * SPACE.s);
  return { height, lines, hasIcon: width >= WIDTH_FOR.icon };
}

interface Props extends ReturnType<typeof useRowShape> {
  position: Position;
  time: string;
}

export const PositionRow = memo(function PositionRow(props: Props) {
  const { position, time, height, lines, hasIcon } = props;
  const borderColor = usePalette().line;
  const { icon } = SOURCES[position.source];
  return (
    <Tappable
      accessibilityHint="Opens it in maps"
      onPress={() => openInMaps(position)}
      style={[styles.row, { height, borderColor }]}
    >
      {hasIcon && <IconSquare name={icon} solid={position.source === 'cell' ? 'slate' : 'blue'} />}
      <View style={styles.text}>
        <Words variant="label" numberOfLines={1}>
          {time}
        </Words>
        <Words variant="small" numberOfLines={lines}>
          {describePlace(position)}
        </Words>
        <Words variant="small" ink="secondary" numberOfLines={lines}>
          {describeFix(position)}
        </Words>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
