import type { Alert, AlertDetail, Watch } from '@family-sos/contract';

/** Enough to show an alert and respond to it. The watch list has this much, a round trip sooner. */
export type KnownAlert = Alert &
  Pick<AlertDetail, 'wearerName' | 'watchPhoneNumber' | 'canResolve'>;

export const isDetailed = (alert: KnownAlert): alert is AlertDetail => 'timeline' in alert;

export function listedAlert(watch: Watch, alertId: string, myId?: string): KnownAlert | undefined {
  const alert = watch.openAlerts.find(({ id }) => id === alertId);
  return (
    alert && {
      ...alert,
      wearerName: watch.wearerName,
      watchPhoneNumber: watch.phoneNumber,
      canResolve: watch.role === 'owner' || alert.claimedBy === myId,
    }
  );
}
