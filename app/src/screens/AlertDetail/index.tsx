import {
  ALERT_NAMES,
  hadFall,
  isEmergency,
  leadingType,
  type AlertDetail,
  type Watch,
} from '@family-sos/contract';
import { useEffect, type ReactNode } from 'react';
import { AlertContacts } from '../../components/alert/AlertContacts';
import { AlertHeading } from '../../components/alert/AlertHeading';
import { AlertStatus } from '../../components/alert/AlertStatus';
import { mustCallContacts } from '../../components/alert/describe-calls';
import { MarkFall } from '../../components/alert/FallOutcomeChoice';
import { Timeline } from '../../components/alert/Timeline';
import { useAlertControls } from '../../components/alert/useAlertControls';
import { WatchOfflineNote } from '../../components/alert/WatchOfflineNote';
import { solidOf } from '../../components/alert/wording';
import { FallTestNotice } from '../../components/fall/FallTestNotice';
import { PositionCard } from '../../components/map/PositionCard';
import { Button } from '../../components/ui/Button';
import { Freshness } from '../../components/ui/Freshness';
import { Loaded } from '../../components/ui/Loaded';
import { Problem } from '../../components/ui/Problem';
import { Screen } from '../../components/ui/Screen';
import { LapsedPlanBanner } from '../../components/watch/LapsedPlanBanner';
import { WatchCondition } from '../../components/watch/WatchCondition';
import type { ScreenProps } from '../../navigation/routes';
import { dismissNotifications } from '../../services/notifications';
import { dial } from '../../services/other-apps';
import { useAlert } from '../../services/queries/alerts';
import { useWatch } from '../../services/queries/watches';
import { useCramped } from '../../styles/type';

export function AlertDetailScreen({ route }: ScreenProps<'AlertDetail'>) {
  const { watchId, alertId } = route.params;
  const query = useAlert(watchId, alertId);
  const watch = useWatch(watchId).data;

  useEffect(() => {
    void dismissNotifications(alertId);
  }, [alertId]);

  if (query.data)
    return (
      <Alert
        key={alertId}
        alert={query.data}
        watch={watch}
        freshness={<Freshness of={[query]} />}
      />
    );
  // The wearer can be called even when the alert cannot be loaded.
  return (
    <Screen
      title="Alert"
      footer={
        watch && (
          <Button
            icon="phone"
            label={`Call ${watch.wearerName}'s watch`}
            onPress={() => dial(watch.phoneNumber)}
          />
        )
      }
    >
      <Loaded query={query} what="this alert">
        {() => null}
      </Loaded>
    </Screen>
  );
}

interface AlertProps {
  alert: AlertDetail;
  watch?: Watch | null;
  freshness: ReactNode;
}

function Alert({ alert, watch, freshness }: AlertProps) {
  const controls = useAlertControls(alert);
  // With large text, only the one button that matters most keeps a fixed place.
  const cramped = useCramped();
  const urgent = isEmergency(alert.type) && alert.state !== 'resolved';
  const paused = !urgent && watch?.planStatus === 'lapsed';
  // Until someone takes it, the news is the escalation. After that, it is whom to call.
  const claimed = alert.state === 'claimed';
  const callsFailed = mustCallContacts(alert);
  // An alert about the watch itself shows its condition in full.
  const offlineNote = watch && isEmergency(alert.type) && <WatchOfflineNote watch={watch} />;
  const contacts = urgent && <AlertContacts contacts={alert.contacts} />;

  return (
    <Screen
      title={ALERT_NAMES[leadingType(alert)]}
      banner={{ solid: solidOf(alert), content: <AlertHeading alert={alert} /> }}
      footer={
        (!cramped || controls.claim || controls.problem) && (
          <>
            <Problem pinned message={controls.problem} />
            {!cramped && offlineNote}
            {controls.claim}
            {!cramped && controls.others}
          </>
        )
      }
    >
      {freshness}
      <FallTestNotice alert={alert} />
      <AlertStatus alert={alert}>{controls.handBack}</AlertStatus>
      {callsFailed && contacts}
      {cramped && offlineNote}
      {cramped && controls.others}
      {watch && !urgent && alert.state !== 'resolved' && <WatchCondition watch={watch} />}
      {paused ? (
        <LapsedPlanBanner watch={watch} />
      ) : (
        <PositionCard
          position={alert.position}
          emergency={urgent}
          past={alert.state === 'resolved'}
        />
      )}
      {claimed && contacts}
      {alert.state === 'resolved' && hadFall(alert) && <MarkFall alert={alert} />}
      <Timeline alert={alert} />
      {!claimed && !callsFailed && contacts}
      {controls.question}
    </Screen>
  );
}
