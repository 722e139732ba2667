import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { Words } from './Words';

interface Props {
  title: string;
  body: string;
  /** Goes above the title, and centres the whole. */
  picture?: ReactNode;
}

/** The heading and explanation that open a form or an empty screen. */
export function Intro({ title, body, picture }: Props) {
  const centred = !!picture;
  return (
    <View style={styles.intro}>
      {picture && <View style={styles.picture}>{picture}</View>}
      <Words
        role="heading"
        variant={centred ? 'display' : 'headline'}
        ink={centred ? 'brand' : 'text'}
        centred={centred}
      >
        {title}
      </Words>
      <Words ink="secondary" centred={centred}>
        {body}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACE.s, marginBottom: SPACE.xs },
  picture: { alignItems: 'center', marginTop: SPACE.xl, marginBottom: SPACE.m },
});
