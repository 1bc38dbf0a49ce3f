// Speaks one text into MP3 frames, off the thread that answers requests.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {parentPort, workerData} from 'node:worker_threads';

import {createMp3Encoder} from 'wasm-media-encoders';

// espeak-ng writes 16-bit mono WAV at this rate.
const SAMPLE_RATE = 22_050;
const WAV_HEADER_BYTES = 44;
const KILOBITS_PER_SECOND = 32;
const WORDS_PER_MINUTE = '165';
const TIMEOUT_MS = 120_000;

/** Yields the samples, each the mean of `step` of espeak-ng's. */
async function* samplesIn(wav, step) {
  const bytesEach = 2 * step;
  let pending = Buffer.alloc(0);
  let offset = WAV_HEADER_BYTES;
  for await (const chunk of wav) {
    pending = Buffer.concat([pending, chunk]);
    const count = Math.floor((pending.length - offset) / bytesEach);
    if (count > 0) {
      const view = new DataView(pending.buffer, pending.byteOffset + offset);
      const samples = new Float32Array(count);
      for (let index = 0; index < count * step; index++) {
        samples[(index / step) | 0] +=
          view.getInt16(index * 2, true) / (32_768 * step);
      }
      yield samples;
      pending = pending.subarray(offset + count * bytesEach);
      offset = 0;
    }
  }
}

async function encode(sound, encoder) {
  // The encoder reuses its buffer, so each piece is copied.
  const pieces = [];
  for await (const samples of sound) {
    pieces.push(Buffer.from(encoder.encode([samples])));
  }
  if (pieces.length === 0) {
    throw new Error('espeak-ng said nothing.');
  }
  return Buffer.concat([...pieces, encoder.finalize()]);
}

const {program, voice, text, isLong} = workerData;

// Half the samples take half the time to encode, and sound a little duller.
const step = isLong ? 2 : 1;

// A constant bit rate lets players seek exactly.
const mp3Encoder = await createMp3Encoder();
mp3Encoder.configure({
  channels: 1,
  sampleRate: SAMPLE_RATE / step,
  outputSampleRate: SAMPLE_RATE / step,
  bitrate: KILOBITS_PER_SECOND / step,
});

const espeak = spawn(
  program,
  ['-v', voice, '-s', WORDS_PER_MINUTE, '-b', '1', '--stdin', '--stdout'],
  {stdio: ['pipe', 'pipe', 'ignore'], timeout: TIMEOUT_MS},
);
espeak.stdin.end(text);
const [mp3, [exitCode]] = await Promise.all([
  encode(samplesIn(espeak.stdout, step), mp3Encoder),
  once(espeak, 'close'),
]);
if (exitCode !== 0) {
  throw new Error(`espeak-ng ended with ${exitCode}.`);
}
parentPort.postMessage(mp3);
