import type { Push } from '@family-sos/contract';
import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { emergencyOf } from '../components/alert/wording';
import { useSession } from '../contexts/session';
import { useOnReturn } from '../hooks/useOnReturn';
import { onNotificationTap } from '../services/notifications';
import { watchListQuery } from '../services/queries/watches';
import type { SignedInRoutes } from './routes';

type Navigation = NavigationContainerRefWithCurrent<SignedInRoutes>;

function openAlert(navigation: Navigation, watchId: string, alertId: string): void {
  // A form's keyboard would lie over "I'm on it".
  Keyboard.dismiss();
  navigation.navigate('AlertDetail', { watchId, alertId });
}

function openPush(navigation: Navigation, { opens, watchId, alertId }: Push): void {
  if (opens === 'alert' && alertId) openAlert(navigation, watchId, alertId);
  else if (opens === 'fall-sensitivity') navigation.navigate('FallDetection', { watchId });
  else if (opens === 'watch-list') navigation.dispatch(StackActions.popTo('WatchList'));
  else navigation.navigate('Home', { watchId });
}

/** Opens what a tapped push is about, and any unresolved emergency when the app is opened. */
export function AlertOpener({ navigation }: { navigation: Navigation }) {
  const { server, cache } = useSession();

  const showEmergency = useCallback(async () => {
    const query = watchListQuery(server);
    // When the read fails, an emergency in the cache is still the best thing to show.
    await cache.prefetchQuery(query);
    const emergencies = (cache.getQueryData(query.queryKey) ?? []).flatMap(
      watch => emergencyOf(watch) ?? [],
    );
    const alert = emergencies.find(({ state }) => state !== 'claimed') ?? emergencies[0];
    if (!alert || !navigation.isReady()) return;

    const shown = navigation.getCurrentRoute();
    const showsOne =
      shown?.name === 'AlertDetail' && emergencies.some(({ id }) => id === shown.params.alertId);
    if (!showsOne) openAlert(navigation, alert.watchId, alert.id);
  }, [cache, navigation, server]);

  useEffect(() => onNotificationTap(push => openPush(navigation, push)), [navigation]);
  useEffect(() => {
    void showEmergency();
  }, [showEmergency]);
  useOnReturn(showEmergency);

  return null;
}
