import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { outcomeIsUnknown } from '../services/server';
import { useSubmit } from './useSubmit';

/**
 * `useSubmit` for a form that edits something shared. `changes` holds only what this person
 * changed, so that saving never undoes what somebody else did while the form was open.
 */
export function useSubmitChanges<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (changes: Partial<Values>, values: Values) => Promise<unknown>,
) {
  // A try with no answer may have been saved, so a field that is then put back is a change too.
  const tried = useRef(new Set<string>());
  const before: FieldValues = form.formState.defaultValues ?? {};
  return useSubmit(form, async values => {
    const changed = Object.entries(values).filter(
      ([name, value]) => value !== before[name] || tried.current.has(name),
    );
    const earlier = tried.current;
    tried.current = new Set(changed.map(([name]) => name));
    try {
      await send(Object.fromEntries(changed) as Partial<Values>, values);
      tried.current.clear();
    } catch (error) {
      if (!outcomeIsUnknown(error)) tried.current = earlier;
      throw error;
    }
  });
}
