import type { InputRule } from '@family-sos/contract';
import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACE, usePalette } from '../../styles/tokens';
import { useType } from '../../styles/type';
import { Problem } from '../ui/Problem';
import { Words } from '../ui/Words';

const KEYBOARDS = {
  name: { autoCapitalize: 'words' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  digits: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoComplete: 'off' },
  search: { autoCapitalize: 'words', selectTextOnFocus: true },
  address: { inputMode: 'url', autoCapitalize: 'none' },
} satisfies Record<string, TextInputProps>;

export interface RuledInput<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  rule: InputRule;
}

/** Ties a text input to a form, under the same rule that the server applies. */
export function useRuledInput<Values extends FieldValues>({
  control,
  name,
  rule,
}: RuledInput<Values>) {
  const [focused, setFocused] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: typed => rule(typed).problem },
  });
  const input = {
    ref: field.ref,
    value: field.value as string,
    onChangeText: field.onChange,
    onFocus: () => setFocused(true),
    onBlur() {
      setFocused(false);
      field.onBlur();
    },
  };
  return { input, focused, error: fieldState.error, problem: fieldState.error?.message };
}

interface Labelling {
  label: string;
  keyboard: keyof typeof KEYBOARDS;
  hint?: string;
  /** The keyboard's return key: on to the next field, or send the form. */
  onEnter(): void;
  last?: boolean;
}

export function Field<Values extends FieldValues>(props: Labelling & RuledInput<Values>) {
  return <LabelledInput {...props} {...useRuledInput(props)} />;
}

/** How a field looks, for one whose text is not simply its value. */
export function LabelledInput(props: Labelling & ReturnType<typeof useRuledInput>) {
  const { label, keyboard, hint, onEnter, last, input, focused, problem } = props;
  const palette = usePalette();
  const { style, maxFontSizeMultiplier } = useType('body');
  const borderColor = problem ? palette.bad : focused ? palette.brand : palette.fieldOutline;

  return (
    <View style={styles.field}>
      <Words variant="smallLabel" aria-hidden>
        {label}
      </Words>
      <TextInput
        {...input}
        {...KEYBOARDS[keyboard]}
        aria-label={label}
        accessibilityHint={problem ?? hint}
        autoCorrect={false}
        enterKeyHint={last ? 'go' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={() => onEnter()}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[
          styles.input,
          { fontFamily: style.fontFamily, fontSize: style.fontSize },
          { color: palette.text, backgroundColor: palette.card, borderColor },
          focused && { outlineColor: borderColor, outlineStyle: 'solid', outlineWidth: 1 },
        ]}
      />
      <Problem message={problem} />
      {hint && !problem && (
        <Words variant="small" ink="secondary">
          {hint}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: SIZE.control,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
});
