import { SECOND, type Alert, type AlertDetail } from '@family-sos/contract';
import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { dismissNotifications } from '../../services/notifications';
import { useMe } from '../../services/queries/account';
import {
  isSettled,
  useAlert,
  useAlertCommand,
  type AlertCommand,
} from '../../services/queries/alerts';
import { outcomeIsUnknown } from '../../services/server';

/** After a hand back, "I'm on it" appears where the finger is. It waits out a second tap. */
const SECOND_TAP_MS = SECOND;

const WORDS = {
  claim: {
    refused: 'Your claim was not recorded, so the family does not know that you are on it.',
    unknown: 'Your claim may have been recorded, so the family may be counting on you.',
    unseen: 'Your claim has not reached the server so far. Try again.',
  },
  release: {
    refused: 'The alert was not handed back.',
    unknown: 'The alert may have been handed back. If not, the family is still counting on you.',
    unseen: 'The alert has not been handed back so far. Try again.',
  },
  resolve: {
    refused: 'The alert was not resolved.',
    unknown: 'The alert may have been resolved.',
    unseen: 'The alert has not been resolved so far. Try again.',
  },
};

/** Sends this person's claim, hand back or resolve, and says truly how it went. */
export function useResponse(alert: Alert) {
  const offline = useOffline();
  const myId = useMe().data?.id;
  const command = useAlertCommand(alert.watchId, alert.id, myId);
  const readAt = useAlert(alert.watchId, alert.id).dataUpdatedAt;
  const [failedAt, setFailedAt] = useState(0);
  const [justReleased, setJustReleased] = useState(false);
  const action = command.variables?.action;

  // Once the alert is as the command wanted it, its failure is old news.
  const { reset } = command;
  const overtaken = command.isError && !!action && isSettled(action, alert, myId);
  useEffect(() => {
    if (overtaken) reset();
  }, [overtaken, reset]);

  useEffect(() => {
    if (!justReleased) return undefined;
    const timer = setTimeout(() => setJustReleased(false), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, [justReleased]);

  function feel(answer: AlertDetail | undefined, error: Error | null) {
    const won = !!answer && answer.claimedBy === myId;
    const kind = won ? 'Success' : outcomeIsUnknown(error) ? 'Warning' : 'Error';
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType[kind]);
  }

  function send(next: AlertCommand) {
    if (next.action === 'claim') void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    void dismissNotifications(alert.id);
    command.mutate(next, {
      onSettled(answer, error) {
        if (error) setFailedAt(Date.now());
        if (next.action === 'claim') feel(answer, error);
        if (next.action === 'release') setJustReleased(true);
      },
    });
  }

  function describeProblem(): string | undefined {
    if (alert.state === 'resolved') return undefined;
    if (action && command.error && !overtaken) {
      const { refused, unknown, unseen } = WORDS[action];
      if (!outcomeIsUnknown(command.error)) return `${refused} ${command.error.message}`;
      return readAt > failedAt ? unseen : `${unknown} No answer came. Checking again.`;
    }
    const answered = action === 'claim' && command.data?.claimedAt === alert.claimedAt;
    if (answered && alert.state === 'claimed' && alert.claimedBy !== myId) {
      return `${alert.claimerName} claimed this first.`;
    }
    return offline ? 'You are offline, so you cannot respond here. You can still call.' : undefined;
  }

  return {
    send,
    problem: describeProblem(),
    /** The props of the button that sends this command. */
    stateOf: (own: AlertCommand['action']) => ({
      busy: command.isPending && action === own,
      disabled:
        offline || (command.isPending && action !== own) || (own === 'claim' && justReleased),
    }),
  };
}
