import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Leaves a finished form, once there is a way to. That is after the render in which KeepTyping has
 * let go, and only with the form in front: an alert that opened over it must not be closed instead.
 */
export function useLeave(leave: (() => void) | null): void {
  const due = useIsFocused() && leave !== null;
  const onDue = useEffectEvent(() => leave?.());
  useEffect(() => {
    if (due) onDue();
  }, [due]);
}
