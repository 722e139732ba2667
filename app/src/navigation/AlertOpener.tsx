import type { Push } from '@family-sos/contract';
import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { emergencyOf } from '../components/alert/wording';
import { useUrgentPush } from '../contexts/live';
import { useSession } from '../contexts/session';
import { useOnReturn } from '../hooks/useOnReturn';
import { onNotificationTap } from '../services/notifications';
import { watchListQuery } from '../services/queries/watches';
import { openAlert } from './open-alert';
import type { SignedInRoutes } from './routes';

type Navigation = NavigationContainerRefWithCurrent<SignedInRoutes>;

function openPush(navigation: Navigation, push: Push): void {
  const { opens, watchId, alertId } = push;
  const headline = push.priority === 'high' ? push.title : undefined;
  if (opens === 'alert' && alertId) openAlert(navigation, { watchId, alertId, headline });
  else if (opens === 'fall-sensitivity') navigation.navigate('FallDetection', { watchId });
  else if (opens === 'watch-list') navigation.dispatch(StackActions.popTo('WatchList'));
  else navigation.navigate('Home', { watchId });
}

function alertInFront(navigation: Navigation) {
  const route = navigation.getCurrentRoute();
  return route?.name === 'AlertDetail' ? route.params : undefined;
}

/** Opens what a tapped push is about, and any unresolved emergency when the app is opened. */
export function AlertOpener({ navigation }: { navigation: Navigation }) {
  const { server, cache } = useSession();
  const urgentPush = useUrgentPush();

  const showEmergency = useCallback(async () => {
    const query = watchListQuery(server);
    let wasOpened = false;
    // The server has kept the pushes for a closed app, and they can outrun the list.
    function openUrgentPush() {
      const push = urgentPush.get();
      // A push that the person tapped comes first.
      if (!push || wasOpened || !navigation.isReady() || alertInFront(navigation)?.headline) return;
      wasOpened = true;
      openPush(navigation, push);
    }

    if ((cache.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0) <= server.lostTouchAt.get()) {
      const stopListening = urgentPush.subscribe(openUrgentPush);
      openUrgentPush();
      // When the read fails, an emergency in the cache is still the best thing to show.
      await cache.prefetchQuery(query);
      stopListening();
    }
    const emergencies = (cache.getQueryData(query.queryKey) ?? []).flatMap(
      watch => emergencyOf(watch) ?? [],
    );
    const alert = emergencies.find(({ state }) => state !== 'claimed') ?? emergencies[0];
    if (!alert || wasOpened || !navigation.isReady()) return;
    if (emergencies.some(({ id }) => id === alertInFront(navigation)?.alertId)) return;
    openAlert(navigation, { watchId: alert.watchId, alertId: alert.id });
  }, [cache, navigation, server, urgentPush]);

  useEffect(() => onNotificationTap(push => openPush(navigation, push)), [navigation]);
  useEffect(() => {
    void showEmergency();
  }, [showEmergency]);
  // LiveProvider has heard of the return first, and has begun to read again.
  useOnReturn(showEmergency);

  return null;
}
