import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { OPACITY, RADIUS, SIZE, SPACE, usePalette, type Solid } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { Icon, IconSquare, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface TextProps {
  title: string;
  detail?: string | null;
  /** A chip beside the title. */
  badge?: ReactNode;
}

function RowText({ title, detail, badge }: TextProps) {
  return (
    <View style={styles.text}>
      <View style={styles.titleLine}>
        <Words variant="label" style={styles.title}>
          {title}
        </Words>
        {badge}
      </View>
      {!!detail && (
        <Words variant="small" ink="secondary">
          {detail}
        </Words>
      )}
    </View>
  );
}

interface RowProps extends TextProps {
  icon: IconName;
  solid?: Solid;
  /** Read out in place of the row's text, where that does not say what a tap does. */
  label?: string;
  /** A control of its own follows the row, in place of the chevron. */
  openEnded?: boolean;
  onPress?(): void;
}

export function Row({ icon, solid, label, openEnded, onPress, ...text }: RowProps) {
  const cramped = useCramped();
  const content = (
    <>
      {!cramped && <IconSquare name={icon} solid={solid} />}
      <RowText {...text} />
    </>
  );
  return onPress ? (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.row, openEnded && styles.openEnded]}
    >
      {content}
      {!openEnded && <Icon name="chevron-right" ink="secondary" />}
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

interface ChoiceProps extends TextProps {
  chosen: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** One option of a Group whose role is `radiogroup`. */
export function ChoiceRow({ chosen, busy, disabled, onPress, ...text }: ChoiceProps) {
  const { brand, fieldOutline } = usePalette();
  const ring = chosen ? { borderColor: brand, borderWidth: 7 } : { borderColor: fieldOutline };
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {busy ? (
        <ActivityIndicator color={brand} style={styles.mark} />
      ) : (
        <View style={[styles.mark, styles.ring, ring, disabled && styles.disabled]} />
      )}
      <RowText {...text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
  },
  openEnded: { flex: 1, paddingRight: 0 },
  text: { flex: 1, gap: 2 },
  // A name may be one long word, or in a script that would turn the whole line around.
  title: { maxWidth: '100%', writingDirection: 'ltr' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  mark: { width: 24, height: 24 },
  ring: { borderRadius: RADIUS.round, borderWidth: 2 },
  disabled: { opacity: OPACITY.disabled },
});
