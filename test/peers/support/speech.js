import { execFileSync } from 'node:child_process';
import { until } from '../../support/until.js';

const FRAME_BYTES = 320;
const FRAMES_A_SECOND = 50;
const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/** The loudness of each 20 ms. */
function loudness(samples) {
  return Array.from({ length: samples.length / FRAME_BYTES }, (_, frame) => {
    const at = index => samples.readInt16LE(frame * FRAME_BYTES + index * 2) ** 2;
    return Math.sqrt(sum(Array.from({ length: 160 }, (_, index) => at(index))) / 160);
  });
}

function correlation(...pair) {
  const [a, b] = pair.map(list => {
    const mean = sum(list) / list.length;
    return list.map(value => value - mean);
  });
  return sum(a.map((value, at) => value * b[at])) / (Math.hypot(...a) * Math.hypot(...b)) || 0;
}

function spoken(words) {
  // A sound server's folder that was made here would hide a call that makes one.
  const options = { input: words, env: { ...process.env, PULSE_SERVER: '' } };
  const input = execFileSync('espeak-ng', ['-v', 'en', '-s', '150', '--stdout'], options);
  const toRaw = '-V1 -G -t wav - -r 8000 -t raw -'.split(' ');
  return loudness(execFileSync('sox', toRaw, { input }));
}

/** How closely some stretch of a recording follows the rhythm of these words: 1 is exactly. */
export function likeness(recording, words) {
  const [heard, wanted] = [loudness(recording), spoken(words)];
  const starts = Array.from({ length: heard.length - wanted.length }, (_, start) => start);
  return Math.max(0, ...starts.map(at => correlation(heard.slice(at, at + wanted.length), wanted)));
}

/** Lets the person called listen until there has been time to say these words. */
export async function listenFor(callee, words) {
  const firstSound = await until(
    () => loudness(callee.recording()).findIndex(level => level > 500) + 1,
    'a voice',
  );
  const frames = firstSound + spoken(words).length + FRAMES_A_SECOND;
  // A long message outlasts the patience of a single wait.
  for (let reached = 0; reached < frames; reached += FRAMES_A_SECOND) {
    await until(() => callee.recording().length / FRAME_BYTES >= reached, 'more of the message');
  }
  return callee.recording();
}

export const secondsToSay = words => spoken(words).length / FRAMES_A_SECOND;
