import type { WatchEvent } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { SPACE, usePalette } from '../../styles/tokens';
import { describeMoment } from '../../utils/time';
import { ALERT_KINDS } from '../alert/wording';
import { BottomSheet } from '../ui/BottomSheet';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';

interface Props {
  watchId: string;
  query: UseQueryResult<WatchEvent[]>;
}

export function RecentEvents({ watchId, query }: Props) {
  const navigation = useNavigation();
  const now = useNow();
  const divider = { borderTopWidth: 1, borderTopColor: usePalette().line };
  const [newest, ...older] = (query.data ?? []).map(({ id, kind, text, at, alertId }, index) => (
    <View key={id} style={index > 0 && divider}>
      <Row
        icon={ALERT_KINDS[kind].icon}
        solid={ALERT_KINDS[kind].solid}
        title={text}
        detail={describeMoment(at, now)}
        onPress={
          alertId ? () => navigation.navigate('AlertDetail', { watchId, alertId }) : undefined
        }
      />
    </View>
  ));
  const none = (
    <Row icon="inbox" solid="slate" title="No events yet" detail="Alerts will be listed here." />
  );

  return (
    <BottomSheet title="Recent events" peek={query.data && (newest ?? none)}>
      <View style={!query.data && styles.padded}>
        <Loaded query={query} what="recent events">
          {() => older}
        </Loaded>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ padded: { padding: SPACE.l } });
