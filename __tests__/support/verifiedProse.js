import assert from 'node:assert/strict';

import {DEFAULT_TRANSLATION_IDS} from '../../logic/bible/translations.js';
import {fromWire} from '../../logic/references/wire.js';
import {plainText} from '../../server/ask/parts.js';
import {openScripture} from '../../server/ask/scripture.js';
import {verifyProse} from '../../server/ask/verify/verifyProse.js';
import {builtBible} from './builtContent.js';

/** What a reader is shown of a model's prose, John 10:11 having been given. */
export async function verified(prose, locale = 'en', isNote = false) {
  const id = DEFAULT_TRANSLATION_IDS[locale];
  const scripture = openScripture({open: builtBible}, id, locale);
  const known = [await scripture.read(fromWire('John 10:11'))];
  return plainText(
    (await verifyProse(prose, {scripture, known, isNote})).parts,
  );
}

export async function assertBecomes(cases) {
  for (const [prose, expected = prose, locale] of cases) {
    assert.equal(await verified(prose, locale), expected);
  }
}
