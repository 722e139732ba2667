import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SIZE, SPACE, usePalette } from '../../styles/tokens';
import { describeDay } from '../../utils/time';
import { Card } from '../ui/Card';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';

/** Seven days have to stay side by side. */
const MOST_GROWTH = 1.15;

interface Props {
  /** Newest first, from today. */
  days: string[];
  chosen: string;
  onChoose(day: string): void;
}

export function dayName(day: string, days: string[]): string {
  const recent = ['Today', 'Yesterday'][days.indexOf(day)];
  return recent ?? describeDay(day, { weekday: 'long', day: 'numeric', month: 'long' });
}

export function DayPicker({ days, chosen, onChoose }: Props) {
  const { brand } = usePalette();
  const spare = useWindowDimensions().width - 2 * SPACE.gutter - days.length * SIZE.target;
  // On a narrow phone it reaches into the gutters, so that each day is still a thumb wide.
  const isTight = spare < 2 * SPACE.xs;
  const Frame = isTight ? View : Card;
  const fit = isTight ? { marginHorizontal: spare / 2 } : { padding: SPACE.xs };
  return (
    <Frame role="radiogroup" aria-label="Day" style={[styles.week, fit]}>
      {[...days].reverse().map(day => {
        const isChosen = day === chosen;
        const text = { numberOfLines: 1, maxFontSizeMultiplier: MOST_GROWTH };
        return (
          <Tappable
            key={day}
            role="radio"
            aria-checked={isChosen}
            aria-label={dayName(day, days)}
            onPress={() => onChoose(day)}
            style={[styles.day, isChosen && { backgroundColor: brand }]}
          >
            <Words {...text} variant="small" ink={isChosen ? 'onBrand' : 'secondary'}>
              {describeDay(day, { weekday: 'short' })}
            </Words>
            <Words {...text} variant="label" ink={isChosen ? 'onBrand' : 'text'}>
              {Number(day.slice(-2))}
            </Words>
          </Tappable>
        );
      })}
    </Frame>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: SPACE.s, borderRadius: RADIUS.control },
});
