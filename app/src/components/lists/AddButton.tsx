import { describeFull, type ListRules } from '@family-sos/contract';
import { SendButton } from '../forms/SendButton';
import { Words } from '../ui/Words';

interface Props {
  label: string;
  rules: ListRules;
  count: number;
  onPress(): void;
}

/** Opens the form for one more, or says that the list is full. */
export function AddButton({ label, rules, count, onPress }: Props) {
  return count < rules.capacity ? (
    <SendButton icon="plus" label={label} problem={null} onPress={onPress} />
  ) : (
    <Words variant="smallLabel" ink="secondary" centred>
      {describeFull(rules)}
    </Words>
  );
}
