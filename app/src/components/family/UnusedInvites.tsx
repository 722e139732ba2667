import type { UnusedInvite } from '@family-sos/contract';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { useSendState } from '../../hooks/useSendState';
import { useCancelInvite, useUnusedInvites } from '../../services/queries/family';
import { toast } from '../../services/toast';
import { describeDate, describeMoment } from '../../utils/time';
import { Group } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Question } from '../ui/Question';
import { Row } from '../ui/Row';

/** The codes that would still let someone in. Only an owner may see them. */
export function UnusedInvites({ watchId }: { watchId: string }) {
  const now = useNow();
  const [asked, setAsked] = useState<UnusedInvite>();
  return (
    <>
      <Loaded query={useUnusedInvites(watchId)} what="the invites">
        {invites =>
          invites.length > 0 && (
            <Group heading="Unused invites" footnote="Tap an invite to cancel it.">
              {invites.map(invite => (
                <Row
                  key={invite.id}
                  icon="mail"
                  solid="slate"
                  title={`Invite from ${invite.creatorName}`}
                  detail={`Made ${describeDate(invite.createdAt)}\nExpires ${describeMoment(invite.expiresAt, now)}`}
                  onPress={() => setAsked(invite)}
                />
              ))}
            </Group>
          )
        }
      </Loaded>
      {asked && <CancelQuestion invite={asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}

function CancelQuestion({ invite, onClose }: { invite: UnusedInvite; onClose(): void }) {
  const cancel = useCancelInvite(invite.watchId);
  function onSuccess() {
    toast('The invite is cancelled.');
    onClose();
  }
  return (
    <Question
      {...useSendState(cancel)}
      title="Cancel this invite?"
      body={`${invite.creatorName} made it on ${describeDate(invite.createdAt)}. Its code will stop working.`}
      confirm="Cancel invite"
      cancel="Keep it"
      onConfirm={() => cancel.mutate(invite.id, { onSuccess })}
      onCancel={onClose}
    />
  );
}
