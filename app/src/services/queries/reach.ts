import type { CodeDelivery, PhoneVerificationRequest } from '@family-sos/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { sendCommand } from '../send-command';
import { useMe } from './account';
import { showAnswer } from './cache';
import { useChannels } from './channels';
import { useMembers } from './family';
import { keys } from './keys';

export type NumberStep = 'add' | 'verify';

/** What this person has yet to do about their number, if the server could make use of it. */
export function useNumberStep(): NumberStep | null {
  const me = useMe().data;
  const channels = useChannels().data;
  if (!me || !channels) return null;
  if (!me.phone) return channels.sms || channels.voice ? 'add' : null;
  return channels.voice && !me.phoneVerified ? 'verify' : null;
}

/** This person as their family sees them. How they are reached is the same in each family. */
export function useOwnMembership(watchId: string) {
  const myId = useMe().data?.id;
  return useMembers(watchId).data?.find(({ userId }) => userId === myId);
}

export function useSendPhoneCode() {
  const { server } = useSession();
  return useMutation({
    mutationFn: (by: CodeDelivery) => server.request('POST me/phone/codes', { body: { by } }),
  });
}

export function useVerifyPhone() {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (proof: PhoneVerificationRequest) =>
      sendCommand({
        send: () => server.request('POST me/phone/verification', { body: proof }),
        refusalsOfRepeat: ['wrong_code'],
        async findResult() {
          const me = await server.request('GET me');
          return me.phoneVerified ? me : undefined;
        },
      }),
    onSuccess: user => showAnswer(cache, keys.me, () => user),
  });
}
