import { Router, type Request, type RequestHandler } from 'express';
import { Refusal } from '@family-sos/backend';
import { DAY, PLAN_STATUSES } from '@family-sos/contract';
import { FALL_FORCES, SCALES } from '../pretend-watch/fall-sensor.js';
import {
  ACK_MODES,
  ACK_SHAPES,
  CLOCKS,
  COMMAND_PREFIXES,
  CONNECTIONS,
  HEARS,
  POSITION_MODES,
} from '../pretend-watch/memory.js';
import type { PretendWatch } from '../pretend-watch/pretend-watch.js';
import type { StandInParts } from '../parts.js';
import { imei, numberFrom, oneOf, optional, readBody, wholeNumberTo } from './fields.js';

const WATCH_CHANGE = {
  connection: optional(oneOf(CONNECTIONS)),
  acks: optional(oneOf(ACK_MODES)),
  ackShape: optional(oneOf(ACK_SHAPES)),
  ackDelayMs: optional(wholeNumberTo(DAY)),
  acksLsset: optional(oneOf([true, false])),
  needsFon: optional(oneOf([true, false])),
  batteryPct: optional(wholeNumberTo(100)),
  fix: optional(oneOf([true, false])),
  hears: optional(oneOf(HEARS)),
  lat: optional(numberFrom(-90, 90)),
  lng: optional(numberFrom(-180, 180)),
  bookSlots: optional(wholeNumberTo(100)),
  knowsDphbx: optional(oneOf([true, false])),
  clock: optional(oneOf(CLOCKS)),
  positions: optional(oneOf(POSITION_MODES)),
  commandPrefix: optional(oneOf(COMMAND_PREFIXES)),
  batterySecond: optional(oneOf([true, false])),
  plainWords: optional(oneOf([true, false])),
  warnsOfBattery: optional(oneOf([true, false])),
  hangsUpAfterAlarm: optional(oneOf([true, false])),
  scale: optional(oneOf(SCALES)),
};

function imeiOf(request: Request): string {
  return imei(request.params.imei, 'imei');
}

/** The routes under `watches`: the operator's registry, and the pretend watches. */
export function watchControls({ backend, watches, timekeeper }: StandInParts): Router {
  /** Answers with the watch, once the server has dealt with whatever the action made it send. */
  const act =
    (action: (watch: PretendWatch, body: unknown) => Promise<object | void>): RequestHandler =>
    async (request, response) => {
      const watch = watches.get(imeiOf(request));
      const outcome = await action(watch, request.body);
      await timekeeper.settle();
      response.json({ ...watch.view(), ...outcome });
    };

  return Router()
    .post('/', async (request, response) => {
      const body = readBody(request.body, { imei: optional(imei) });
      response.status(201).json(await backend.registry.register(body.imei));
    })
    .put('/:imei/plan', async (request, response) => {
      const { planStatus } = readBody(request.body, { planStatus: oneOf(PLAN_STATUSES) });
      await backend.registry.setPlan(imeiOf(request), planStatus);
      await timekeeper.settle();
      response.json({ imei: imeiOf(request), planStatus });
    })
    .get('/:imei/pretend', (request, response) => {
      response.json(watches.get(imeiOf(request)).view());
    })
    .put('/:imei/pretend', async (request, response) => {
      const change = readBody(request.body, WATCH_CHANGE);
      await backend.database.sql
        .selectFrom('watches')
        .select('id')
        .where('imei', '=', imeiOf(request))
        .executeTakeFirstOrThrow(() => new Refusal('not_found', 'Register that IMEI first.'));
      const watch = await watches.put(imeiOf(request), change);
      await timekeeper.settle();
      response.json(watch.view());
    })
    .post(
      '/:imei/pretend/sos',
      act(watch => watch.pressSos()),
    )
    .post(
      '/:imei/pretend/fall',
      act(async (watch, body) => {
        const { force } = readBody(body, { force: oneOf(FALL_FORCES) });
        return { noticed: await watch.fall(force) };
      }),
    )
    .post(
      '/:imei/pretend/walk',
      act(watch => watch.walk()),
    )
    .post(
      '/:imei/pretend/reset',
      act(watch => watch.reset()),
    );
}
