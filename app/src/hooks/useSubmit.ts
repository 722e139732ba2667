import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useSession } from '../contexts/session';
import { RequestError } from '../services/server';

/** Checks a form and sends it. A refusal appears beside the field that it names, or under the form. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>,
) {
  const { server } = useSession();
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
      // The keyboard's return key is disabled with the button. Signed out, only a try finds the server.
      const offline = !!server.token && !server.reachable.get();
      if (!isSubmitting && !offline) void submit();
    },
    busy: isSubmitting,
    problem: errors.root?.message,
  };
}
