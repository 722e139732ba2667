import type { PhoneBookEntry, Watch } from '@family-sos/contract';
import { useMe } from '../../services/queries/account';
import { useContacts } from '../../services/queries/contacts';
import { useAddCallers } from '../../services/queries/phone-book';
import { SendButton } from '../forms/SendButton';
import { Notice } from '../ui/Notice';

const WHY = 'Some watches block callers who are not listed.';

function buttonLabel(lacksMe: boolean, lacksContacts: boolean): string {
  if (!lacksContacts) return 'Add my number';
  return lacksMe ? 'Add me and the contacts' : 'Add the contacts';
}

/** Warns that the watch may block this member's or the contacts' calls, and mends that in one tap. */
export function BookCallers({ watch, entries }: { watch: Watch; entries: PhoneBookEntry[] }) {
  const { data: me } = useMe();
  const { data: contacts = [] } = useContacts(watch.id);
  const addition = useAddCallers(watch.id);
  if (!me) return null;

  const isMissing = (phone: string) => !entries.some(it => it.phone === phone && !it.deleting);
  const lacksMe = me.phone !== null && isMissing(me.phone);
  const names = contacts
    .filter(({ phone }) => phone !== me.phone && isMissing(phone))
    .map(({ name }) => name);
  const canAdd = lacksMe || names.length > 0;
  if (!canAdd && me.phone !== null) return null;

  const title = lacksMe
    ? 'Your number is not in the book'
    : canAdd
      ? 'Emergency contacts are not in the book'
      : 'Is your number in the book?';
  const body = [
    WHY,
    names.length > 0 && `${lacksMe ? 'Also missing' : 'Missing'}: ${names.join(', ')}.`,
    me.phone === null && 'Add an entry for your own number, so that your calls get through.',
  ];
  return (
    <Notice tone="info" icon="phone-missed" title={title} body={body.filter(Boolean).join(' ')}>
      {canAdd && (
        <SendButton
          kind="outline"
          icon="user-plus"
          label={buttonLabel(lacksMe, names.length > 0)}
          busy={addition.isPending}
          problem={addition.error?.message}
          onPress={addition.mutate}
        />
      )}
    </Notice>
  );
}
