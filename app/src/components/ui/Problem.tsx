import { useEffect } from 'react';
import { announce } from '../../services/announce';
import { Words } from './Words';

interface Props {
  message: string | null | undefined;
  /** It sits where nothing scrolls, so large text must leave room for the buttons. */
  pinned?: boolean;
}

/** Why something did not work, next to the control that tried. A screen reader says it at once. */
export function Problem({ message, pinned }: Props) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  if (!message) return null;
  return (
    <Words variant="smallLabel" ink="bad" maxFontSizeMultiplier={pinned ? 1.4 : undefined}>
      {message}
    </Words>
  );
}
