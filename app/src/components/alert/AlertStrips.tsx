import {
  alertName,
  describeResponse,
  isEmergency,
  leadingType,
  type Alert,
} from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { openAlert } from '../../navigation/open-alert';
import { useMe } from '../../services/queries/account';
import { dotted } from '../../utils/words';
import { Strip } from '../ui/Strip';
import { ALERT_KINDS, solidOf } from './wording';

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

export function AlertStrip({ alert, wearerName }: { alert: Alert; wearerName?: string }) {
  const navigation = useNavigation();
  const response = describeResponse(alert, useMe().data?.id);
  return (
    <Strip
      icon={ALERT_KINDS[leadingType(alert)].icon}
      solid={isEmergency(alert.type) ? solidOf(alert) : undefined}
      text={dotted(wearerName, alertName(alert), response)}
      onPress={() => openAlert(navigation, { watchId: alert.watchId, alertId: alert.id })}
    />
  );
}

const styles = StyleSheet.create({ strips: { gap: 1 } });
