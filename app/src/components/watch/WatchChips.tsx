import type { Watch } from '@family-sos/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../hooks/useOffline';
import { SPACE } from '../../styles/tokens';
import { fallChip } from '../fall/wording';
import { Chip, type ChipProps } from '../ui/Chip';

function connectionChip({ online, planStatus }: Watch, cached: boolean): ChipProps {
  if (!online) return { icon: 'wifi-off', tone: 'waiting', text: 'Offline' };
  return {
    icon: 'wifi',
    // Green would say that all is well.
    tone: cached || planStatus === 'lapsed' ? 'neutral' : 'good',
    text: cached ? 'Was online' : 'Online',
  };
}

function batteryChip({ batteryPct, lowBatteryPct }: Watch): ChipProps {
  if (batteryPct === null) return { icon: 'battery', tone: 'neutral', text: 'Battery unknown' };
  const low = batteryPct <= lowBatteryPct;
  const text = low ? `${batteryPct}%, low` : `${batteryPct}%`;
  return { icon: 'battery', tone: low ? 'waiting' : 'neutral', text, label: `Battery ${text}` };
}

interface Props {
  watch: Watch;
  alwaysFalls?: boolean;
  /** More chips. */
  children?: ReactNode;
}

/** A watch's state at a glance. The fall level is left out when it is on and confirmed, unless asked for. */
export function WatchChips({ watch, alwaysFalls, children }: Props) {
  const cached = useOffline();
  const falls = fallChip(watch);
  return (
    <View style={styles.chips}>
      <Chip {...connectionChip(watch, cached)} />
      <Chip {...batteryChip(watch)} />
      {(alwaysFalls || falls.tone === 'waiting') && <Chip {...falls} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, rowGap: SPACE.s },
});
