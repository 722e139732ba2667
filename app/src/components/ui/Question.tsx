import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE, usePalette } from '../../styles/tokens';
import { Button } from './Button';
import { Problem } from './Problem';
import { UrgentNews } from './urgent-news';
import { Words } from './Words';

interface Props {
  title: string;
  body: string;
  /** Without it, the sheet only explains, or offers its children as the choices. */
  confirm?: string;
  cancel?: string;
  /** Its request is under way. That cannot be called back, so the sheet cannot be cancelled. */
  busy?: boolean;
  /** The confirming button cannot be used now. */
  disabled?: boolean;
  /** Why confirming did not work. */
  problem?: string | null;
  onConfirm?(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** A sheet that asks before something that matters. It shows while its screen is in front. */
export function Question({ title, body, cancel = 'Cancel', onCancel, children, ...yes }: Props) {
  const { ground, line, scrim } = usePalette();
  const insets = useSafeAreaInsets();
  const news = use(UrgentNews);
  // A modal lies over every screen, so it would cover an alert that opens on top of this one.
  if (!useIsFocused()) return null;
  const dismiss = () => {
    if (!yes.busy) onCancel();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={dismiss}
      aria-label={title}
    >
      <View style={[styles.scrim, { backgroundColor: scrim, paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={dismiss} />
        <View style={[styles.sheet, { backgroundColor: ground, borderColor: line }]}>
          {news}
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.l }]}
          >
            <Words role="heading" variant="headline">
              {title}
            </Words>
            <Words ink="secondary">{body}</Words>
            {children}
            <View style={styles.buttons}>
              <Problem message={yes.problem} />
              {yes.confirm && yes.onConfirm && (
                <Button
                  label={yes.confirm}
                  busy={yes.busy}
                  disabled={yes.disabled}
                  onPress={yes.onConfirm}
                />
              )}
              <Button kind="outline" label={cancel} disabled={yes.busy} onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  outside: { flexGrow: 1, minHeight: SIZE.target },
  scroller: { flexGrow: 0 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    width: '100%',
    maxWidth: SIZE.page,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
  },
  content: { padding: SPACE.gutter, paddingTop: SPACE.xl, gap: SPACE.m },
  buttons: { marginTop: SPACE.s, gap: SPACE.m },
});
