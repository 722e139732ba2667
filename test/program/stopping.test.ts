import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { startServedWorld, until } from '../support/index.js';
import { openDatabase, RELAY_SECRET, startStub } from './support.js';

const stopping = world => until(() => world.server.output().includes('"Stopping"'));

test('SIGTERM lets a quick job finish, and hands a stuck one back', async () => {
  const isSos = ({ body }) => JSON.parse(body).priority === 'high';
  const relay = await startStub(request => isSos(request) || request.response.end());
  const sosPushes = () => relay.requests.filter(isSos);
  const world = await startServedWorld({
    PUSH_RELAY_URL: relay.url,
    PUSH_RELAY_SECRET: RELAY_SECRET,
  });
  const sql = await openDatabase(world);
  const { watch } = await world.family();
  await watch.sos();
  await until(() => sosPushes().length === 2);
  const [quick, stuck] = sosPushes();

  const stopped = world.server.stop();
  await stopping(world);
  quick.response.end();
  expect(await stopped).toBe(0);
  const left = await sql.selectFrom('jobs').select(['lane', 'workerId']).execute();
  expect(left.filter(job => job.workerId !== null)).toEqual([]);
  expect(left.filter(job => job.lane === 'urgent-push')).toHaveLength(1);

  await world.restart();
  const again = await until(() => sosPushes()[2]);
  again.response.end();
  expect(JSON.parse(again.body).id).toBe(JSON.parse(stuck.body).id);
});

test('SIGTERM lets a claim that is on its way finish', async () => {
  const world = await startServedWorld();
  const { anna, watch, latestAlert } = await world.family({ people: ['Anna'] });
  await watch.sos();
  const socket = connect(Number(new URL(world.url).port), '127.0.0.1');
  socket.write(
    `POST /api/alerts/${(await latestAlert()).id}/claim HTTP/1.1\r\nHost: sos\r\n` +
      `Authorization: Bearer ${anna.token}\r\nContent-Type: application/json\r\n` +
      'Content-Length: 2\r\nExpect: 100-continue\r\n\r\n',
  );
  await once(socket, 'readable');
  const live = await anna.openLive();

  const stopped = world.server.stop();
  await live.closed;
  socket.write('{}');
  expect(await text(socket)).toMatch(/200 OK[^]*"state":"claimed"/);
  expect(await stopped).toBe(0);
});
