import { INVITE_DAYS, type Invite, type Watch } from '@family-sos/contract';
import { StyleSheet } from 'react-native';
import { SendButton } from '../../components/forms/SendButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Intro } from '../../components/ui/Intro';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Words } from '../../components/ui/Words';
import { WithWatch } from '../../components/watch/WithWatch';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { shareText } from '../../services/other-apps';
import { useCreateInvite, useUnusedInvites } from '../../services/queries/family';
import { describeMoment } from '../../utils/time';

export function InviteRelativeScreen({ route }: ScreenProps<'InviteRelative'>) {
  return (
    <Screen title="Invite a relative">
      <WithWatch watchId={route.params.watchId}>
        {watch =>
          watch.role === 'owner' ? (
            <Inviting watch={watch} />
          ) : (
            <Notice
              tone="waiting"
              icon="key"
              title="You are no longer an owner"
              body="Your unused invite codes have stopped working. Only an owner can invite people."
            />
          )
        }
      </WithWatch>
    </Screen>
  );
}

function Inviting({ watch: { id: watchId, wearerName } }: { watch: Watch }) {
  const create = useCreateInvite(watchId);
  const unused = useUnusedInvites(watchId).data;
  const invite = create.data;
  const stillWorks = unused?.some(({ id }) => id === invite?.id);
  return (
    <>
      <Intro
        title="More people, faster help"
        body={`Whoever uses the code gets every alert and can see where ${wearerName} is. A code works once, for ${INVITE_DAYS} days.`}
      />
      {invite && stillWorks && <InviteCode invite={invite} wearerName={wearerName} />}
      {invite && !stillWorks && (
        <Notice
          tone="neutral"
          icon="info"
          title="That code no longer works"
          body="It has been used or cancelled, or it has expired."
        />
      )}
      <SendButton
        kind={stillWorks ? 'outline' : 'main'}
        label={invite ? 'Create another code' : 'Create invite code'}
        busy={create.isPending}
        problem={create.error?.message}
        onPress={create.mutate}
      />
    </>
  );
}

function InviteCode({ invite, wearerName }: { invite: Invite; wearerName: string }) {
  const now = useNow();
  const message = `Get ${wearerName}'s SOS alerts: open Family SOS, tap "Enter invite code" and type ${invite.code}`;
  return (
    <Card padded>
      <Words
        variant="display"
        ink="brand"
        centred
        selectable
        aria-label={`Invite code ${[...invite.code].join(' ')}`}
        style={styles.code}
      >
        {invite.code}
      </Words>
      <Words variant="small" ink="secondary" centred>
        Works until {describeMoment(invite.expiresAt, now)}
      </Words>
      <Button icon="share" label="Share code" onPress={() => shareText(message)} />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
