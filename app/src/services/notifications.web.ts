import type * as Phone from './notifications';
import { previewShade } from './preview-shade';

export const onSystemToken: typeof Phone.onSystemToken = () => () => {};

export const showNotification: typeof Phone.showNotification = async push => previewShade.add(push);

export const pushesInShade: typeof Phone.pushesInShade = async () => previewShade.pushes.get();

export const dismissPushes: typeof Phone.dismissPushes = async matches =>
  previewShade.remove(matches);

export const clearShade: typeof Phone.clearShade = async () => previewShade.remove(() => true);

export const dismissNotifications: typeof Phone.dismissNotifications = async alertId =>
  previewShade.remove(push => push.alertId === alertId);

export const onNotificationTap: typeof Phone.onNotificationTap = handler =>
  previewShade.tapped.subscribe(() => {
    const push = previewShade.tapped.get();
    if (push) handler(push);
  });
