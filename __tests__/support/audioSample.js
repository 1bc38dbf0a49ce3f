import {mkdir, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

// A silent MPEG-1 Layer III frame: mono, 32 kbit/s, 1,152 samples at 32 kHz.
const FRAME = Buffer.alloc(144).fill(Buffer.of(0xff, 0xfb, 0x18, 0xc0), 0, 4);
const FRAME_SECONDS = 0.036;

/** A fixed MP3 of 4,000 bytes a second that any player decodes. */
export const sampleMp3 = (seconds = 1) =>
  Buffer.concat(Array(Math.floor(seconds / FRAME_SECONDS)).fill(FRAME));

/** Writes `{path: bytes}` under a folder. */
export async function writeFiles(folder, files) {
  for (const [name, bytes] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), {recursive: true});
    await writeFile(join(folder, name), bytes);
  }
}

/** Puts files such as `bsb/43_010.mp3` in a test server's media folder. */
export const addRecordings = ({env}, files) =>
  writeFiles(join(env.DATA_DIR, 'media', 'audio'), files);
