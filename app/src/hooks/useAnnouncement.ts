import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { announce } from '../services/announce';

/** Tells a screen reader each time that this text changes on the screen in front. */
export function useAnnouncement(text: string): void {
  const focused = useIsFocused();
  const last = useRef(text);
  useEffect(() => {
    if (focused && text && text !== last.current) announce(text);
    last.current = text;
  }, [focused, text]);
}
