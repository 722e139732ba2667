import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Question } from '../ui/Question';

/** Asks before leaving a screen would throw away what was typed. */
export function KeepTyping({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <Question
      title="Discard what you typed?"
      body="It has not been saved."
      confirm="Discard"
      cancel="Keep typing"
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
