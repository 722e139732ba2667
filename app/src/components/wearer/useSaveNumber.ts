import type { Watch } from '@family-sos/contract';
import { useMutation } from '@tanstack/react-query';
import { saveContact } from '../../services/address-book';
import { toast } from '../../services/toast';

export const contactNameOf = (watch: Watch): string => `${watch.wearerName}'s watch`;

const SUCCESS = {
  saved: 'Saved to your contacts.',
  there: 'This number is already in your contacts.',
  downloaded: 'Downloaded a contact card. On a phone, this saves to your contacts.',
};

/** Saves a number to the phone's contacts. It needs no server. */
export function useSaveNumber(name: string, number: string, onSaved?: () => void) {
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: () => saveContact(name, number),
    onSuccess(outcome) {
      if (outcome === 'denied') return;
      toast(SUCCESS[outcome]);
      onSaved?.();
    },
  });
  return {
    save: () => {
      if (!isPending) mutate();
    },
    busy: isPending,
    denied: data === 'denied',
    problem: isError ? 'This phone could not save the number. Try again.' : null,
  };
}
