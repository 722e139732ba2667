import type { ContactTest, OwnPhoneTest, PhoneTest } from '@family-sos/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { sendCommand } from '../send-command';
import { showAnswer, showInWatch } from './cache';
import { keys } from './keys';
import { useWatchPart } from './watches';

/** Under a watch's key, since the server announces a test's end as a change to the first watch. */
const ownTestKey = (firstWatchId: string) => keys.watch(firstWatchId, 'own-phone-test');

const ifRunning = <Test extends PhoneTest>(test: Test | null | undefined) =>
  test?.status === 'running' ? test : undefined;

export function useOwnPhoneTest(firstWatchId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  const queryKey = ownTestKey(firstWatchId);
  const read = () => server.request('GET me/test-alert');
  const test = useQuery({ queryKey, queryFn: read }).data?.test;
  const start = useMutation({
    mutationFn: () =>
      sendCommand({
        send: () => server.request('POST me/test-alert'),
        findResult: async () => ifRunning((await read()).test),
      }),
    onSuccess: started => showAnswer<OwnPhoneTest>(cache, queryKey, () => ({ test: started })),
  });
  return { test, start };
}

export function useContactTests(watchId: string) {
  return useWatchPart(watchId, 'contact-tests');
}

export function useTestContact(watchId: string, contactId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  const isOwn = (test: ContactTest) => test.contactId === contactId;
  return useMutation({
    mutationFn: () =>
      sendCommand({
        send: () =>
          server.request('POST watches/:watchId/contacts/:contactId/test', { watchId, contactId }),
        async findResult() {
          const tests = await server.request('GET watches/:watchId/contact-tests', { watchId });
          return ifRunning(tests.find(isOwn));
        },
      }),
    onSuccess: started =>
      showInWatch<ContactTest[]>(cache, watchId, ['contact-tests'], (tests = []) => [
        ...tests.filter(test => !isOwn(test)),
        started,
      ]),
  });
}
