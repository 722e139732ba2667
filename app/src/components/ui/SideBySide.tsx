import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { useCramped } from '../../styles/type';

/** Equal columns, which stack when the text is large. */
export function SideBySide({ children }: { children: ReactNode }) {
  const cramped = useCramped();
  return (
    <View style={[styles.all, !cramped && styles.across]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={!cramped && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  all: { gap: SPACE.m },
  across: { flexDirection: 'row' },
  column: { flex: 1 },
});
