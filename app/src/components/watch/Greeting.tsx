import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useMe } from '../../services/queries/account';
import { SPACE } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { greeting } from '../../utils/time';
import { Avatar } from '../ui/Avatar';
import { RoundButton } from '../ui/Button';
import { Words } from '../ui/Words';

export function Greeting() {
  const name = useMe().data?.displayName ?? '';
  const now = useNow();
  const cramped = useCramped();
  const navigation = useNavigation();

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
      <RoundButton label="Account" icon="user" onPress={() => navigation.navigate('Account')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.xs },
  text: { flex: 1 },
});
