import { offsetFrom, type Point } from '@family-sos/contract';
import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACE, usePalette } from '../../styles/tokens';
import { describeDistance } from '../../utils/words';
import { Words } from '../ui/Words';
import { frameOf, mapLabel, radiusOf, type MapProps } from './geometry';

const LINE = 3;
const DOT = 19;

interface Pixel {
  x: number;
  y: number;
}

/** The largest of 1, 2, 5, 10, 20, 50 and so on that does not exceed this many metres. */
function roundLength(metres: number): number {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * ([5, 2].find(step => step * power <= metres) ?? 1);
}

function around({ x, y }: Pixel, width: number, height = width): ViewStyle {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

function between(from: Pixel, to: Pixel): ViewStyle {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const middle = { x: from.x + across / 2, y: from.y + down / 2 };
  return {
    ...around(middle, Math.hypot(across, down) + LINE, LINE),
    transform: [{ rotate: `${Math.atan2(down, across).toFixed(4)}rad` }],
  };
}

/** For where there is no map service: the position, circle and track to scale on a grid. */
export function MapSketch(props: MapProps) {
  const { position, track = [], areas = [], colour } = props;
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const { centre, reachM } = frameOf(props);
  const pixelsPerMetre = SIZE.map / 2 / reachM;
  const gridMetres = roundLength(reachM / 2);
  const square = gridMetres * pixelsPerMetre;

  const pixelOf = (point: Point): Pixel => {
    const { east, north } = offsetFrom(centre, point);
    return { x: width / 2 + east * pixelsPerMetre, y: SIZE.map / 2 - north * pixelsPerMetre };
  };
  const gridLines = (length: number) =>
    Array.from({ length: Math.ceil(length / square) }, (_, line) => SPACE.l + line * square);
  const grid = [
    ...gridLines(width).map(left => ({ left, width: 1, height: SIZE.map })),
    ...gridLines(SIZE.map).map(bottom => ({ bottom, width, height: 1 })),
  ];
  const here = pixelOf(position);
  const corners = track.map(pixelOf);
  const circle = (middle: Pixel, radiusM: number) => [
    styles.round,
    around(middle, 2 * radiusM * pixelsPerMetre),
    { borderWidth: 1, borderColor: `${colour}99`, backgroundColor: `${colour}26` },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={mapLabel(props)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: palette.mapGround }]}
    >
      {grid.map((line, index) => (
        <View key={index} style={[styles.placed, line, { backgroundColor: palette.mapLine }]} />
      ))}
      {corners.map((corner, index) => (
        <View
          key={index}
          style={[
            styles.round,
            between(corner, corners[index + 1] ?? here),
            { backgroundColor: colour },
          ]}
        />
      ))}
      {areas.map(area => (
        <View key={area.id} style={circle(pixelOf(area), radiusOf(area, reachM))} />
      ))}
      <View style={circle(here, position.accuracyM)} />
      <View
        style={[
          styles.round,
          around(here, DOT),
          { borderWidth: LINE, borderColor: palette.onSolid, backgroundColor: colour },
        ]}
      />
      <View style={[styles.placed, styles.scale]}>
        <View style={[styles.bar, { width: square + 1, borderColor: palette.secondary }]} />
        <Words variant="small" ink="secondary" maxFontSizeMultiplier={1}>
          {describeDistance(gridMetres)}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: SIZE.map, overflow: 'hidden' },
  placed: { position: 'absolute' },
  round: { borderRadius: RADIUS.round },
  scale: { left: SPACE.l, bottom: SPACE.s, flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
