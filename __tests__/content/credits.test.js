import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';

import {CREDITS} from '../../logic/credits.js';

test("the app's credits are those of the pins", () => {
  for (const [id, credit] of Object.entries(CREDITS)) {
    const pin = new URL(
      `../../content/sources/pins/${id}.json`,
      import.meta.url,
    );
    assert.equal(credit, JSON.parse(readFileSync(pin)).credit);
  }
});
