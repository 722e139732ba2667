import { OWN_TEST_DELAY_MS, SECOND } from '@family-sos/contract';
import { SendButton } from '../../components/forms/SendButton';
import { describeTest } from '../../components/reach/wording';
import { Group } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFailure } from '../../hooks/useFailure';
import { useNow } from '../../hooks/useNow';
import { useOwnPhoneTest } from '../../services/queries/phone-tests';

const DELAY = `${OWN_TEST_DELAY_MS / SECOND} seconds`;
const SOLIDS = {
  neutral: 'slate',
  info: 'blue',
  good: 'green',
  waiting: 'amber',
  bad: 'red',
} as const;

export function OwnTest({ firstWatchId, isCalled }: { firstWatchId: string; isCalled: boolean }) {
  const { test, start } = useOwnPhoneTest(firstWatchId);
  const { text, tone } = describeTest(test ?? null, useNow());
  const isRunning = test?.status === 'running';
  const failure = useFailure(start, isRunning);
  const what = isCalled ? 'a test alert and a call arrive' : 'a test alert arrives';
  const detail = isRunning
    ? `Lock and silence your phone now.${isCalled ? ' When it rings, answer and press 1.' : ''}`
    : `${DELAY} after you start, ${what}. Nobody else is disturbed.`;
  useAnnouncement(isRunning ? detail : '');

  return (
    <>
      <Group heading="Test">
        <Row
          icon={tone === 'good' ? 'check' : 'bell'}
          solid={SOLIDS[tone]}
          title={test === undefined ? 'Last test' : text}
          detail={detail}
        />
      </Group>
      <SendButton
        label="Test my phone"
        busy={start.isPending || isRunning}
        problem={failure?.message}
        onPress={start.mutate}
      />
    </>
  );
}
