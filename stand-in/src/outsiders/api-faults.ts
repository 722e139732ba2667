import { Router, type Request, type RequestHandler, type Response } from 'express';
import { Refusal } from '@family-sos/backend';
import { SERVER_TIME_HEADER, type Alert, type Member, type User } from '@family-sos/contract';
import { apiCaller } from '../api-caller.js';
import type { StandInParts } from '../parts.js';
import type { FaultTarget } from './faults.js';

/** Lets another member claim the alert first. With nobody else in the family, the fault waits. */
async function claimAsRival(
  standIn: StandInParts,
  request: Request<{ id: string }>,
): Promise<void> {
  const api = apiCaller(standIn.url, request.get('authorization'));
  const caller = await api<User>('GET', 'me');
  const alert = await api<Alert>('GET', `alerts/${encodeURIComponent(request.params.id)}`);
  const members = await api<Member[]>('GET', `watches/${alert.watchId}/members`);
  const rival = members.find(member => member.userId !== caller.id);
  if (!rival || !standIn.faults.conflictIsDue) return;
  standIn.faults.set({ target: 'claim', mode: 'none' });
  await standIn.backend.alertActions.claim(
    { watchId: alert.watchId, userId: rival.userId, needs: 'member' },
    alert.id,
  );
}

/** Lets the API do its work, and cuts the connection at the moment when it would answer. */
function loseAnswer(response: Response): void {
  response.end = () => response.destroy();
}

/** Stands in front of the API, and hinders its requests as the faults say. */
export function apiFaults(standIn: StandInParts): Router {
  const hinder =
    (target: FaultTarget): RequestHandler =>
    async (_request, response, next) => {
      const gone = new AbortController();
      response.once('close', () => gone.abort());
      try {
        await standIn.faults.pass(target, gone.signal);
      } catch (error) {
        if (!(error instanceof Refusal)) return;
        response.set(SERVER_TIME_HEADER, new Date(standIn.clock.now()).toISOString());
        response.status(error.status).json(error.body);
        return;
      }
      if (standIn.faults.losesAnswers(target)) loseAnswer(response);
      next();
    };
  const hinderCommand = hinder('command');

  return Router()
    .use(hinder('api'))
    .use((request, response, next) =>
      request.method === 'GET' ? next() : hinderCommand(request, response, next),
    )
    .post('/alerts/:id/claim', hinder('claim'))
    .post('/alerts/:id/claim', async (request, _response, next) => {
      try {
        if (standIn.faults.conflictIsDue) await claimAsRival(standIn, request);
      } catch (error) {
        // The API gives the caller that refusal itself.
        if (!(error instanceof Refusal)) throw error;
      }
      next();
    });
}
