import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import test from 'node:test';
import {fileURLToPath} from 'node:url';

import {filesUnder} from '../../content/pipeline/fingerprint.js';
import {ERROR_CODES} from '../../scripts/errorCodes.js';

const STATUS_AND_CODE = /\b([45]\d\d),\s*'([a-z]+_[a-z_]+)'/g;
// Its callers answer from the library instead.
const NEVER_SENT = '503 model_spent';

test('the manual lists each code that the server pairs with a status', () => {
  const source = filesUnder(
    fileURLToPath(new URL('../../server', import.meta.url)),
  )
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const unlisted = [...source.matchAll(STATUS_AND_CODE)]
    .filter(([, status, code]) => !ERROR_CODES[status]?.includes(code))
    .map(([, status, code]) => `${status} ${code}`);
  assert.deepEqual(unlisted, [NEVER_SENT]);
});
