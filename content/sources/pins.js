import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';

export const sha256 = (bytes) =>
  createHash('sha256').update(bytes).digest('hex');

/**
 * A pin is `{title, licence, credit, files: {path: sha256}}` with either
 * `{repo, commit}` (GitHub) or `{npm, version, integrity}`.
 */
export const readPin = (id) =>
  JSON.parse(
    readFileSync(new URL(`./pins/${id}.json`, import.meta.url), 'utf8'),
  );
