import {createHash} from 'node:crypto';

import Database from 'better-sqlite3';

import {addSearchIndex} from '../../../content/bibles/searchIndex.js';
import {sampleMp3} from '../audioSample.js';

const bible = new Database();
bible.exec(`
  CREATE TABLE verses (id INTEGER PRIMARY KEY, end_verse, text);
  INSERT INTO verses VALUES (1001001, NULL, '태초에 하나님이')`);
addSearchIndex(bible, 'krv');

const FILES = {
  bible: bible.serialize(),
  audio: sampleMp3(9),
  picture: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
};

/** What the cases know of the files at `address`. */
export const offersAt = (address) =>
  Object.fromEntries(
    Object.entries(FILES).map(([name, bytes]) => [
      name,
      {
        url: `${address}/${name}`,
        sizeBytes: bytes.length,
        sha256: createHash('sha256').update(bytes).digest('hex'),
      },
    ]),
  );

/** Serves each file, whole or in ranges; `?cut` breaks the connection. */
export function serveFile({headers, url}, reply) {
  const [name, query] = url.slice(1).split('?');
  const [, first, last] = headers.range?.match(/(\d+)-(\d+)/) ?? [];
  if (query === 'cut') {
    reply.destroy();
  } else if (!FILES[name] || query === 'gone') {
    reply.writeHead(404).end();
  } else if (first) {
    const {length} = FILES[name];
    reply
      .writeHead(206, {'Content-Range': `bytes ${first}-${last}/${length}`})
      .end(FILES[name].subarray(Number(first), Number(last) + 1));
  } else {
    reply.end(FILES[name]);
  }
}
