import { once } from 'node:events';
import { connect } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SystemClock } from '../../src/1-base/clock/clock.js';
import { UnstoredAlarms } from '../../src/2-links/watch-link/unstored-alarms.service.js';
import { WatchLink } from '../../src/2-links/watch-link/watch-link.service.js';

const ANN = { imei: '990012345000019', id: '1234500001' };
const BEN = { imei: '990012345000027', id: '1234500002' };
const SOS = 'AL,140326,092653,V,0.0,N,0.0,E,0.00,0.0,0.0,7,80,44,1200,0,00010000,0,0';
const frame = (id, content) =>
  `[3G*${id}*${content.length.toString(16).padStart(4, '0')}*${content}]`;
const until = check => vi.waitFor(check, { timeout: 10_000, interval: 5 });

let link, port, reports, store, warn;

async function listen(options = {}) {
  const log = { warn, error: () => {} };
  link = new WatchLink(log, new UnstoredAlarms(log), new SystemClock());
  link.handOver({
    lookUp: async wireId => [ANN, BEN].find(w => w.id === wireId || w.imei === wireId)?.imei,
    report: async ({ imei }, report) => {
      await store(report);
      reports.push({ imei, ...report });
    },
    disconnected: async () => {},
  });
  port = await link.listen({ host: '127.0.0.1', port: 0, ...options });
}

async function dial() {
  const socket = connect(port, '127.0.0.1');
  const peer = { socket, heard: '', closed: new Promise(done => socket.on('close', done)) };
  socket.on('data', bytes => (peer.heard += bytes)).on('error', () => {});
  await once(socket, 'connect');
  return peer;
}

async function dialAs(id) {
  const peer = await dial();
  peer.socket.write(frame(id, 'LK'));
  await until(() => expect(peer.heard).toBe(frame(id, 'LK')));
  peer.heard = '';
  return peer;
}

beforeEach(async () => {
  reports = [];
  store = async () => {};
  warn = vi.fn();
  await listen();
});

afterEach(async () => {
  vi.useRealTimers();
  await link.close();
});

test('an alarm is answered only once it is stored, and later frames wait their turn', async () => {
  const ann = await dialAs(ANN.id);
  let finishStoring;
  store = report => report.isAlarm && new Promise(resolve => (finishStoring = resolve));
  ann.socket.write(frame(ANN.id, SOS) + frame(ANN.id, 'TKQ'));
  await until(() => expect(finishStoring).toBeDefined());

  link.send(ANN.imei, 'ring');
  await until(() => expect(ann.heard).toBe(frame(ANN.id, 'FIND')));
  finishStoring();
  await until(() =>
    expect(ann.heard).toBe(['FIND', 'AL', 'TKQ'].map(word => frame(ANN.id, word)).join('')),
  );
});

test('an alarm that could not be stored is not answered, and its repeat is', async () => {
  const ann = await dial();
  store = vi.fn().mockRejectedValueOnce(new Error('disk full'));
  ann.socket.write(frame(ANN.id, SOS) + frame(ANN.id, 'LK') + frame(ANN.id, SOS));
  await until(() => expect(ann.heard).toBe(frame(ANN.id, 'LK') + frame(ANN.id, 'AL')));
});

test('an alarm with a wrong length is handled after a pause', async () => {
  const ann = await dial();
  ann.socket.write(`[SG*${ANN.id}*0087*${SOS}]`);
  await until(() => expect(ann.heard).toBe(`[SG*${ANN.id}*0002*AL]`));
});

test('a watch that hangs up at once is still heard and answered', async () => {
  const ann = await dial();
  ann.socket.end(`${frame(ANN.id, 'LK')}[3G*${ANN.id}*0087*${SOS}`);
  await ann.closed;
  expect(ann.heard).toBe(frame(ANN.id, 'LK') + frame(ANN.id, 'AL'));
});

test('what has arrived is handled even when the connection is then reset', async () => {
  const ann = await dial();
  let finishStoring;
  store = vi.fn().mockImplementationOnce(() => new Promise(resolve => (finishStoring = resolve)));
  ann.socket.write(frame(ANN.id, 'LK') + frame(ANN.id, SOS));
  await until(() => expect(finishStoring).toBeDefined());
  ann.socket.resetAndDestroy();
  await until(() => expect(link.send(ANN.imei, 'probe')).toBe(false));
  finishStoring();
  await link.close();
  expect(reports.map(report => report.emergencies)).toEqual([[], ['sos']]);
});

test('commands use the prefix, the id and the header form of the watch', async () => {
  const ann = await dial();
  expect(link.send(ANN.imei, 'locate')).toBe(false);
  ann.socket.write(`[ZJ*${ANN.imei}*0034*0002*LK]`);
  await until(() => expect(ann.heard).toBe(`[ZJ*${ANN.imei}*0034*0002*LK]`));
  expect(link.send(ANN.imei, 'locate')).toBe(true);
  await until(() => expect(ann.heard).toContain(`[ZJ*${ANN.imei}*0001*0002*CR]`));
});

test('a socket is tied to its first id', async () => {
  const ann = await dialAs(ANN.id);
  ann.socket.write(frame(BEN.id, SOS) + frame(ANN.id, 'TKQ'));
  await until(() => expect(ann.heard).toBe(frame(ANN.id, 'TKQ')));
  expect(reports.filter(report => report.isAlarm)).toEqual([]);
});

test('the newest socket replaces the older', async () => {
  const older = await dialAs(ANN.id);
  const newer = await dialAs(ANN.imei);
  await older.closed;
  link.send(ANN.imei, 'ring');
  await until(() => expect(newer.heard).toBe(frame(ANN.imei, 'FIND')));
});

test.each([
  ['an unknown id', frame('5555500001', SOS) + frame(ANN.id, SOS), 'no watch is registered'],
  ['garbage', '[*\xff'.repeat(50_000), 'without a whole frame'],
  ['an oversized frame', `[3G*${BEN.id}*ffff*TK,${'x'.repeat(200_000)}]`, 'without a whole frame'],
  ['encrypted firmware', '\xffAQSH\0+\x01', 'ask the supplier for the plain protocol'],
])('%s closes its own connection and no other', async (_, bytes, reason) => {
  const ann = await dialAs(ANN.id);
  const other = await dial();
  other.socket.write(bytes, 'latin1');
  await other.closed;
  expect(other.heard).toBe('');
  expect(warn).toHaveBeenCalledExactlyOnceWith(expect.anything(), expect.stringContaining(reason));

  ann.socket.write(frame(ANN.id, SOS));
  await until(() => expect(ann.heard).toBe(frame(ANN.id, 'AL')));
  expect(reports).toHaveLength(2);
});

test("a flood does not keep another watch's alarm waiting", async () => {
  const [ann, ben] = [await dialAs(ANN.id), await dialAs(BEN.id)];
  store = vi.fn().mockImplementationOnce(() => ann.socket.write(frame(ANN.id, SOS)));
  ben.socket.write(frame(BEN.id, 'bphrt').repeat(5000));
  await until(() => expect(reports).toHaveLength(5003));
  expect(reports.findIndex(report => report.isAlarm)).toBeLessThan(1000);
});

test('a socket that names no watch within a minute is dropped', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const silent = await dial();
  await dialAs(ANN.id);
  vi.advanceTimersByTime(60_000);
  await silent.closed;
  expect(link.send(ANN.imei, 'probe')).toBe(true);
});

test('a source address that is not allowed is turned away', async () => {
  await link.close();
  const allows = vi.fn(() => false);
  await listen({ allows });
  const ann = await dial();
  ann.socket.write(frame(ANN.id, SOS));
  await ann.closed;
  expect(allows).toHaveBeenCalledWith('127.0.0.1');
  expect(reports).toEqual([]);
});

test('an alarm passes a crowd of waiting heartbeats, even behind a backlog of its own', async () => {
  let release;
  const stuck = new Promise(resolve => (release = resolve));
  const begun = [];
  link.handOver({
    lookUp: async wireId => wireId,
    report: async ({ imei }) => {
      begun.push(imei);
      if (imei !== ANN.id) await stuck;
    },
    disconnected: async () => {},
  });
  await link.close();
  port = await link.listen({ host: '127.0.0.1', port: 0 });
  const crowd = await Promise.all(Array.from({ length: 100 }, dial));
  crowd.forEach(({ socket }, index) => socket.write(frame(`${1000000000 + index}`, 'LK')));
  await until(() => expect(begun.length).toBeGreaterThanOrEqual(32));

  const ann = await dial();
  for (const content of ['LK', ...Array(50).fill('UD2'), SOS]) {
    ann.socket.write(frame(ANN.id, content));
    await nextTurn();
  }

  await until(() => expect(ann.heard).toContain(frame(ANN.id, 'AL')));
  expect(begun.filter(imei => imei !== ANN.id).length).toBeLessThan(50);
  release();
  await until(() => expect(crowd.filter(({ heard }) => heard.includes('LK'))).toHaveLength(100));
});
