import type { Push } from '@family-sos/contract';
import { useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { previewShade } from '../../services/preview-shade';
import { SPACE, usePalette } from '../../styles/tokens';
import { RoundButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconSquare } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';

/** Shows one push at a time, and an emergency before any other. */
export function NotificationShade() {
  const pushes = useSyncExternalStore(previewShade.pushes.subscribe, previewShade.pushes.get);
  const shown = pushes.find(push => push.priority === 'high') ?? pushes[0];
  return createPortal(
    <View role="log" aria-label="Notifications" style={styles.shade}>
      {shown && <Notification key={shown.id} push={shown} />}
    </View>,
    document.body,
  );
}

function Notification({ push }: { push: Push }) {
  const { raisedShadow } = usePalette();
  const urgent = push.priority === 'high';
  const dismiss = () => previewShade.remove(shown => shown === push);
  return (
    <Card style={[styles.notification, { boxShadow: raisedShadow }]}>
      <Tappable
        style={styles.open}
        onPress={() => {
          dismiss();
          previewShade.tapped.set(push);
        }}
      >
        <IconSquare name={urgent ? 'alert-triangle' : 'bell'} solid={urgent ? 'red' : 'navy'} />
        <View style={styles.text}>
          <Words variant="label" numberOfLines={2}>
            {push.title}
          </Words>
          <Words variant="small" ink="secondary" numberOfLines={2}>
            {push.body}
          </Words>
        </View>
      </Tappable>
      <RoundButton label="Dismiss" icon="x" onPress={dismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Above an open sheet too, as a phone's own shade is.
  shade: { position: 'absolute', zIndex: 10_000, top: SPACE.s, left: SPACE.s, right: SPACE.s },
  notification: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.s },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.m },
  text: { flex: 1 },
});
