import { isEmergency, type AlertDetail } from '@family-sos/contract';
import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { dismissNotifications } from '../../services/notifications';
import { dial } from '../../services/other-apps';
import { useMe } from '../../services/queries/account';
import { useAlertCommand, type AlertCommand } from '../../services/queries/alerts';
import { Button } from '../ui/Button';
import { Question } from '../ui/Question';
import { SideBySide } from '../ui/SideBySide';
import { ResolveQuestion } from './ResolveQuestion';

const FAILURES = {
  claim: 'Your claim was not recorded, so the family does not know that you are on it.',
  release: 'The alert was not handed back.',
  resolve: 'The alert was not resolved.',
};

/** The state that each command is for. Once the alert is in it, a failure is old news. */
const GOALS = { claim: 'claimed', release: 'open', resolve: 'resolved' };

/** Alert detail's buttons, in parts that the screen places according to the room it has. */
export function useAlertControls(alert: AlertDetail) {
  const offline = useOffline();
  const myId = useMe().data?.id;
  const command = useAlertCommand(alert.watchId, alert.id);
  const [asking, setAsking] = useState<'release' | 'resolve'>();

  const unresolved = alert.state !== 'resolved';
  const unclaimed = unresolved && alert.state !== 'claimed';
  const mine = alert.state === 'claimed' && alert.claimedBy === myId;
  const action = command.variables?.action;
  const stateOf = (own: AlertCommand['action']) => ({
    busy: command.isPending && action === own,
    disabled: offline || (command.isPending && action !== own),
  });

  const { reset } = command;
  const overtaken = command.isError && !!action && alert.state === GOALS[action];
  useEffect(() => {
    if (overtaken) reset();
  }, [overtaken, reset]);

  function send(next: AlertCommand) {
    setAsking(undefined);
    void dismissNotifications(alert.id);
    command.mutate(next);
  }

  function claim() {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    void dismissNotifications(alert.id);
    const feel = (won: boolean) =>
      Haptics.notificationAsync(Haptics.NotificationFeedbackType[won ? 'Success' : 'Error']);
    command.mutate(
      { action: 'claim' },
      { onSettled: answer => feel(!!answer && answer.claimedBy === myId) },
    );
  }

  function describeProblem(): string | undefined {
    if (!unresolved) return undefined;
    if (action && command.error && !overtaken) {
      return `${FAILURES[action]} ${command.error.message}`;
    }
    const lost =
      action === 'claim' && !command.isPending && command.data?.claimedAt === alert.claimedAt;
    if (lost && !unclaimed && !mine) return `${alert.claimerName} claimed this first.`;
    return offline ? 'You are offline, so you cannot respond here. You can still call.' : undefined;
  }

  const callWatch = (
    <Button
      kind="outline"
      icon="phone"
      label="Call watch"
      onPress={() => dial(alert.watchPhoneNumber)}
    />
  );
  const resolve = unresolved && alert.canResolve && (
    <Button
      kind={mine ? 'main' : 'outline'}
      label="Resolve"
      {...stateOf('resolve')}
      onPress={() => setAsking('resolve')}
    />
  );
  const handBack = (
    <Button
      kind="outline"
      label="Hand back"
      {...stateOf('release')}
      onPress={() => setAsking('release')}
    />
  );

  return {
    problem: describeProblem(),
    claim: unclaimed && (
      <Button
        kind={isEmergency(alert.type) ? 'emergency' : 'main'}
        label="I'm on it"
        {...stateOf('claim')}
        onPress={claim}
      />
    ),
    others: (
      <>
        {mine && callWatch}
        <SideBySide>
          {mine ? handBack : callWatch}
          {resolve}
        </SideBySide>
      </>
    ),
    question: (
      <>
        {asking === 'resolve' && unresolved && (
          <ResolveQuestion
            alert={alert}
            onResolve={body => send({ action: 'resolve', body })}
            onCancel={() => setAsking(undefined)}
          />
        )}
        {asking === 'release' && unresolved && (
          <Question
            title="Hand this alert back?"
            body="The family is alerted again, so that someone else can take it."
            confirm="Hand it back"
            disabled={offline}
            onConfirm={() => send({ action: 'release' })}
            onCancel={() => setAsking(undefined)}
          />
        )}
      </>
    ),
  };
}
