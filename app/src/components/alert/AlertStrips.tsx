import { isEmergency, type Alert } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../services/queries/account';
import { SIZE, SOLID, SPACE, usePalette } from '../../styles/tokens';
import { dotted } from '../../utils/words';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';
import { ALERT_KINDS, describeResponse, solidOf } from './wording';

/** Unresolved alerts, each in one line that opens it. */
export function AlertStrips({ alerts }: { alerts: Alert[] }) {
  return (
    <View style={styles.strips}>
      {alerts.map(alert => (
        <AlertStrip key={alert.id} alert={alert} />
      ))}
    </View>
  );
}

function AlertStrip({ alert }: { alert: Alert }) {
  const navigation = useNavigation();
  const { name, icon } = ALERT_KINDS[alert.type];
  const response = describeResponse(alert, useMe().data?.id);
  const { waitingSoft } = usePalette();
  const solid = isEmergency(alert.type);
  const ink = solid ? 'onSolid' : 'waiting';
  return (
    <Tappable
      onPress={() =>
        navigation.navigate('AlertDetail', { watchId: alert.watchId, alertId: alert.id })
      }
      style={[styles.strip, { backgroundColor: solid ? SOLID[solidOf(alert)] : waitingSoft }]}
    >
      <Icon name={icon} ink={ink} size={18} />
      <Words variant="label" ink={ink} style={styles.text}>
        {dotted(name, response)}
      </Words>
      <Icon name="chevron-right" ink={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strips: { gap: 1 },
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
