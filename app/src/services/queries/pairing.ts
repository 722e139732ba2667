import { readImei, type Label, type PairingRequest, type Watch } from '@family-sos/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useSession } from '../../contexts/session';
import { sendCommand } from '../send-command';
import { outcomeIsUnknown, type Server } from '../server';
import { showAdded } from './watches';

/** Refuses a label that is wrong, lapsed or taken. It changes nothing, so it is never in doubt. */
export function useCheckLabel() {
  const { server } = useSession();
  return (label: Label) =>
    server.request('POST watches/label-check', { body: label }).catch((error: unknown) => {
      if (!outcomeIsUnknown(error)) throw error;
      throw new Error('The label could not be checked. Check your connection, and try again.');
    });
}

async function findOwned(server: Server, typedImei: string): Promise<Watch | undefined> {
  const imei = readImei(typedImei);
  const watches = await server.request('GET watches');
  return watches.find(
    watch => 'value' in imei && watch.imei === imei.value && watch.role === 'owner',
  );
}

export function usePairWatch() {
  const { server } = useSession();
  const cache = useQueryClient();
  /** The first request that got no answer. */
  const unanswered = useRef<PairingRequest>(undefined);

  /** The watch that an earlier try paired, with any details that were corrected since. */
  async function findPaired(request: PairingRequest): Promise<Watch | undefined> {
    const watch = await findOwned(server, request.imei);
    const first = unanswered.current ?? request;
    if (!watch || JSON.stringify(first) === JSON.stringify(request)) return watch;
    const { wearerName, phoneNumber, timeZone } = request;
    const wearer = { wearerName, phoneNumber, timeZone };
    return server.request('PATCH watches/:watchId', { watchId: watch.id, body: wearer });
  }

  return useMutation({
    mutationFn: (request: PairingRequest) =>
      sendCommand({
        send: () => server.request('POST watches', { body: request }),
        refusalsOfRepeat: ['already_paired'],
        findResult: () => findPaired(request),
      }),
    onSuccess: watch => showAdded(cache, watch),
    onError(error, request) {
      if (outcomeIsUnknown(error)) unanswered.current ??= request;
    },
  });
}
