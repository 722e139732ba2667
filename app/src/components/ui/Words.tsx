import { Text, type TextProps } from 'react-native';
import { usePalette, type Ink, type TypeVariant } from '../../styles/tokens';
import { useType } from '../../styles/type';

interface Props extends TextProps {
  variant?: TypeVariant;
  ink?: Ink;
  centred?: boolean;
}

/** All of the app's text. */
export function Words({ variant = 'body', ink = 'text', centred, style, ...text }: Props) {
  const color = usePalette()[ink];
  const type = useType(variant, text.maxFontSizeMultiplier ?? undefined);
  return (
    <Text
      {...text}
      maxFontSizeMultiplier={type.maxFontSizeMultiplier}
      style={[type.style, { color, flexShrink: 1 }, centred && { textAlign: 'center' }, style]}
    />
  );
}
