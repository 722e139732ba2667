import type { Position } from '@family-sos/contract';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { toast } from './toast';

/** Opens the dialer, which needs no server. */
export function dial(number: string): void {
  Linking.openURL(`tel:${number}`).catch(() => toast(`This device cannot call. Dial ${number}.`));
}

export function openInMaps({ lat, lng }: Position): void {
  const point = `${lat},${lng}`;
  const url = Platform.OS === 'ios' ? `maps:?ll=${point}&q=${point}` : `geo:${point}?q=${point}`;
  Linking.openURL(url).catch(() => toast('This phone has no maps app.'));
}

export function shareText(message: string): void {
  Share.share({ message }).catch(() => toast('Sharing did not work. Pass the code on yourself.'));
}
