import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { SignedInRoutes } from './routes';

export function openAlert(
  navigation: { dispatch(action: NavigationAction): void },
  params: SignedInRoutes['AlertDetail'],
): void {
  // A form's keyboard would lie over "I'm on it".
  Keyboard.dismiss();
  navigation.dispatch(CommonActions.navigate('AlertDetail', params));
}
