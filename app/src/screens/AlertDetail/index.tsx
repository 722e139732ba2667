import {
  ALERT_NAMES,
  describeResponse,
  hadFall,
  isEmergency,
  leadingType,
  type Watch,
} from '@family-sos/contract';
import { useEffect, type ReactNode } from 'react';
import { AlertContacts } from '../../components/alert/AlertContacts';
import { AlertHeading } from '../../components/alert/AlertHeading';
import { AlertStatus } from '../../components/alert/AlertStatus';
import { mustCallContacts } from '../../components/alert/describe-calls';
import { MarkFall } from '../../components/alert/FallOutcomeChoice';
import { isDetailed, listedAlert, type KnownAlert } from '../../components/alert/known-alert';
import { Timeline } from '../../components/alert/Timeline';
import { useAlertControls } from '../../components/alert/useAlertControls';
import { WatchOfflineNote } from '../../components/alert/WatchOfflineNote';
import { solidOf } from '../../components/alert/wording';
import { FallTestNotice } from '../../components/fall/FallTestNotice';
import { PositionCard } from '../../components/map/PositionCard';
import { FailingChannelsNotice } from '../../components/notifications/FailingChannelsNotice';
import { Freshness } from '../../components/ui/Freshness';
import { Loaded } from '../../components/ui/Loaded';
import { Problem } from '../../components/ui/Problem';
import { Screen } from '../../components/ui/Screen';
import { Words } from '../../components/ui/Words';
import { LapsedPlanBanner } from '../../components/watch/LapsedPlanBanner';
import { WatchCondition } from '../../components/watch/WatchCondition';
import type { ScreenProps } from '../../navigation/routes';
import { dismissNotifications } from '../../services/notifications';
import { useMe } from '../../services/queries/account';
import { useAlert } from '../../services/queries/alerts';
import { useWatch } from '../../services/queries/watches';
import { useCramped } from '../../styles/type';
import { AwaitedAlert } from './AwaitedAlert';

export function AlertDetailScreen({ route }: ScreenProps<'AlertDetail'>) {
  const { watchId, alertId, headline } = route.params;
  const query = useAlert(watchId, alertId);
  const watchQuery = useWatch(watchId);
  const watch = watchQuery.data;
  const myId = useMe().data?.id;

  useEffect(() => {
    void dismissNotifications(alertId);
  }, [alertId]);

  const alert = query.data ?? (watch && listedAlert(watch, alertId, myId));
  if (!alert) return <AwaitedAlert query={query} watch={watch} headline={headline} />;
  return (
    <Alert
      key={alertId}
      alert={alert}
      watch={watch}
      freshness={<Freshness of={[query.data ? query : watchQuery]} />}
      awaitingDetail={
        <>
          <Words variant="label">{describeResponse(alert, myId)}</Words>
          <Loaded query={query} what="the rest of this alert">
            {() => null}
          </Loaded>
        </>
      }
    />
  );
}

interface AlertProps {
  alert: KnownAlert;
  watch?: Watch | null;
  freshness: ReactNode;
  /** Stands where the status goes, until the detail has come. */
  awaitingDetail: ReactNode;
}

function Alert({ alert, watch, freshness, awaitingDetail }: AlertProps) {
  const detail = isDetailed(alert) && alert;
  const controls = useAlertControls(alert);
  // With large text, only the one button that matters most keeps a fixed place.
  const cramped = useCramped();
  const urgent = isEmergency(alert.type) && alert.state !== 'resolved';
  const paused = !urgent && watch?.planStatus === 'lapsed';
  // Until someone takes it, the news is the escalation. After that, it is whom to call.
  const claimed = alert.state === 'claimed';
  const callsFailed = detail && mustCallContacts(detail);
  // An alert about the watch itself shows its condition in full.
  const offlineNote = watch && isEmergency(alert.type) && <WatchOfflineNote watch={watch} />;
  const contacts = urgent && detail && <AlertContacts contacts={detail.contacts} />;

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
      {detail && <FallTestNotice alert={detail} />}
      {detail ? <AlertStatus alert={detail}>{controls.handBack}</AlertStatus> : awaitingDetail}
      {callsFailed && contacts}
      {cramped && offlineNote}
      {cramped && controls.others}
      {urgent && !claimed && <FailingChannelsNotice inEmergency />}
      {watch && !urgent && alert.state !== 'resolved' && <WatchCondition watch={watch} />}
      {paused ? (
        <LapsedPlanBanner watch={watch} />
      ) : (
        detail && (
          <PositionCard
            position={detail.position}
            emergency={urgent}
            past={alert.state === 'resolved'}
          />
        )
      )}
      {claimed && contacts}
      {detail && alert.state === 'resolved' && hadFall(alert) && <MarkFall alert={detail} />}
      {detail && <Timeline alert={detail} />}
      {!claimed && !callsFailed && contacts}
      {controls.question}
    </Screen>
  );
}
