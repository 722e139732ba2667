import type { EmergencyContact, PhoneTest } from '@family-sos/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { useSendState } from '../../hooks/useSendState';
import { useChannels } from '../../services/queries/channels';
import { useContactTests, useTestContact } from '../../services/queries/phone-tests';
import { OPACITY, RADIUS, SIZE, SPACE, usePalette } from '../../styles/tokens';
import { Question } from '../ui/Question';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';
import { describeTest } from './wording';

/** Under a contact's row: when their phone last passed a test, and the button that tests it. */
export function ContactTestLine({ contact }: { contact: EmergencyContact }) {
  const { outline } = usePalette();
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  const tests = useContactTests(contact.watchId).data;
  const test = tests?.find(({ contactId }) => contactId === contact.id) ?? null;
  const isRunning = test?.status === 'running';
  const disabled = offline || isRunning;
  // Its answer was lost, or someone else began it. Starting again would cut its call short.
  if (asking && isRunning) setAsking(false);

  return (
    <View style={styles.line}>
      <View style={styles.result}>{tests && <Result test={test} />}</View>
      <Tappable
        aria-label={`Test ${contact.name}`}
        disabled={disabled}
        onPress={() => setAsking(true)}
        style={[styles.button, { borderColor: outline }, disabled && styles.disabled]}
      >
        <Words variant="smallLabel" ink="brand">
          Test
        </Words>
      </Tappable>
      {asking && <TestQuestion contact={contact} onClose={() => setAsking(false)} />}
    </View>
  );
}

function Result({ test }: { test: PhoneTest | null }) {
  const { text, tone } = describeTest(test, useNow());
  return (
    <Words variant="small" ink={tone}>
      {text}
    </Words>
  );
}

function TestQuestion({ contact, onClose }: { contact: EmergencyContact; onClose(): void }) {
  const { sms = true, voice = true } = useChannels().data ?? {};
  const start = useTestContact(contact.watchId, contact.id);
  const steps = [sms && 'a text', voice && 'a call that asks them to press 1'].filter(Boolean);
  return (
    <Question
      title={`Test ${contact.name}'s phone?`}
      body={
        steps.length > 0
          ? `They get ${steps.join(', then ')}, right away. They are told that it is only a test, and who added them as an emergency contact.`
          : 'This server can neither text nor call, so the test will fail.'
      }
      confirm="Start the test"
      {...useSendState(start)}
      onConfirm={() => start.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.m,
  },
  result: { flex: 1 },
  button: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.l,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: OPACITY.disabled },
});
