import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../styles/tokens';
import { Words } from './Words';

export function Card({ padded, style, ...view }: ViewProps & { padded?: boolean }) {
  const { card, shadow } = usePalette();
  return (
    <View
      {...view}
      style={[
        styles.card,
        { backgroundColor: card, boxShadow: shadow },
        padded && styles.padded,
        style,
      ]}
    />
  );
}

interface GroupProps {
  heading?: string;
  footnote?: string;
  role?: 'radiogroup';
  children: ReactNode;
}

/** Rows in one card, under a heading. */
export function Group({ heading, footnote, role, children }: GroupProps) {
  const divider = { borderTopWidth: 1, borderTopColor: usePalette().line };
  return (
    <View style={styles.group}>
      {heading && (
        <Words role="heading" variant="smallLabel" ink="secondary" style={styles.heading}>
          {heading}
        </Words>
      )}
      <Card role={role} aria-label={role && heading}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && divider}>{row}</View>
        ))}
      </Card>
      {footnote && (
        <Words variant="small" ink="secondary">
          {footnote}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.gutter, gap: SPACE.m },
  group: { gap: SPACE.s },
  heading: { textTransform: 'uppercase', letterSpacing: 0.4, marginTop: SPACE.xs },
});
