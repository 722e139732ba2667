import { useState } from 'react';
import { useSendState } from './useSendState';

interface Command {
  isPending: boolean;
  error: Error | null;
  reset(): void;
}

/** A Question that is asked before this command is sent. Closing it forgets a failure. */
export function useQuestion(command: Command) {
  const [isOpen, setOpen] = useState(false);
  function close() {
    setOpen(false);
    command.reset();
  }
  return {
    isOpen,
    open: () => setOpen(true),
    close,
    props: { ...useSendState(command), onCancel: close },
  };
}
