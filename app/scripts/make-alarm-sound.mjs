// Writes the emergency sound: bursts of three rising notes, as 16-bit mono PCM. iOS plays a
// notification sound only if it is shorter than 30 s.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const SECONDS = 12;
const NOTE_SECONDS = 0.2;
const FADE_SECONDS = 0.01;
const NOTES_HZ = [880, 1109, 1319, 880, 1109, 1319, 1760, 1760, 0, 0];

function sampleAt(time) {
  const hz = NOTES_HZ[Math.floor(time / NOTE_SECONDS) % NOTES_HZ.length];
  const into = time % NOTE_SECONDS;
  const volume = Math.min(1, into / FADE_SECONDS, (NOTE_SECONDS - into) / FADE_SECONDS);
  const phase = 2 * Math.PI * hz * into;
  // The third harmonic carries on a small speaker.
  return volume * (Math.sin(phase) + Math.sin(3 * phase) / 3);
}

const HEADER_BYTES = 44;
const dataBytes = RATE * SECONDS * 2;
const wav = Buffer.alloc(HEADER_BYTES + dataBytes);
wav.write('RIFF', 0);
wav.writeUInt32LE(wav.length - 8, 4);
wav.write('WAVEfmt ', 8);
wav.writeUInt32LE(16, 16); // length of the format chunk
wav.writeUInt16LE(1, 20); // PCM
wav.writeUInt16LE(1, 22); // channels
wav.writeUInt32LE(RATE, 24);
wav.writeUInt32LE(RATE * 2, 28); // bytes a second
wav.writeUInt16LE(2, 32); // bytes a sample
wav.writeUInt16LE(16, 34); // bits a sample
wav.write('data', 36);
wav.writeUInt32LE(dataBytes, 40);
for (let i = 0; i < RATE * SECONDS; i++) {
  wav.writeInt16LE(Math.round(sampleAt(i / RATE) * 32_767), HEADER_BYTES + 2 * i);
}

writeFileSync(new URL('../src/assets/sounds/alarm.wav', import.meta.url), wav);
