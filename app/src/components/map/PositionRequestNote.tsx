import { MINUTE, POSITION_FRESH_MS, type Position, type Watch } from '@family-sos/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { useOnReturn } from '../../hooks/useOnReturn';
import { useAskForPosition } from '../../services/queries/position-request';
import { ageOf, describeAge } from '../../utils/time';
import { Words } from '../ui/Words';

/** A watch that has been asked keeps looking for about this long. */
const ANSWER_WITHIN_MS = 3 * MINUTE;

interface Props {
  watch: Watch;
  position: Position | null;
}

/**
 * Asks the watch for a fresh position when the screen opens on an old one, and says so. A screen
 * that is merely left open asks no more, since each request costs the watch's battery.
 */
export function PositionRequestNote({ watch, position }: Props) {
  const now = useNow();
  const { mutate: ask, data } = useAskForPosition(watch.id);
  const offline = useOffline();
  const canAsk = useIsFocused() && !offline && watch.connected;
  const isOld = !position || ageOf(position.recordedAt, now) > POSITION_FRESH_MS;

  const askIfOld = () => {
    if (canAsk && isOld) ask();
  };
  const onOpen = useEffectEvent(askIfOld);
  useEffect(() => {
    if (canAsk) onOpen();
  }, [canAsk]);
  useOnReturn(askIfOld);

  if (!isOld || !data?.askedAt) return null;
  const age = ageOf(data.askedAt, now);
  // The request was answered, and that position has since grown old.
  if (position && position.recordedAt >= data.askedAt) return null;
  const outcome = age > ANSWER_WITHIN_MS ? ' None has come.' : '';
  return (
    <Words variant="small" ink="secondary">
      {`Asked the watch for a fresh position ${describeAge(age)}.${outcome}`}
    </Words>
  );
}
