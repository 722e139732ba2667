import { useWindowDimensions } from 'react-native';
import { useTextScale } from './text-scale';
import { TYPE, type TypeVariant } from './tokens';

/** Large type grows less, as it does in both systems, so that its words still fit on a line. */
const MOST_GROWTH: Partial<Record<TypeVariant, number>> = {
  display: 1.4,
  headline: 1.7,
  title: 1.8,
};

/** The props that set a Text or a TextInput in one of the app's type styles. */
export function useType(variant: TypeVariant, most = MOST_GROWTH[variant]) {
  const scale = Math.min(useTextScale().leftToApply, most ?? Infinity);
  const { fontFamily, fontSize, lineHeight } = TYPE[variant];
  return {
    style: { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
    maxFontSizeMultiplier: most,
  };
}

/** Whether text is so large for this screen that things should stack, not sit side by side. */
export function useCramped(): boolean {
  return useWindowDimensions().width / useTextScale().chosen < 290;
}
