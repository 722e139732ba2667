import { createContext, type ReactNode } from 'react';

/** What must stay in sight whatever is open. Every `Screen` and `Question` draws it at its top. */
export const UrgentNews = createContext<ReactNode>(null);
