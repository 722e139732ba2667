import anyAscii from 'any-ascii';
import { expect, test } from 'vitest';
import { speechForMember } from '../../backend/src/5-alerting/escalation/speeches.js';
import { secondsToSay } from './support/speech.js';

const SILENCE_AT_PICK_UP_S = 0.5;

test.each([
  ['Margaret', true],
  ['Zoë O’Neill', true],
  ['Małgorzata Łęcka', true],
  ['W. W. W.', true],
  ['Ww Ww Ww', true],
  ['ñçñéñçñéñçñéñçñé', true],
  ['Www Www Www', false],
  ['Wwwawwwawwwawwwa', true],
  ['ñçñçñçñçñçñçñçñç', false],
  ['WWWaWWWaWWWaWWWa', false],
  ['Nguyễn Thị Phương', false],
  ['Маргарита', true],
  ['王秀英', true],
  ['Flat 1234567', false],
  ['Margaret Featherstonehaugh-Cholmondeley of the Old Vicarage', false],
])('a call about %s asks for the key within 8 s', (wearerName, isNamedFirst) => {
  const fall = { type: 'fall', fallRaisedAt: 0, fallHeardAt: 0, sosRaisedAt: null };
  const speech = speechForMember({ wearerName, timeZone: 'UTC' }, fall, 0);
  const [opening] = /^.*?Press 1/.exec(speech);
  expect(SILENCE_AT_PICK_UP_S + secondsToSay(anyAscii(opening))).toBeLessThan(8);
  expect(opening.includes(wearerName)).toBe(isNamedFirst);
  expect(speech).toContain(`${wearerName} may have fallen`);
});
