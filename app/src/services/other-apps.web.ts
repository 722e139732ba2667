import { describeCoordinates } from '@family-sos/contract';
import type * as Phone from './other-apps';
import { toast } from './toast';

export const dial: typeof Phone.dial = number => toast(`On a phone, this dials ${number}.`);

export const openInMaps: typeof Phone.openInMaps = position =>
  toast(`On a phone, this opens the maps app at ${describeCoordinates(position)}.`);

export const shareText: typeof Phone.shareText = message => {
  navigator.clipboard.writeText(message).then(
    () => toast('Copied. On a phone, this opens the share sheet.'),
    () => toast('On a phone, this opens the share sheet.'),
  );
};
