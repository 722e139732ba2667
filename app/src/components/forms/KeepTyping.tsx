import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutationState } from '@tanstack/react-query';
import { useState } from 'react';
import { outcomeIsUnknown } from '../../services/server';
import { Question } from '../ui/Question';

/** The commands sent since this form opened. */
function useCommands() {
  const [openedAt] = useState(Date.now);
  return useMutationState({ filters: { predicate: ({ state }) => state.submittedAt >= openedAt } });
}

/** Asks before leaving a screen would throw away what was typed, and holds it while it is sent. */
export function KeepTyping({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const commands = useCommands();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  const stay = () => setLeaving(undefined);

  if (leaving && !when) stay();
  if (!leaving) return null;
  if (commands.some(({ status }) => status === 'pending')) {
    return (
      <Question
        title="Still sending"
        body="This is on its way to the server, and cannot be called back. Wait for the answer."
        cancel="Wait"
        onCancel={stay}
      />
    );
  }
  const inDoubt = commands.some(({ error }) => outcomeIsUnknown(error));
  return (
    <Question
      title={inDoubt ? 'Leave without an answer?' : 'Discard what you typed?'}
      body={
        inDoubt
          ? 'It may have been saved. Leaving does not undo that, so check when you are back online.'
          : 'It has not been saved.'
      }
      confirm={inDoubt ? 'Leave' : 'Discard'}
      cancel={inDoubt ? 'Stay' : 'Keep typing'}
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={stay}
    />
  );
}
