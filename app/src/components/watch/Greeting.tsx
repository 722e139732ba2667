import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePushGateway } from '../../contexts/live';
import { useSession } from '../../contexts/session';
import { useNow } from '../../hooks/useNow';
import { useMe } from '../../services/queries/account';
import { SPACE } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { greeting } from '../../utils/time';
import { Avatar } from '../ui/Avatar';
import { RoundButton } from '../ui/Button';
import { Question } from '../ui/Question';
import { Words } from '../ui/Words';

export function Greeting() {
  const name = useMe().data?.displayName ?? '';
  const now = useNow();
  const cramped = useCramped();
  const { end } = useSession();
  const gateway = usePushGateway();
  const [asking, setAsking] = useState(false);
  const signOut = useMutation({ mutationFn: () => gateway.unregister().then(end, end) });

  return (
    <View style={styles.header}>
      {!cramped && <Avatar name={name} solid="blue" />}
      <View accessible role="heading" style={styles.text}>
        <Words variant="small" ink="secondary">
          {greeting(now)}
        </Words>
        <Words variant="title" ink="brand" numberOfLines={1}>
          {name}
        </Words>
      </View>
      <RoundButton label="Sign out" icon="log-out" onPress={() => setAsking(true)} />
      {asking && (
        <Question
          title="Sign out?"
          body="This phone will stop getting SOS and fall alerts."
          confirm="Sign out and stop alerts"
          busy={signOut.isPending}
          onConfirm={signOut.mutate}
          onCancel={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.xs },
  text: { flex: 1 },
});
