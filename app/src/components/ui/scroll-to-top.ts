import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the screen until this part of it is at the top, clear of the keyboard. */
export const ScrollToTop = createContext<(part: View) => void>(() => {});
