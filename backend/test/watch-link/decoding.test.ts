import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decode } from '../../src/2-links/watch-link/decoder.js';
import { Framer, writeFrame } from '../../src/2-links/watch-link/framer.js';
import { toReport } from '../../src/2-links/watch-link/translation.js';
import corpus from './watch-frames.json' with { type: 'json' };

const ADDRESS = { prefix: '3G', id: '1234500001', index: null };
const BODY = '140326,092653,A,47.123456,N,8.6543210,E,0.00,0.0,0.0,7,80,44,1200,0';
const reportOf = content => toReport(decode(content));

function label(frame) {
  const message = decode(frame.content, frame.prefix);
  const { body } = message;
  const fall = toReport(message).settings?.fall;
  return {
    deviceId: frame.id,
    kind: message.kind,
    command: message.word,
    args: message.args,
    reply: message.reply && writeFrame(frame, message.reply),
    alarms: message.alarms,
    batteryPct: message.batteryPct,
    fixValid: body?.fixValid ?? null,
    lat: body?.lat ?? null,
    lng: body?.lng ?? null,
    recordedAt: body?.recordedAt ? new Date(body.recordedAt).toJSON().replace('.000', '') : null,
    wifiCount: body?.accessPoints.length ?? 0,
    cellCount: body?.cells.length ?? 0,
    buffered: toReport(message).sighting?.buffered,
    imei: message.args.find(field => /^\d{15}$/.test(field)),
    fallLevel: fall?.step,
    fallScale: fall?.scale,
  };
}

function framesOf(chunks) {
  const framer = new Framer();
  return { atOnce: chunks.flatMap(chunk => framer.push(chunk)), afterPause: framer.pause() };
}

describe('the corpus, whole and split at every byte', () => {
  test.each(corpus.cases)('$name: $quirk', ({ wire, hex, expected, then = [], needsFlush }) => {
    const bytes = wire ?? Buffer.from(hex, 'hex').toString('latin1');
    const splits = [...bytes].map((_, at) => [bytes.slice(0, at), bytes.slice(at)]);
    for (const chunks of [[bytes], [...bytes], ...splits]) {
      const { atOnce, afterPause } = framesOf(chunks);
      expect(needsFlush ? atOnce : afterPause).toEqual([]);
      expect([...atOnce, ...afterPause].map(label)).toMatchObject(
        expected ? [expected, ...then] : [],
      );
    }
  });
});

describe('framing', () => {
  test('any lengths, brackets, prefixes, junk between frames and splits give the same frames', () => {
    const frame = fc.record({
      prefix: fc.constantFrom('3G', 'SG', 'ZJ'),
      index: fc.constantFrom(null, '00aF'),
      name: fc.string({ unit: fc.constantFrom('[', ']', '*', ',', '}', 'a', '3', '\xff') }),
      lengthError: fc.oneof(fc.constant(0), fc.integer({ min: -12, max: 200 })),
      junk: fc.constantFrom('', '\r\n', '\0', '[3G*'),
    });
    const cuts = fc.array(fc.nat(600));
    fc.assert(
      fc.property(fc.array(frame, { maxLength: 5 }), cuts, (frames, cutAt) => {
        const contents = frames.map(
          ({ name }) => `AL,${BODY},00010000,0,1,${name},0.0,0.0,0.0,0.0`,
        );
        const stream = frames
          .map(({ prefix, index, lengthError, junk }, n) => {
            const length = (contents[n].length + lengthError).toString(16).padStart(4, '0');
            return `[${prefix}*1234500001*${index ? `${index}*` : ''}${length}*${contents[n]}]${junk}`;
          })
          .join('');
        const edges = [0, ...cutAt.sort((a, b) => a - b)];
        const { atOnce, afterPause } = framesOf(
          edges.map((at, n) => stream.slice(at, edges[n + 1])),
        );
        expect([...atOnce, ...afterPause].map(({ content }) => content)).toEqual(contents);
      }),
      { seed: 5093, numRuns: 500 },
    );
  });

  test('a frame without its bracket ends at the next header or the close, but not at a pause', () => {
    const framer = new Framer();
    expect(framer.push('[3G*1234500001*0050*AL,140326')).toEqual([]);
    expect(framer.pause()).toEqual([]);
    expect(framer.push('[3G*1234500001*0050*AL,1')).toEqual([{ ...ADDRESS, content: 'AL,140326' }]);
    expect(framer.end()).toEqual([{ ...ADDRESS, content: 'AL,1' }]);
  });

  test('a header that a pause cuts in two is not lost', () => {
    const framer = new Framer();
    framer.push('[3G*1234500001*0009*LK][3G*12345');
    expect(framer.pause()).toEqual([{ ...ADDRESS, content: 'LK' }]);
    expect(framer.push('00001*0002*AL]')).toEqual([{ ...ADDRESS, content: 'AL' }]);
  });

  test('the longest frame that can be declared fits, and a longer one or junk overflows', () => {
    const framer = new Framer();
    const longest = writeFrame(ADDRESS, 'TK,'.padEnd(0xffff, 'x'));
    framer.push(longest.slice(0, -1));
    expect(framer.overflowed).toBe(false);
    expect(framer.push(']')).toHaveLength(1);

    for (const start of ['[3G*1234500001*0002*TK,', '']) {
      const flooded = new Framer();
      flooded.push(start + '['.repeat(70_000));
      expect(flooded.overflowed).toBe(true);
      expect(flooded.end()).toEqual([]);
    }
  });
});

describe('an alarm frame', () => {
  test.each([
    ['a lower-case word', `al_lte,${BODY},00010000,0,0`, ['sos']],
    ['an unheard-of word', `ALCUSTOMER1,${BODY},00200000,0,0`, ['fall']],
    ['no body', 'AL', ['sos']],
    ['no status', `AL,${BODY}`, ['sos']],
    ['a status that is not hex', `AL,${BODY},zz,0,0`, ['sos']],
    ['a status cut short', `AL,${BODY},0001`, ['sos']],
    ['no tail', `AL,${BODY},00200000`, ['fall']],
    ['a senseless tail', `AL,${BODY},00200000,999999999,x,,]`, ['fall']],
    ['no date fields', `AL,${BODY.slice(14)},00200000,1,1,001,01,1,2,3`, ['fall']],
    ['no hemisphere fields', `AL,${BODY.replace(/,[NE]/g, '')},00010000,1,1,001,01`, ['sos']],
    ['both bits', `AL,${BODY},80210001,0,0`, ['sos', 'fall']],
    ['a state bit alone', `AL,${BODY},00000008,0,0`, ['sos']],
    ['a low battery and a state bit', `AL,${BODY},00000009,0,0`, []],
    ['a status of exactly 1', `AL,${BODY},00000001,0,0`, []],
    ['a fence bit', `AL,${BODY},00040000,0,0`, []],
    ['the strap bit', `AL,${BODY},00100000,0,0`, []],
  ])('with %s', (_, content, emergencies) => {
    expect(reportOf(content)).toMatchObject({ isAlarm: true, emergencies });
    expect(decode(content).reply).toBe('AL');
  });

  test.each(['300226,092653', '000000,000000', '140326,250000', ',', 'x,y'])(
    'dated %s keeps its alarm and has no time',
    date => {
      expect(reportOf(`AL,${date},${BODY.slice(14)},00010000,0,0`)).toMatchObject({
        emergencies: ['sos'],
        sighting: { recordedAt: null },
      });
    },
  );

  test('stays an SOS wherever it is cut off', () => {
    const content = `AL,${BODY},00010000,1,1,001,01,1001,2000001,100,0,5.0`;
    for (let end = 2; end <= content.length; end++) {
      expect(reportOf(content.slice(0, end)).emergencies).toEqual(['sos']);
    }
  });
});

describe('a report', () => {
  test('carries the fix, the cells and the routers', () => {
    const tail = '1,1,262,01,1A2B,3C4D5E6,100,9,Tom, Ann,2:0:0:AA:bb:1,-55,12';
    expect(reportOf(`UD2_LTE,${BODY},00000000,${tail}`).sighting).toEqual({
      recordedAt: Date.UTC(2026, 2, 14, 9, 26, 53),
      buffered: true,
      fix: { lat: 47.123456, lng: 8.654321, accuracyM: 12 },
      cells: [
        { radio: 'lte', countryCode: 262, networkCode: 1, areaCode: 0x1a2b, cellId: 0x3c4d5e6 },
      ],
      accessPoints: [{ mac: '02:00:00:aa:bb:01', signalDbm: -55 }],
    });
  });

  test.each([
    ['0,0,58.0', 58],
    ['0,0,58', 58],
    ['0,0,0.0', null],
    ['1,1,001,1,1001,20001,139', null],
    ['1,1,001,1,1001,20001,139,,10', null],
  ])('with the tail %s has the accuracy %s', (tail, accuracyM) => {
    expect(reportOf(`UD,${BODY},00000000,${tail}`).sighting.fix.accuracyM).toBe(accuracyM);
  });

  test('leaves out a position, a battery reading or cells that cannot be', () => {
    const body = BODY.replace('47.123456', '97.1').replace(',44,', ',255,');
    expect(reportOf(`UD,${body},00000000,1,1,FFFF,FFFF,1,2,3`)).toMatchObject({
      batteryPct: null,
      sighting: { fix: null, cells: [] },
    });
  });

  test.each([
    ['FALLDOWN', { kind: 'fall-switch' }],
    ['falldown,0', { kind: 'fall-switch', on: false }],
    ['FALLDOWN,1,0', { kind: 'fall-switch', on: true }],
    ['LSSET', { kind: 'fall-step' }],
    ['LSSET,ok', { kind: 'fall-step' }],
    ['LSSET,4', { kind: 'fall-step', step: 4 }],
    ['LSSET,4+6', { kind: 'fall-step', step: 4, scale: 6 }],
    ['LSSET,ERROR', null],
    ['FIND', null],
  ])('reads the acknowledgement %s', (content, acknowledgement) => {
    expect(reportOf(content).fallAck).toEqual(acknowledgement);
  });

  test('tells of a power-off', () => {
    expect(reportOf('poweroff').poweredOff).toBe(true);
    expect(reportOf('LK').poweredOff).toBe(false);
  });
});
