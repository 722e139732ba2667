import { describeFallTester, type AlertDetail } from '@family-sos/contract';
import { useOffline } from '../../hooks/useOffline';
import { dismissNotifications } from '../../services/notifications';
import { useMe } from '../../services/queries/account';
import { useAlertCommand } from '../../services/queries/alerts';
import { describeFailure } from '../../services/send-command';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Problem } from '../ui/Problem';

/** On the alert of a test fall. Only the tester saw the watch drop, so only they get the button. */
export function FallTestNotice({ alert }: { alert: AlertDetail }) {
  const { id, watchId, fallTesterId, fallTesterName, lastAlarmAt, wearerName } = alert;
  const offline = useOffline();
  const myId = useMe().data?.id;
  const isMine = myId === fallTesterId;
  const command = useAlertCommand(watchId, id, myId);
  if (alert.state === 'resolved') return null;

  function resolveAsTest() {
    void dismissNotifications(id);
    command.mutate({ action: 'resolve', body: { lastAlarmAt, fallOutcome: 'test' } });
  }

  return (
    <>
      {fallTesterName && (
        <Notice
          tone="info"
          icon="activity"
          title={isMine ? 'You are testing fall detection' : describeFallTester(fallTesterName)}
          body={
            isMine
              ? 'If this was the watch that you dropped, say so. Until then it is a real alert.'
              : `This is probably the test. If ${fallTesterName} does not close it, check on ${wearerName}.`
          }
        >
          {isMine && alert.canResolve && (
            <Button
              label="That was the test"
              busy={command.isPending}
              disabled={offline}
              onPress={resolveAsTest}
            />
          )}
        </Notice>
      )}
      {command.error && (
        <Problem message={describeFailure(command.error, 'The alert was not resolved.')} />
      )}
    </>
  );
}
