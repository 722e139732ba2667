import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { RequestError } from '../services/server';

/** Checks a form and sends it. A refusal appears beside the field that it names, or under the form. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>,
) {
  const { isSubmitting, errors } = form.formState;
  const submit = form.handleSubmit(async values => {
    try {
      await send(values);
    } catch (error) {
      const { field, message } =
        error instanceof RequestError
          ? error
          : { field: undefined, message: 'This phone could not save that. Try again.' };
      const beside = field && field in values ? (field as Path<Values>) : 'root';
      form.setError(beside, { message }, { shouldFocus: true });
    }
  });
  return {
    submit: () => {
      if (!isSubmitting) void submit();
    },
    busy: isSubmitting,
    problem: errors.root?.message,
  };
}
