import type { FallSensitivity, FallTest, Watch } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFailure } from '../../hooks/useFailure';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { useFallTestCommand } from '../../services/queries/fall-sensitivity';
import { describeFailure } from '../../services/send-command';
import { Button } from '../ui/Button';
import { Group } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Problem } from '../ui/Problem';
import { Question } from '../ui/Question';
import { Row } from '../ui/Row';
import { Words } from '../ui/Words';
import {
  describeResult,
  describeTimeLeft,
  howToDrop,
  WHAT_A_TEST_DOES,
  whyNoTest,
} from './test-wording';

const FAILURES = { start: 'The test was not started.', stop: 'The test was not stopped.' };

interface RunningProps {
  test: FallTest;
  watch: Watch;
  stopping: boolean;
  onStop(): void;
}

function RunningTest({ test, watch, stopping, onStop }: RunningProps) {
  const offline = useOffline();
  const title = describeTimeLeft(test, useNow());
  if (watch.role !== 'owner') {
    const body = `${test.byName} is testing. A fall will alert everyone, and say that it is a test.`;
    return <Notice tone="info" icon="clock" title={title} body={body} />;
  }
  return (
    <Notice tone="info" icon="clock" title={title} body={howToDrop(watch.wearerName).join(' ')}>
      <Button
        kind="outline"
        label="Stop the test"
        busy={stopping}
        disabled={offline}
        onPress={onStop}
      />
    </Notice>
  );
}

/** An acknowledgement shows that the watch took a level. Only this shows that it notices a fall. */
export function FallTests({ watch, sensitivity }: { watch: Watch; sensitivity: FallSensitivity }) {
  const navigation = useNavigation();
  const offline = useOffline();
  const command = useFallTestCommand(watch.id);
  const [asking, setAsking] = useState(false);

  const { tests, confirmed } = sensitivity;
  const running = tests.find(test => test.result === 'waiting');
  const results = tests.filter(test => test !== running);
  const isDetecting = confirmed !== null && confirmed !== 'off';
  const isUntested =
    tests.length === 0 || (isDetecting && !tests.some(test => test.level === confirmed));
  const obstacle = whyNoTest(watch);
  const owner = watch.role === 'owner';
  const action = command.variables ?? 'start';
  const failure = useFailure(command, (action === 'start') === !!running);
  const latest = results[0] ? describeResult(results[0]).title : '';
  useAnnouncement(running ? 'Waiting for a test fall' : latest);

  const opener = ({ alertId }: FallTest) =>
    alertId ? () => navigation.navigate('AlertDetail', { watchId: watch.id, alertId }) : undefined;

  return (
    <>
      {(results.length > 0 || !running) && (
        <Group heading="Fall test">
          {isUntested && (
            <Row
              icon="help-circle"
              solid="slate"
              title={tests.length === 0 ? 'Not tested yet' : 'This level is not tested yet'}
              detail="Only a test shows that the watch notices a fall."
            />
          )}
          {results.map(test => (
            <Row key={test.id} {...describeResult(test)} onPress={opener(test)} />
          ))}
        </Group>
      )}
      {running && (
        <RunningTest
          test={running}
          watch={watch}
          stopping={command.isPending}
          onStop={() => command.mutate('stop')}
        />
      )}
      {failure && <Problem message={describeFailure(failure, FAILURES[action])} />}
      {owner && !running && (
        <Button
          kind="outline"
          icon="activity"
          label="Test fall detection"
          disabled={offline || !!obstacle}
          onPress={() => setAsking(true)}
        />
      )}
      {owner && !running && obstacle && (
        <Words variant="small" ink="secondary">
          {obstacle}
        </Words>
      )}
      {asking && (
        <Question
          title="Drop the watch, never a person"
          body={WHAT_A_TEST_DOES}
          confirm="Start the test"
          busy={command.isPending}
          disabled={offline}
          onConfirm={() => command.mutate('start', { onSettled: () => setAsking(false) })}
          onCancel={() => setAsking(false)}
        >
          {howToDrop(watch.wearerName).map((step, index) => (
            <Words key={step}>{`${index + 1}. ${step}`}</Words>
          ))}
        </Question>
      )}
    </>
  );
}
