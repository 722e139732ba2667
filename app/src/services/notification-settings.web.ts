import type * as Phone from './notification-settings';

// The preview draws notifications in its own page, which needs no permission.
export const checkNotificationAccess: typeof Phone.checkNotificationAccess = async () => 'allowed';
export const repairNotificationAccess: typeof Phone.repairNotificationAccess = async () => {};
