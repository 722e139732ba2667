import type { Member, Watch } from '@family-sos/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MemberSheet } from '../../components/family/MemberSheet';
import { UnusedInvites } from '../../components/family/UnusedInvites';
import { leaving, reachOf, ROLE_NAMES, type Step } from '../../components/family/wording';
import { YourPhoneRow } from '../../components/reach/YourPhoneRow';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { LapsedPlanBanner } from '../../components/watch/LapsedPlanBanner';
import { WithWatchPart } from '../../components/watch/WithWatch';
import type { ScreenProps } from '../../navigation/routes';
import { useMe } from '../../services/queries/account';
import { useMembers } from '../../services/queries/family';
import { describeDate } from '../../utils/time';

export function FamilyScreen({ route }: ScreenProps<'Family'>) {
  const { watchId } = route.params;
  const query = useMembers(watchId);
  return (
    <Screen title="Family">
      <WithWatchPart watchId={watchId} query={query} what="the family">
        {(members, watch) => <Family watch={watch} members={members} />}
      </WithWatchPart>
    </Screen>
  );
}

function Family({ watch, members }: { watch: Watch; members: Member[] }) {
  const navigation = useNavigation();
  const myId = useMe().data?.id;
  const me = members.find(({ userId }) => userId === myId);
  const isOwner = me?.role === 'owner';
  const [asked, setAsked] = useState<{ userId: string; step?: Step }>();
  const askedAbout = members.find(({ userId }) => userId === asked?.userId);

  return (
    <>
      <LapsedPlanBanner brief watch={watch} />
      <Group
        heading={`${watch.wearerName}'s family`}
        footnote={
          isOwner
            ? 'Tap someone to change their role or remove them.'
            : 'Only an owner can invite or remove people.'
        }
      >
        {members.map(member => (
          <Row
            key={member.userId}
            {...reachOf(member)}
            detail={`${reachOf(member).detail}\nJoined ${describeDate(member.joinedAt)}`}
            title={member === me ? `${member.displayName} (you)` : member.displayName}
            badge={
              member.role === 'owner' ? (
                <Chip icon="key" tone="info" text={ROLE_NAMES.owner} />
              ) : (
                <Chip icon="user" tone="neutral" text={ROLE_NAMES.member} />
              )
            }
            onPress={isOwner ? () => setAsked({ userId: member.userId }) : undefined}
          />
        ))}
      </Group>
      {isOwner && <UnusedInvites watchId={watch.id} />}
      {isOwner && (
        <Button
          icon="user-plus"
          label="Invite a relative"
          onPress={() => navigation.navigate('InviteRelative', { watchId: watch.id })}
        />
      )}
      <YourPhoneRow />
      {me && (
        <Button
          kind="outline"
          icon="log-out"
          label="Leave family"
          onPress={() => setAsked({ userId: me.userId, step: leaving(watch.wearerName) })}
        />
      )}
      {me && askedAbout && (
        <MemberSheet
          watch={watch}
          members={members}
          me={me}
          member={askedAbout}
          step={asked?.step}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
