import type { ProfileChange, SignInRequest } from '@family-sos/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { forgetAwaitedCode, rememberAwaitedCode } from '../awaited-code';
import { sendCommand } from '../send-command';
import { failedWith } from '../server';
import { toast } from '../toast';
import { showAnswer } from './cache';
import { keys } from './keys';

export function useSendSignInCode() {
  const { server } = useSession();
  return useMutation({
    mutationFn: (email: string) => server.request('POST sign-in/codes', { body: { email } }),
    onSuccess: (_, email) => rememberAwaitedCode(email.trim()),
  });
}

export function useSignIn() {
  const { server, begin } = useSession();
  return useMutation({
    mutationFn: (proof: SignInRequest) => server.request('POST sign-in/sessions', { body: proof }),
    async onSuccess(signedIn) {
      await forgetAwaitedCode();
      await begin(signedIn);
    },
  });
}

export function useMe() {
  const { server } = useSession();
  return useQuery({ queryKey: keys.me, queryFn: () => server.request('GET me') });
}

export function useChangeProfile() {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (change: ProfileChange) => server.request('PATCH me', { body: change }),
    onSuccess: user => showAnswer(cache, keys.me, () => user),
  });
}

export function useSignOutOthers() {
  const { server } = useSession();
  return useMutation({ mutationFn: () => server.request('DELETE sign-in/sessions/others') });
}

export function useDeleteAccount() {
  const { server } = useSession();
  return useMutation({
    mutationFn: () =>
      server.endSession(async () => {
        await sendCommand<unknown>({
          send: () => server.request('DELETE me'),
          findResult: () =>
            server.request('GET me').then(
              () => undefined,
              (error: unknown) => failedWith(error, 'signed_out') || undefined,
            ),
        });
      }),
    onSuccess: () => toast('Your account is deleted.'),
  });
}
