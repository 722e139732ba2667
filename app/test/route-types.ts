// Never run. The app's type check fails if one of these mistakes starts to compile.
import type { Watch } from '@family-sos/contract';
import { useWatchPart } from '../src/services/queries/watches';
import type { Server } from '../src/services/server';

export async function mistakes(server: Server, watchId: string): Promise<Watch> {
  // @ts-expect-error: no route has this path.
  await server.request('GET watches/:watchId/fall-level', { watchId });
  // @ts-expect-error: this path does not take this method.
  await server.request('PUT watches/:watchId', { watchId });
  // @ts-expect-error: the path's id is missing.
  await server.request('POST alerts/:alertId/claim', { watchId });
  // @ts-expect-error: the body is missing.
  await server.request('PUT watches/:watchId/fall-sensitivity', { watchId });
  // @ts-expect-error: there is no such level.
  await server.request('PUT watches/:watchId/fall-sensitivity', { watchId, body: { level: 'x' } });
  // @ts-expect-error: the body has no such field.
  await server.request('PATCH me', { body: { displayName: 'Anna', number: '' } });
  // @ts-expect-error: this route takes no body.
  await server.request('POST watches/:watchId/find', { watchId, body: {} });
  // @ts-expect-error: the query lacks its day.
  await server.request('GET watches/:watchId/positions', { watchId, query: {} });
  // @ts-expect-error: the answer is a list.
  return server.request('GET watches');
}

export function useMistakes(watchId: string): Watch | undefined {
  // @ts-expect-error: a watch has no such part.
  useWatchPart(watchId, 'relatives');
  // @ts-expect-error: the answer is a list of members.
  return useWatchPart(watchId, 'members').data;
}
