import { useEffect, useSyncExternalStore } from 'react';
import { useOnReturn } from '../../hooks/useOnReturn';
import { notificationAccess } from '../../services/notification-access';
import { checkNotificationAccess, repairNotificationAccess } from '../../services/notifications';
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

async function check() {
  notificationAccess.set(await checkNotificationAccess().catch(() => 'denied' as const));
}

/** Stays for as long as the phone's settings would hide or silence an emergency. */
export function BlockedAlertsBanner() {
  const access = useSyncExternalStore(notificationAccess.subscribe, notificationAccess.get);

  useEffect(() => {
    void check();
  }, []);
  useOnReturn(check);

  if (!access || access === 'allowed') return null;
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
