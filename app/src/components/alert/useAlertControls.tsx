import { describeResponse, isEmergency } from '@family-sos/contract';
import { useState } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { dial } from '../../services/other-apps';
import { useMe } from '../../services/queries/account';
import type { AlertCommand } from '../../services/queries/alerts';
import { Button } from '../ui/Button';
import { Question } from '../ui/Question';
import { SideBySide } from '../ui/SideBySide';
import type { KnownAlert } from './known-alert';
import { ResolveQuestion } from './ResolveQuestion';
import { ResponderPanel } from './ResponderPanel';
import { useResponse } from './useResponse';

/** Alert detail's buttons, in parts that the screen places according to the room it has. */
export function useAlertControls(alert: KnownAlert) {
  const offline = useOffline();
  const myId = useMe().data?.id;
  const { send, problem, stateOf } = useResponse(alert);
  const [asking, setAsking] = useState<'release' | 'resolve'>();

  const unresolved = alert.state !== 'resolved';
  const unclaimed = unresolved && alert.state !== 'claimed';
  const mine = alert.state === 'claimed' && alert.claimedBy === myId;
  const [openedUnresolved] = useState(unresolved);

  function confirm(command: AlertCommand) {
    setAsking(undefined);
    send(command);
  }

  return {
    problem,
    claim: unclaimed ? (
      <Button
        kind={isEmergency(alert.type) ? 'emergency' : 'main'}
        label="I'm on it"
        {...stateOf('claim')}
        onPress={() => send({ action: 'claim' })}
      />
    ) : (
      openedUnresolved && <ResponderPanel text={describeResponse(alert, myId) ?? ''} />
    ),
    handBack: mine && (
      <Button
        kind="outline"
        label="Hand back"
        {...stateOf('release')}
        onPress={() => setAsking('release')}
      />
    ),
    others: (
      <SideBySide>
        <Button
          kind="outline"
          icon="phone"
          label="Call watch"
          onPress={() => dial(alert.watchPhoneNumber)}
        />
        {unresolved && alert.canResolve && (
          <Button
            kind={mine ? 'main' : 'outline'}
            label="Resolve"
            {...stateOf('resolve')}
            onPress={() => setAsking('resolve')}
          />
        )}
      </SideBySide>
    ),
    question: (
      <>
        {asking === 'resolve' && unresolved && (
          <ResolveQuestion
            alert={alert}
            onResolve={body => confirm({ action: 'resolve', body })}
            onCancel={() => setAsking(undefined)}
          />
        )}
        {asking === 'release' && unresolved && (
          <Question
            title="Hand this alert back?"
            body="The family is alerted again, so that someone else can take it."
            confirm="Hand it back"
            disabled={offline}
            onConfirm={() => confirm({ action: 'release' })}
            onCancel={() => setAsking(undefined)}
          />
        )}
      </>
    ),
  };
}
