import type { Watch } from '@family-sos/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { fallChip } from '../fall/wording';
import { Chip, type ChipProps } from '../ui/Chip';
import { useConnection } from './useConnection';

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
  const { chip } = useConnection(watch);
  const falls = fallChip(watch);
  return (
    <View style={styles.chips}>
      <Chip {...chip} />
      <Chip {...batteryChip(watch)} />
      {(alwaysFalls || falls.tone === 'waiting') && <Chip {...falls} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, rowGap: SPACE.s },
});
