import {
  DAY,
  describeCoordinates,
  HISTORY_DAYS,
  POSITION_FRESH_MS,
  type Position,
} from '@family-sos/contract';
import type { ReactNode } from 'react';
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
  /** It belongs to an alert that is over, and not to the present. */
  past?: boolean;
  /** A line about what is being done to get a newer one. */
  note?: ReactNode;
}

/**
 * The words say everything that the map does, since a build without a maps key shows no streets.
 * They come first, so that the map is never in sight without its age.
 */
export function PositionCard({ position, emergency, past, note }: Props) {
  const now = useNow();
  const { line, fieldOutline, bad, info } = usePalette();
  const age = position ? ageOf(position.recordedAt, now) : Infinity;
  if (!position || age >= HISTORY_DAYS * DAY) {
    return (
      <>
        <Group>
          <Row
            icon="map-pin"
            solid="slate"
            title="No position"
            detail={
              past
                ? `None is kept for this alert. Positions are deleted after ${HISTORY_DAYS} days.`
                : `None from the last ${HISTORY_DAYS} days. Older positions are deleted.`
            }
          />
        </Group>
        {note}
      </>
    );
  }

  const fresh = age <= POSITION_FRESH_MS;
  const updated = `updated ${describeAge(age)}`;
  const colour = fresh ? (emergency ? bad : info) : fieldOutline;
  return (
    <Card>
      <View accessible style={styles.text}>
        {!fresh && (
          <View style={styles.age}>
            <Words variant="smallLabel" ink="waiting">
              Last known position
            </Words>
            <Words variant="small" ink="waiting">
              {updated}
            </Words>
          </View>
        )}
        {note}
        <Words variant="small" ink="secondary">
          {dotted(describeFix(position), fresh && updated)}
        </Words>
        <Words variant="label" selectable>
          {describePlace(position)}
        </Words>
        {!!position.address && (
          <Words variant="small" ink="secondary" selectable>
            {describeCoordinates(position)}
          </Words>
        )}
      </View>
      <PositionMap position={position} colour={colour} lastKnown={!fresh} />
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
  age: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  action: { borderTopWidth: 1 },
});
