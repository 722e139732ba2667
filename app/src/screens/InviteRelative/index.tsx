import { INVITE_DAYS, type Invite } from '@family-sos/contract';
import { StyleSheet } from 'react-native';
import { SendButton } from '../../components/forms/SendButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Intro } from '../../components/ui/Intro';
import { Screen } from '../../components/ui/Screen';
import { Words } from '../../components/ui/Words';
import { WithWatch } from '../../components/watch/WithWatch';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { shareText } from '../../services/other-apps';
import { useCreateInvite } from '../../services/queries/family';
import { describeMoment } from '../../utils/time';

export function InviteRelativeScreen({ route }: ScreenProps<'InviteRelative'>) {
  const { watchId } = route.params;
  const create = useCreateInvite(watchId);
  return (
    <Screen title="Invite a relative">
      <WithWatch watchId={watchId}>
        {({ wearerName }) => (
          <>
            <Intro
              title="More people, faster help"
              body={`Whoever uses the code gets every alert and can see where ${wearerName} is. A code works once, for ${INVITE_DAYS} days.`}
            />
            {create.data && <InviteCode invite={create.data} wearerName={wearerName} />}
            <SendButton
              kind={create.data ? 'outline' : 'main'}
              label={create.data ? 'Create another code' : 'Create invite code'}
              busy={create.isPending}
              problem={create.error?.message}
              onPress={create.mutate}
            />
          </>
        )}
      </WithWatch>
    </Screen>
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
