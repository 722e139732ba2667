import type { Watch } from '@family-sos/contract';
import { emergencyOf } from '../../components/alert/wording';
import { BlockedAlertsBanner } from '../../components/notifications/BlockedAlertsBanner';
import { FailingChannelsNotice } from '../../components/notifications/FailingChannelsNotice';
import { ReachNotice } from '../../components/notifications/ReachNotice';
import { AppMark } from '../../components/ui/AppMark';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { Freshness } from '../../components/ui/Freshness';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Greeting } from '../../components/watch/Greeting';
import { WatchCard } from '../../components/watch/WatchCard';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchList } from '../../services/queries/watches';

const hasOnlyMissedAlarm = (watch: Watch) => !emergencyOf(watch) && !!watch.missedAlarm;
const isCalm = (watch: Watch) => !emergencyOf(watch) && !watch.missedAlarm;

const cardsOf = (watches: Watch[]) =>
  watches.map(watch => <WatchCard key={watch.id} watch={watch} />);

export function WatchListScreen({ navigation }: ScreenProps<'WatchList'>) {
  const query = useWatchList();
  const watches = query.data ?? [];
  const emergencies = watches.flatMap(watch => emergencyOf(watch)?.id ?? []);
  return (
    // A new emergency changes the key, which brings the top of the list back into sight.
    <Screen key={emergencies.join()} wash leadsWithNews>
      <Greeting />
      <Freshness of={[query]} />
      {cardsOf([...watches.filter(emergencyOf), ...watches.filter(hasOnlyMissedAlarm)])}
      <BlockedAlertsBanner />
      <FailingChannelsNotice />
      <ReachNotice />
      <Loaded query={query} what="your watches">
        {() => (
          <>
            {watches.length === 0 && (
              <Intro
                picture={<AppMark />}
                title="No watch yet"
                body="Pair your relative's SOS watch, or join with a code from someone who already has."
              />
            )}
            {cardsOf(watches.filter(isCalm))}
            <Button
              icon="plus"
              label="Pair a watch"
              onPress={() => navigation.navigate('PairWatch')}
            />
            <Button
              kind="outline"
              label="Enter invite code"
              onPress={() => navigation.navigate('RedeemInvite')}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
