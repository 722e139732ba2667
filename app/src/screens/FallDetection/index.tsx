import { FallControls } from '../../components/fall/FallControls';
import { FallHistory } from '../../components/fall/FallHistory';
import { FallTests } from '../../components/fall/FallTests';
import { Screen } from '../../components/ui/Screen';
import { WithWatchPart } from '../../components/watch/WithWatch';
import type { ScreenProps } from '../../navigation/routes';
import { useFallSensitivity } from '../../services/queries/fall-sensitivity';

export function FallDetectionScreen({ route }: ScreenProps<'FallDetection'>) {
  const { watchId } = route.params;
  const query = useFallSensitivity(watchId);
  return (
    <Screen title="Fall detection">
      <WithWatchPart watchId={watchId} query={query} what="fall detection">
        {(sensitivity, watch) => (
          <>
            <FallControls key={watchId} watch={watch} sensitivity={sensitivity} />
            <FallTests watch={watch} sensitivity={sensitivity} />
            <FallHistory sensitivity={sensitivity} />
          </>
        )}
      </WithWatchPart>
    </Screen>
  );
}
