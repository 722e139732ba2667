import { FallControls } from '../../components/fall/FallControls';
import { FallHistory } from '../../components/fall/FallHistory';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { WithWatch } from '../../components/watch/WithWatch';
import type { ScreenProps } from '../../navigation/routes';
import { useFallSensitivity } from '../../services/queries/fall-sensitivity';

export function FallDetectionScreen({ route }: ScreenProps<'FallDetection'>) {
  const { watchId } = route.params;
  const query = useFallSensitivity(watchId);
  return (
    <Screen title="Fall detection">
      <WithWatch watchId={watchId} alongside={[query]}>
        {watch => (
          <Loaded query={query} what="fall detection">
            {sensitivity => (
              <>
                <FallControls key={watchId} watch={watch} sensitivity={sensitivity} />
                <FallHistory sensitivity={sensitivity} />
              </>
            )}
          </Loaded>
        )}
      </WithWatch>
    </Screen>
  );
}
