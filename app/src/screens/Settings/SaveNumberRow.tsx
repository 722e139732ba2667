import type { Watch } from '@family-sos/contract';
import { SaveContactRow } from '../../components/wearer/SaveContactRow';
import { contactNameOf } from '../../components/wearer/useSaveNumber';

export function SaveNumberRow({ watch }: { watch: Watch }) {
  const name = contactNameOf(watch);
  return (
    <SaveContactRow
      title="Save number to contacts"
      detail={`As “${name}”`}
      name={name}
      number={watch.phoneNumber}
    />
  );
}
