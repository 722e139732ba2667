import { Observable } from '../utils/observable';

/** Whether the system lets an emergency be seen and heard. */
export type NotificationAccess = 'allowed' | 'denied' | 'muted' | 'held-by-do-not-disturb';

/** What the last look at the system's settings found. */
export const notificationAccess = new Observable<NotificationAccess | undefined>(undefined);
