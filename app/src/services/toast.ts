import Toast from 'react-native-toast-message';
import { announce } from './announce';

export function toast(message: string): void {
  Toast.show({ text1: message });
  announce(message);
}
