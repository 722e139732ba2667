import { FALL_OUTCOMES, type AlertDetail, type FallOutcome } from '@family-sos/contract';
import { useOffline } from '../../hooks/useOffline';
import { useMarkFall } from '../../services/queries/alerts';
import { Group } from '../ui/Card';
import { Problem } from '../ui/Problem';
import { ChoiceRow } from '../ui/Row';

const NAMES: Record<FallOutcome, string> = {
  real: 'Real fall',
  false_alarm: 'False alarm',
  test: 'Test fall',
};

interface Props {
  heading: string;
  /** The alert came from a fall test, so its fall may have been the dropped watch. */
  isOfTest: boolean;
  chosen: FallOutcome | null | undefined;
  /** The choice that is being saved. */
  saving?: FallOutcome;
  disabled?: boolean;
  onChoose(outcome: FallOutcome): void;
}

export function FallOutcomeChoice({
  heading,
  isOfTest,
  chosen,
  saving,
  disabled,
  onChoose,
}: Props) {
  const outcomes = FALL_OUTCOMES.filter(outcome => isOfTest || outcome !== 'test');
  return (
    <Group
      role="radiogroup"
      heading={heading}
      footnote="This helps the family choose a fall sensitivity."
    >
      {outcomes.map(outcome => (
        <ChoiceRow
          key={outcome}
          title={NAMES[outcome]}
          chosen={outcome === chosen}
          busy={outcome === saving}
          disabled={disabled}
          onPress={() => onChoose(outcome)}
        />
      ))}
    </Group>
  );
}

/** Marks a resolved alert's fall, or corrects its mark. */
export function MarkFall({ alert }: { alert: AlertDetail }) {
  const mark = useMarkFall(alert.watchId, alert.id);
  const offline = useOffline();
  return (
    <>
      <FallOutcomeChoice
        heading="What was the fall?"
        isOfTest={alert.fallTesterId !== null}
        chosen={alert.fallOutcome}
        saving={mark.isPending ? mark.variables : undefined}
        disabled={offline || mark.isPending}
        onChoose={outcome => mark.mutate(outcome)}
      />
      <Problem message={mark.variables === alert.fallOutcome ? null : mark.error?.message} />
    </>
  );
}
