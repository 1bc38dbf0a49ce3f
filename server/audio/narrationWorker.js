// Speaks one text into an MP3 file, off the thread that answers requests.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {workerData} from 'node:worker_threads';

import {createMp3Encoder} from 'wasm-media-encoders';

// espeak-ng writes 16-bit mono WAV at this rate.
const SAMPLE_RATE = 22_050;
const WAV_HEADER_BYTES = 44;
const KILOBITS_PER_SECOND = 32;
const WORDS_PER_MINUTE = '165';
const TIMEOUT_MS = 120_000;

async function* samplesIn(wav) {
  let pending = Buffer.alloc(0);
  let offset = WAV_HEADER_BYTES;
  for await (const chunk of wav) {
    pending = Buffer.concat([pending, chunk]);
    const count = (pending.length - offset) >> 1;
    if (count > 0) {
      const samples = new Float32Array(count);
      for (let index = 0; index < count; index++) {
        samples[index] = pending.readInt16LE(offset + index * 2) / 32_768;
      }
      yield samples;
      pending = pending.subarray(offset + count * 2);
      offset = 0;
    }
  }
}

async function encode(wav, encoder) {
  // The encoder reuses its buffer, so each piece is copied.
  const pieces = [];
  for await (const samples of samplesIn(wav)) {
    pieces.push(Buffer.from(encoder.encode([samples])));
  }
  if (pieces.length === 0) {
    throw new Error('espeak-ng said nothing.');
  }
  return Buffer.concat([...pieces, encoder.finalize()]);
}

const {program, voice, text, path} = workerData;

// A constant bit rate lets players seek exactly.
const mp3Encoder = await createMp3Encoder();
mp3Encoder.configure({
  channels: 1,
  sampleRate: SAMPLE_RATE,
  outputSampleRate: SAMPLE_RATE,
  bitrate: KILOBITS_PER_SECOND,
});

const espeak = spawn(
  program,
  ['-v', voice, '-s', WORDS_PER_MINUTE, '-b', '1', '--stdin', '--stdout'],
  {stdio: ['pipe', 'pipe', 'ignore'], timeout: TIMEOUT_MS},
);
espeak.stdin.end(text);
const [mp3, [exitCode]] = await Promise.all([
  encode(espeak.stdout, mp3Encoder),
  once(espeak, 'close'),
]);
if (exitCode !== 0) {
  throw new Error(`espeak-ng ended with ${exitCode}.`);
}
await writeFile(path, mp3);
