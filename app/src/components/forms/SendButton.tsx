import type { ComponentProps } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { OFFLINE_PROBLEM } from '../../hooks/useSendState';
import { Button } from '../ui/Button';
import { Problem } from '../ui/Problem';

interface Props extends Omit<ComponentProps<typeof Button>, 'disabled'> {
  /** Why the last try failed. */
  problem: string | null | undefined;
}

/** A button that sends a command. Offline it is disabled, and says why. */
export function SendButton({ problem, ...button }: Props) {
  const offline = useOffline();
  return (
    <>
      <Problem message={problem ?? (offline ? OFFLINE_PROBLEM : null)} />
      <Button {...button} disabled={offline} />
    </>
  );
}
