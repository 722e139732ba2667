import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SOLID, SPACE, usePalette, type Tone } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

export interface NoticeProps {
  /** `alarm` is solid red. */
  tone: Tone | 'alarm';
  icon: IconName;
  title: string;
  body?: string;
  /** One short button, beside the text where there is room. */
  action?: ReactNode;
  /** Buttons that act on it. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, body, action, children }: NoticeProps) {
  const palette = usePalette();
  const cramped = useCramped();
  const ink = tone === 'alarm' ? 'onSolid' : tone;
  const backgroundColor = tone === 'alarm' ? SOLID.red : palette[`${tone}Soft`];
  const beside = !!action && !cramped;
  return (
    <View style={[styles.notice, { backgroundColor }, beside && styles.row]}>
      <View accessible style={[styles.text, beside && styles.fill]}>
        <View style={styles.titleLine}>
          {!cramped && <Icon name={icon} ink={ink} size={18} />}
          <Words variant="label" ink={ink}>
            {title}
          </Words>
        </View>
        {!!body && (
          <Words variant="small" ink={ink}>
            {body}
          </Words>
        )}
      </View>
      {action}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, padding: SPACE.l, gap: SPACE.m },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.s },
  fill: { flex: 1 },
  text: { gap: SPACE.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
