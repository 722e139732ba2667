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
  /** Buttons that act on it. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, body, children }: NoticeProps) {
  const palette = usePalette();
  const cramped = useCramped();
  const ink = tone === 'alarm' ? 'onSolid' : tone;
  const backgroundColor = tone === 'alarm' ? SOLID.red : palette[`${tone}Soft`];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View accessible style={styles.text}>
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, padding: SPACE.l, gap: SPACE.m },
  text: { gap: SPACE.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
