import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { OPACITY, SIZE, SPACE, usePalette } from '../../styles/tokens';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

/** Less than a scroll needs, so that a drag on the handle wins. */
const DRAG_SLOP = 4;
const SLIDE = { duration: 150 };

/** The row that is held, and how far it has been pulled. */
type Drag = { from: number; by: number } | null;

function total(heights: number[]): number {
  'worklet';
  return heights.reduce((sum, height) => sum + height, 0);
}

/** A held row takes another's place once it covers half of it. Rows differ in height. */
function landing(heights: number[], from: number, by: number): number {
  'worklet';
  const inTheWay = by > 0 ? heights.slice(from + 1) : heights.slice(0, from).reverse();
  const passed = inTheWay.filter(
    (height, index) => Math.abs(by) > total(inTheWay.slice(0, index)) + height / 2,
  );
  return from + Math.sign(by) * passed.length;
}

interface Props {
  rows: { id: string; handleLabel: string; content: ReactNode }[];
  disabled: boolean;
  onDrop(from: number, to: number): void;
  /** The way to move a row without dragging, as with a screen reader. */
  onHandleTap(index: number): void;
}

/** Rows with a handle each. After a drop they stay as they were left, so give it a new key. */
export function DragList(props: Props) {
  const drag = useSharedValue<Drag>(null);
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const heights = props.rows.map(({ id }) => measured[id] ?? SIZE.row);
  return props.rows.map((row, index) => (
    <DragRow
      {...props}
      key={row.id}
      row={row}
      index={index}
      drag={drag}
      heights={heights}
      onHeight={height => setMeasured(known => ({ ...known, [row.id]: height }))}
    />
  ));
}

interface RowProps extends Props {
  row: Props['rows'][number];
  index: number;
  drag: SharedValue<Drag>;
  heights: number[];
  onHeight(height: number): void;
}

function DragRow({ row, index, drag, heights, disabled, onHeight, onDrop, onHandleTap }: RowProps) {
  const { card, line, raisedShadow } = usePalette();
  const [held, setHeld] = useState(false);
  // A key. In a browser a drag ends with a click, which then finds what it began on gone.
  const [dragsMade, setDragsMade] = useState(0);
  const [highest, lowest] = [-total(heights.slice(0, index)), total(heights.slice(index + 1))];

  const place = useAnimatedStyle(() => {
    const { from = index, by = 0 } = drag.get() ?? {};
    if (from === index && drag.get()) return { transform: [{ translateY: by }] };
    const to = landing(heights, from, by);
    const isPassed = (index - from) * (to - index) >= 0;
    const shift = isPassed ? Math.sign(from - index) * (heights[from] ?? 0) : 0;
    return { transform: [{ translateY: withTiming(shift, SLIDE) }] };
  });

  function letGo(to: number) {
    setHeld(false);
    setDragsMade(count => count + 1);
    if (to !== index) onDrop(index, to);
  }

  const pan = Gesture.Pan()
    .enabled(!disabled)
    .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onStart(() => scheduleOnRN(setHeld, true))
    .onUpdate(({ translationY }) => {
      drag.set({ from: index, by: clamp(translationY, highest, lowest) });
    })
    .onEnd(({ translationY }, completed) => {
      const to = completed ? landing(heights, index, translationY) : index;
      if (to === index) drag.set(null);
      scheduleOnRN(letGo, to);
    });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[
        styles.row,
        { backgroundColor: card, borderTopColor: index > 0 ? line : card },
        held && { zIndex: 1, boxShadow: raisedShadow },
        place,
      ]}
    >
      {row.content}
      {heights.length > 1 && (
        <GestureDetector gesture={pan}>
          <View collapsable={false}>
            <Tappable
              key={dragsMade}
              aria-label={row.handleLabel}
              disabled={disabled}
              onPress={() => onHandleTap(index)}
              style={[styles.handle, disabled && styles.disabled]}
            >
              <Icon name="menu" ink="secondary" />
            </Tappable>
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: 1 },
  handle: {
    flexGrow: 1,
    width: SIZE.target + SPACE.m,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: OPACITY.disabled },
});
