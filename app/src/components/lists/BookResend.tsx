import { useResendPhoneBook } from '../../services/queries/phone-book';
import { SendButton } from '../forms/SendButton';

/** Sends every entry to the watch again. */
export function BookResend({ watchId, label }: { watchId: string; label: string }) {
  const resend = useResendPhoneBook(watchId);
  return (
    <SendButton
      kind="outline"
      icon="refresh-cw"
      label={label}
      busy={resend.isPending}
      problem={resend.error?.message}
      onPress={resend.mutate}
    />
  );
}
