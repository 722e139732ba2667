import express, { Router, type ErrorRequestHandler } from 'express';
import { Refusal } from '@family-sos/backend';
import { DAY, SECOND } from '@family-sos/contract';
import { FAULT_MODES, FAULT_TARGETS } from '../outsiders/faults.js';
import { CALL_ACTIONS } from '../outsiders/outbox.js';
import { ensureSampleFamily } from '../sample-family.js';
import type { SampleFamily } from '../sample-record.js';
import type { StandInParts } from '../parts.js';
import { numberFrom, oneOf, optional, readBody, wholeNumberTo } from './fields.js';
import { pageFiles } from './files.js';
import { guard } from './guard.js';
import { readClock, readOverview } from './overview.js';
import { watchControls } from './watch-controls.js';

const LONGEST_SKIP_SECONDS = (400 * DAY) / SECOND;

function asRefusal(error: unknown, standIn: StandInParts): Refusal {
  if (error instanceof Refusal) return error;
  const { status = 500 } = error as { status?: number };
  if (status === 413) return new Refusal('too_large', 'That request is too large.');
  if (status < 500) return new Refusal('invalid_input', 'The request is not valid JSON.');
  standIn.onError(error);
  return new Refusal('server_error', 'The stand-in failed. Its log says why.');
}

/** Everything under `/stand-in`. */
export function controls(standIn: StandInParts, hasPreview: boolean): Router {
  const { outbox, faults, timekeeper } = standIn;
  let familyInTheMaking: Promise<SampleFamily> | undefined;

  const refuse: ErrorRequestHandler = (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, body } = asRefusal(error, standIn);
    response.status(status).json(body);
  };

  return Router()
    .use(guard, pageFiles(), express.json({ limit: '16kb' }))
    .use('/watches', watchControls(standIn))
    .get('/outbox', (_request, response) => {
      response.json(outbox.sent);
    })
    .post('/calls/:id', async (request, response) => {
      const { action } = readBody(request.body, { action: oneOf(CALL_ACTIONS) });
      const call = await outbox.answer(request.params.id, action);
      await timekeeper.settle();
      response.json(call);
    })
    .get('/clock', (_request, response) => {
      response.json(readClock(standIn));
    })
    .post('/clock', async (request, response) => {
      const body = readBody(request.body, { advanceSeconds: numberFrom(0, LONGEST_SKIP_SECONDS) });
      await timekeeper.skip(Math.round(body.advanceSeconds * SECOND));
      response.json(readClock(standIn));
    })
    .post('/faults', async (request, response) => {
      faults.set(
        readBody(request.body, {
          target: oneOf(FAULT_TARGETS),
          mode: oneOf(FAULT_MODES),
          delayMs: optional(wholeNumberTo(DAY)),
        }),
      );
      await standIn.backend.channelHealth.probeAll();
      response.json(faults.list());
    })
    .post('/sample-family', async (_request, response) => {
      familyInTheMaking ??= ensureSampleFamily(standIn).finally(() => {
        familyInTheMaking = undefined;
      });
      response.json(await familyInTheMaking);
    })
    .get('/overview', async (_request, response) => {
      response.json(await readOverview(standIn, hasPreview));
    })
    .use(() => {
      throw new Refusal('not_found', 'The stand-in has no such control.');
    })
    .use(refuse);
}
