import type * as Phone from './notifications';
import { previewShade } from './preview-shade';

// The preview draws notifications in its own page, which needs no permission.
export const checkNotificationAccess: typeof Phone.checkNotificationAccess = async () => 'allowed';
export const repairNotificationAccess: typeof Phone.repairNotificationAccess = async () => {};

export const onSystemToken: typeof Phone.onSystemToken = () => () => {};

export const showNotification: typeof Phone.showNotification = async push => previewShade.add(push);

export const dismissNotifications: typeof Phone.dismissNotifications = async alertId =>
  previewShade.remove(push => push.alertId === alertId);

export const onNotificationTap: typeof Phone.onNotificationTap = handler =>
  previewShade.tapped.subscribe(() => {
    const push = previewShade.tapped.get();
    if (push) handler(push);
  });
