import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SIZE, SPACE, usePalette } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

const RAISED_SHARE = 0.5;
/** A shorter screen has no room to spare for the peek. */
const ROOMY_HEIGHT = 700;
const DRAG_SLOP = 8;
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.2;

interface Props {
  title: string;
  /** The first row, which shows while the sheet is down if there is room. */
  peek: ReactNode;
  children: ReactNode;
}

/** For a Screen's `sheet`. A drag, or a tap on its heading, raises and lowers it. */
export function BottomSheet({ title, peek, children }: Props) {
  const { card, outline, raisedShadow } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const roomy = !useCramped() && height >= ROOMY_HEIGHT;
  const [raised, setRaised] = useState(false);
  const [dragging, setDragging] = useState(false);
  // A key. In a browser a drag ends with a click, which then finds what it began on gone.
  const [dragsMade, setDragsMade] = useState(0);
  const [peekHeight, setPeekHeight] = useState<number>(SIZE.row);
  const lowest = roomy ? peekHeight : 0;
  const travel = height * RAISED_SHARE - lowest;
  /** From 0, down, to 1, up. */
  const rise = useSharedValue(0);
  const list = useAnimatedStyle(() => ({ height: lowest + rise.get() * travel }));

  function settle(up: boolean) {
    rise.set(withTiming(up ? 1 : 0));
    setRaised(up);
  }

  function letGo(up: boolean) {
    settle(up);
    setDragging(false);
    setDragsMade(count => count + 1);
  }

  const drag = () =>
    Gesture.Pan()
      .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
      .onStart(() => scheduleOnRN(setDragging, true))
      .onChange(({ changeY }) => rise.set(clamp(rise.get() - changeY / travel, 0, 1)))
      .onEnd(({ velocityY }) =>
        scheduleOnRN(letGo, rise.get() - (velocityY * FLICK_SECONDS) / travel > 0.5),
      );
  // Rows that cannot be seen are left out, so that a screen reader does not land on them.
  const whole = raised || dragging;

  return (
    <View
      style={[
        styles.sheet,
        { backgroundColor: card, boxShadow: raisedShadow, paddingBottom: bottom },
      ]}
    >
      <GestureDetector gesture={drag()}>
        <View collapsable={false}>
          <Tappable
            key={dragsMade}
            aria-label={title}
            aria-expanded={raised}
            onPress={() => settle(!raised)}
            style={styles.header}
          >
            <View style={[styles.handle, { backgroundColor: outline }]} />
            <View style={styles.titleLine}>
              <Words variant="smallLabel" ink="secondary" style={styles.title}>
                {title}
              </Words>
              <Icon name={raised ? 'chevron-down' : 'chevron-up'} ink="secondary" />
            </View>
          </Tappable>
        </View>
      </GestureDetector>
      <GestureDetector gesture={drag().enabled(!raised)}>
        <Animated.View style={[styles.list, list]}>
          <ScrollView key={`${raised} ${dragsMade}`} scrollEnabled={raised}>
            <View onLayout={({ nativeEvent }) => setPeekHeight(nativeEvent.layout.height)}>
              {(whole || roomy) && peek}
            </View>
            {whole && children}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.page,
    alignSelf: 'center',
    marginTop: -RADIUS.tile,
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
  },
  header: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    gap: SPACE.xs,
  },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: RADIUS.round },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.4 },
  list: { flexShrink: 1, overflow: 'hidden' },
});
