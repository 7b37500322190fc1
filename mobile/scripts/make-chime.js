// Writes the end alarm's chime: three falling bell notes, at the normal and the low volume.
// A notification's sound has no volume of its own, so each volume is a file.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { appFolder } from './expo.js';

const RATE = 16_000;
const SECONDS = 1.9;
const NOTES = [
  { hertz: 987.77, start: 0 },
  { hertz: 783.99, start: 0.3 },
  { hertz: 587.33, start: 0.6 },
];
// Higher partials die away sooner, as on a struck bar.
const PARTIALS = [
  { multiple: 1, level: 1, decay: 2.6 },
  { multiple: 2, level: 0.3, decay: 4.5 },
  { multiple: 4, level: 0.08, decay: 10 },
];

function bell(hertz, time) {
  if (time < 0) return 0;
  const attack = Math.min(1, time / 0.006);
  const tone = ({ multiple, level, decay }) =>
    level * Math.exp(-decay * time) * Math.sin(2 * Math.PI * hertz * multiple * time);
  return attack * PARTIALS.reduce((sum, partial) => sum + tone(partial), 0);
}

const wave = Array.from({ length: Math.round(RATE * SECONDS) }, (_, index) => {
  const time = index / RATE;
  const fadeOut = Math.min(1, (SECONDS - time) / 0.5);
  return fadeOut * NOTES.reduce((sum, { hertz, start }) => sum + bell(hertz, time - start), 0);
});
const peak = wave.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);

/** 16-bit mono PCM, which iOS and Android both take as a notification sound. */
function wavFile(volume) {
  const file = Buffer.alloc(44 + 2 * wave.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(2 * RATE, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(2 * wave.length, 40);
  wave.forEach((sample, index) =>
    file.writeInt16LE(Math.round((sample / peak) * volume * 0x7fff), 44 + 2 * index),
  );
  return file;
}

writeFileSync(path.join(appFolder, 'assets/sounds/chime.wav'), wavFile(0.9));
writeFileSync(path.join(appFolder, 'assets/sounds/chime_low.wav'), wavFile(0.25));
