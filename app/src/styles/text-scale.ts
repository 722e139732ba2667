import { useWindowDimensions } from 'react-native';

/** `chosen` is the text size that the person asked for. The system applies all of it. */
export function useTextScale() {
  return { chosen: useWindowDimensions().fontScale, leftToApply: 1 };
}
