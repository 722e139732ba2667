import type { Member, Watch } from '@family-sos/contract';
import { useNavigation, StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useSendState } from '../../hooks/useSendState';
import { useChangeMember } from '../../services/queries/family';
import { toast } from '../../services/toast';
import { describeDate } from '../../utils/time';
import { Group } from '../ui/Card';
import { Question } from '../ui/Question';
import { Row } from '../ui/Row';
import { reachOf, ROLE_NAMES, STEPPING_DOWN, stepsFor, type Step } from './wording';

interface Props {
  watch: Watch;
  members: Member[];
  me: Member;
  /** Whom it is about. */
  member: Member;
  /** Asks about this straight away, with no choice first. */
  step?: Step;
  onClose(): void;
}

/** Offers what can be done about one member, then asks before doing it. */
export function MemberSheet({ watch, members, me, member, step: given, onClose }: Props) {
  const navigation = useNavigation();
  const change = useChangeMember(watch.id, me.userId);
  const sendState = useSendState(change);
  const isMe = member === me;
  const [step, setStep] = useState(given ?? (isMe ? STEPPING_DOWN : undefined));

  async function take({ role, done }: Step) {
    await change.mutateAsync({ userId: member.userId, role });
    toast(done);
    onClose();
    if (isMe && !role && navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('WatchList'));
    }
  }

  const isOnlyOwner = members.every(other => (other.role === 'owner') === (other === me));
  if (isMe && isOnlyOwner) {
    return (
      <Question
        title="You are the only owner"
        body={
          members.length > 1
            ? 'Before you leave or step down, tap someone in the list and make them an owner.'
            : 'Nobody else would get the alerts. Invite someone and make them an owner first, or unpair the watch in Settings.'
        }
        cancel="Close"
        onCancel={onClose}
      />
    );
  }
  if (!step) {
    return (
      <Question
        title={member.displayName}
        body={`${ROLE_NAMES[member.role]}, joined ${describeDate(member.joinedAt)}. ${reachOf(member).detail}.`}
        onCancel={onClose}
      >
        {/* The footnote lifts the rows clear of the next button, so a double tap confirms nothing. */}
        <Group footnote="Owners can change the settings, and invite or remove people. Everyone in the family gets the same alerts.">
          {stepsFor(member, watch.wearerName).map(choice => (
            <Row
              key={choice.label}
              icon={choice.role ? 'key' : 'user-x'}
              solid={choice.role ? 'navy' : 'slate'}
              title={choice.label}
              onPress={() => setStep(choice)}
            />
          ))}
        </Group>
      </Question>
    );
  }
  return (
    <Question
      title={step.title}
      body={step.body}
      confirm={step.label}
      {...sendState}
      onConfirm={() => take(step).catch(() => {})}
      onCancel={onClose}
    />
  );
}
