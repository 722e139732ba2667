import { plainText, SIGN_IN_CODE_LENGTH } from '@family-sos/contract';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../styles/tokens';
import { Problem } from '../ui/Problem';
import { Words } from '../ui/Words';
import { useRuledInput, type RuledInput } from './Field';

interface Props<Values extends FieldValues> extends RuledInput<Values> {
  /** What a screen reader calls the input. */
  label: string;
  onFilled(): void;
}

/** What is typed or pasted after a whole code starts a new one. */
function digitsOf(typed: string, before: string): string {
  const digits = plainText(typed).replace(/\D/g, '');
  const startsOver = before.length === SIGN_IN_CODE_LENGTH && digits.length > before.length;
  return (startsOver ? digits.replace(before, '') : digits).slice(0, SIGN_IN_CODE_LENGTH);
}

/**
 * Six boxes drawn under one real input, so that pasting, autofill and screen readers all work.
 * Its form needs `reValidateMode: 'onSubmit'`, or emptying the boxes would replace the refusal.
 */
export function CodeBoxes<Values extends FieldValues>(props: Props<Values>) {
  const palette = usePalette();
  const { input, focused, error, problem } = useRuledInput(props);
  const cursor = Math.min(input.value.length, SIGN_IN_CODE_LENGTH - 1);

  const refusal = error?.type === 'validate' ? undefined : error;
  const empty = useEffectEvent(() => input.onChangeText(''));
  useEffect(() => {
    if (refusal) empty();
  }, [refusal]);

  function type(typed: string) {
    const digits = digitsOf(typed, input.value);
    input.onChangeText(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== input.value) props.onFilled();
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: palette.card, borderColor: palette.fieldOutline },
                focused && index === cursor && { borderColor: palette.brand, borderWidth: 2 },
                !!problem && { borderColor: palette.bad },
              ]}
            >
              <Words variant="headline">{input.value[index]}</Words>
            </View>
          ))}
        </View>
        <TextInput
          {...input}
          onChangeText={type}
          aria-label={props.label}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <Problem message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.s },
  boxes: { flexDirection: 'row', gap: SPACE.s },
  box: {
    flex: 1,
    minHeight: 56,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent' },
});
