import { useEffect, useSyncExternalStore } from 'react';
import { useOnReturn } from '../../hooks/useOnReturn';
import { notificationAccess } from '../../services/notification-access';
import {
  checkNotificationAccess,
  repairNotificationAccess,
} from '../../services/notification-settings';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const WORDING = {
  denied: {
    tone: 'alarm',
    title: 'Alerts cannot reach you',
    body: 'Notifications are off for this app, so you would miss an SOS or a fall.',
    button: 'Turn on notifications',
  },
  muted: {
    tone: 'alarm',
    title: 'Alerts are muted',
    body: 'An SOS or a fall would arrive on this phone without a sound.',
    button: 'Turn on the sound',
  },
  'held-by-do-not-disturb': {
    tone: 'waiting',
    title: 'Do Not Disturb would silence alerts',
    body: 'Give Family SOS access to it. If this notice stays, turn on "Override Do Not Disturb" for SOS and fall alerts in the app\'s notification settings.',
    button: 'Open that setting',
  },
} as const;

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
  const { tone, title, body, button } = WORDING[access];
  return (
    <Notice tone={tone} icon="bell-off" title={title} body={body}>
      <Button
        kind="outline"
        label={button}
        onPress={() => repairNotificationAccess(access).then(check, check)}
      />
    </Notice>
  );
}
