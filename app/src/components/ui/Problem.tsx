import { useEffect } from 'react';
import { announce } from '../../services/announce';
import { Words } from './Words';

/** Why something did not work, next to the control that tried. A screen reader says it at once. */
export function Problem({ message }: { message: string | null | undefined }) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  if (!message) return null;
  return (
    <Words variant="smallLabel" ink="bad">
      {message}
    </Words>
  );
}
