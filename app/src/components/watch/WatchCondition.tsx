import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { LastSeen } from './LastSeen';
import { useConnection } from './useConnection';
import { WatchChips } from './WatchChips';
import { WearerAvatar } from './WearerAvatar';

/** The wearer beside their watch's chips, on a screen that already gives the name. */
export function WatchCondition(props: ComponentProps<typeof WatchChips>) {
  const { watch } = props;
  const cramped = useCramped();
  const { state } = useConnection(watch);
  return (
    <View style={styles.line}>
      {!cramped && <WearerAvatar watch={watch} />}
      <View style={styles.state}>
        <WatchChips {...props} />
        {state !== 'online' && <LastSeen watch={watch} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  state: { flex: 1, gap: SPACE.s },
});
