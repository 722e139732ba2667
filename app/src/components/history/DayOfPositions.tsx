import { describeZone, type Position } from '@family-sos/contract';
import { memo, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE, usePalette } from '../../styles/tokens';
import { clockIn } from '../../utils/time';
import { counted, dotted } from '../../utils/words';
import { trackOf } from '../map/geometry';
import { PositionMap } from '../map/PositionMap';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Words } from '../ui/Words';
import { PositionRow, useRowShape } from './PositionRow';

interface Props {
  name: string;
  /** Oldest first. */
  positions: Position[];
  timeZone: string;
}

const Heading = memo(function Heading({ name, positions, timeZone }: Props) {
  const { info } = usePalette();
  const shown = trackOf(positions);
  if (!shown) return null;
  const time = Date.parse(shown.position.recordedAt);
  const isAbroad = clockIn(timeZone)(time) !== clockIn()(time);
  return (
    <>
      <PositionMap {...shown} colour={info} />
      <View style={styles.heading}>
        <Words role="heading" variant="label">
          {name}
        </Words>
        <Words variant="small" ink="secondary">
          {dotted(
            counted(positions.length, 'position'),
            isAbroad && describeZone(timeZone),
            'tap one for maps',
          )}
        </Words>
        {shown.areas.length > 0 && (
          <Words variant="small" ink="secondary">
            Wide circles are rough positions from the mobile network.
          </Words>
        )}
      </View>
    </>
  );
});

/** The track, then its points from the newest. Only the rows near the screen are drawn. */
export const DayOfPositions = memo(function DayOfPositions(props: Props) {
  const { name, positions, timeZone } = props;
  const shape = useRowShape();
  const [headingHeight, setHeadingHeight] = useState(0);
  const newestFirst = useMemo(() => [...positions].reverse(), [positions]);
  const clock = useMemo(() => clockIn(timeZone), [timeZone]);
  return (
    <Card style={styles.card}>
      <FlatList
        aria-label="Positions"
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PositionRow position={item} time={clock(Date.parse(item.recordedAt))} {...shape} />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: shape.height,
          offset: headingHeight + index * shape.height,
        })}
        windowSize={7}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setHeadingHeight(nativeEvent.layout.height)}>
            <Heading {...props} />
          </View>
        }
        ListEmptyComponent={
          <Row icon="map-pin" solid="slate" title="No positions recorded" detail={name} />
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  heading: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: 2 },
});
