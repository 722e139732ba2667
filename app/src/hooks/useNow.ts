import { SECOND } from '@family-sos/contract';
import { useEffect, useReducer } from 'react';
import { useSession } from '../contexts/session';

/** The server's time, for ages and countdowns. The component draws again every second. */
export function useNow(): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, SECOND);
    return () => clearInterval(timer);
  }, []);
  return useSession().server.now();
}
