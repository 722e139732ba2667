import type { ViewStyle } from 'react-native';

export function gradient(css: string): ViewStyle {
  return { experimental_backgroundImage: css };
}
