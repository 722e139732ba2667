import { describeCoordinates, POSITION_FRESH_MS, type Position } from '@family-sos/contract';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { openInMaps } from '../../services/other-apps';
import { SPACE, usePalette } from '../../styles/tokens';
import { ageOf, describeAge } from '../../utils/time';
import { dotted } from '../../utils/words';
import { Button } from '../ui/Button';
import { Card, Group } from '../ui/Card';
import { Row } from '../ui/Row';
import { Words } from '../ui/Words';
import { PositionMap } from './PositionMap';
import { describeFix, describePlace } from './wording';

interface Props {
  position: Position | null;
  emergency?: boolean;
}

/** The words say everything that the map does, since a build without a maps key shows no streets. */
export function PositionCard({ position, emergency }: Props) {
  const now = useNow();
  const { line, fieldOutline, bad, info } = usePalette();
  if (!position) {
    return (
      <Group>
        <Row
          icon="map-pin"
          solid="slate"
          title="No position"
          detail="The watch has not reported where it is."
        />
      </Group>
    );
  }

  const age = ageOf(position.recordedAt, now);
  const fresh = age <= POSITION_FRESH_MS;
  return (
    <Card>
      <PositionMap position={position} colour={fresh ? (emergency ? bad : info) : fieldOutline} />
      <View accessible style={styles.text}>
        {!fresh && (
          <Words variant="smallLabel" ink="waiting">
            Last known position
          </Words>
        )}
        <Words variant="label" selectable>
          {describePlace(position)}
        </Words>
        <Words variant="small" ink="secondary">
          {dotted(describeFix(position), `updated ${describeAge(age)}`)}
        </Words>
        {!!position.address && (
          <Words variant="small" ink="secondary" selectable>
            {describeCoordinates(position)}
          </Words>
        )}
      </View>
      <View style={[styles.action, { borderColor: line }]}>
        <Button
          kind="quiet"
          icon="navigation"
          label="Open in maps"
          onPress={() => openInMaps(position)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: 2 },
  action: { borderTopWidth: 1 },
});
