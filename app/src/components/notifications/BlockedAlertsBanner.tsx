import { useEffect, useState } from 'react';
import { useOnReturn } from '../../hooks/useOnReturn';
import {
  checkNotificationAccess,
  repairNotificationAccess,
  type NotificationAccess,
} from '../../services/notifications';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const WORDING = {
  denied: {
    title: 'Alerts cannot reach you',
    body: 'Notifications are off for this app, so you would miss an SOS or a fall.',
    button: 'Turn on notifications',
  },
  muted: {
    title: 'Alerts are muted',
    body: 'An SOS or a fall would arrive on this phone without a sound.',
    button: 'Turn on the sound',
  },
};

/** Stays for as long as the phone's settings would hide or silence an emergency. */
export function BlockedAlertsBanner() {
  const [access, setAccess] = useState<NotificationAccess>('allowed');
  const check = () => checkNotificationAccess().then(setAccess, () => setAccess('denied'));

  useEffect(() => {
    void check();
  }, []);
  useOnReturn(check);

  if (access === 'allowed') return null;
  const { title, body, button } = WORDING[access];
  return (
    <Notice tone="alarm" icon="bell-off" title={title} body={body}>
      <Button
        kind="outline"
        label={button}
        onPress={() => repairNotificationAccess().then(check, check)}
      />
    </Notice>
  );
}
