import { CONTACT_RULES, MAX_ENTRY_NAME_LENGTH, PHONE_BOOK_RULES } from '@family-sos/contract';
import type { ComponentProps } from 'react';
import { useForm } from 'react-hook-form';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import { useSaveListed, type Listed, type ListPart } from '../../services/queries/number-lists';
import { PHONE_HINT, readPhone } from '../../utils/form-rules';
import { Field } from '../forms/Field';
import { KeepTyping } from '../forms/KeepTyping';
import { SendButton } from '../forms/SendButton';
import type { Button } from '../ui/Button';

const FIELDS = {
  contacts: {
    name: { label: "Contact's name", rule: CONTACT_RULES.readName },
    phone: { label: "Contact's phone number" },
  },
  'phone-book': {
    name: {
      label: 'Name',
      rule: PHONE_BOOK_RULES.readName,
      hint: `As the watch will show it, in up to ${MAX_ENTRY_NAME_LENGTH} characters.`,
    },
    phone: { label: 'Phone number' },
  },
};

interface Props {
  watchId: string;
  part: ListPart;
  /** Without it, the form adds one. */
  item?: Listed;
  button: Pick<ComponentProps<typeof Button>, 'label' | 'kind' | 'icon'>;
  /** Its screen is about to close, with nothing left to lose. */
  finished?: boolean;
  onSaved(): void;
}

/** The name and number of an emergency contact or a phone book entry. */
export function ListedForm({ watchId, part, item, button, finished, onSaved }: Props) {
  const save = useSaveListed(watchId, part, item?.id);
  const form = useForm({ defaultValues: { name: item?.name ?? '', phone: item?.phone ?? '' } });
  const { isDirty } = form.formState;
  const { submit, busy, problem } = useSubmitChanges(form, (changes, typed) =>
    save.mutateAsync({ changes, typed }).then(onSaved),
  );

  return (
    <>
      <KeepTyping when={isDirty && !finished} />
      <Field
        {...FIELDS[part].name}
        control={form.control}
        name="name"
        keyboard="name"
        onEnter={() => form.setFocus('phone')}
      />
      <Field
        {...FIELDS[part].phone}
        control={form.control}
        name="phone"
        rule={readPhone}
        hint={PHONE_HINT}
        keyboard="phone"
        onEnter={submit}
        last
      />
      <SendButton {...button} busy={busy} problem={problem} onPress={submit} />
    </>
  );
}
