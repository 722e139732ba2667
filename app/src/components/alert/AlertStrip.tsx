import type { Alert } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useMe } from '../../services/queries/account';
import { SIZE, SOLID, SPACE } from '../../styles/tokens';
import { dotted } from '../../utils/words';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';
import { ALERT_KINDS, describeResponse, solidOf } from './wording';

/** An unresolved alert in one line, which opens it. */
export function AlertStrip({ alert }: { alert: Alert }) {
  const navigation = useNavigation();
  const { name, icon } = ALERT_KINDS[alert.type];
  const response = describeResponse(alert, useMe().data?.id);
  return (
    <Tappable
      onPress={() =>
        navigation.navigate('AlertDetail', { watchId: alert.watchId, alertId: alert.id })
      }
      style={[styles.strip, { backgroundColor: SOLID[solidOf(alert)] }]}
    >
      <Icon name={icon} ink="onSolid" size={18} />
      <Words variant="label" ink="onSolid" style={styles.text}>
        {dotted(name, response)}
      </Words>
      <Icon name="chevron-right" ink="onSolid" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  text: { flex: 1 },
});
