import type { Watch } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { useOffline } from '../../hooks/useOffline';
import { dial } from '../../services/other-apps';
import { useFindWatch } from '../../services/queries/watches';
import { toast } from '../../services/toast';
import { SideBySide } from '../ui/SideBySide';
import { Tile } from '../ui/Tile';
import { Words } from '../ui/Words';

export function WatchActions({ watch }: { watch: Watch }) {
  const navigation = useNavigation();
  const offline = useOffline();
  const finding = useFindWatch(watch.id);

  // The server decides whether the watch is offline, since the screen may be behind.
  const find = () =>
    finding.mutate(undefined, {
      onSuccess: () => toast(`Asked ${watch.wearerName}'s watch to ring`),
      onError: error => toast(error.message),
    });

  return (
    <>
      <SideBySide>
        <Tile icon="phone" label="Call watch" onPress={() => dial(watch.phoneNumber)} />
        <Tile
          icon="volume-2"
          label="Find my watch"
          busy={finding.isPending}
          disabled={offline}
          onPress={find}
        />
        <Tile
          icon="map"
          label="History"
          onPress={() => navigation.navigate('History', { watchId: watch.id })}
        />
      </SideBySide>
      {offline && (
        <Words variant="small" ink="secondary">
          You are offline, so Find my watch cannot be used. You can still call.
        </Words>
      )}
    </>
  );
}
