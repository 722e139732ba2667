import { Linking } from 'react-native';
import { toast } from '../../services/toast';
import { Button } from './Button';

/** Leads to where a refused permission can be given. */
export function PhoneSettingsButton() {
  const open = () => Linking.openSettings().catch(() => toast("Open your phone's Settings app."));
  return <Button kind="outline" label="Open phone settings" onPress={open} />;
}
