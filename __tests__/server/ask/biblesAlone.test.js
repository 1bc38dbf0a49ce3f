import assert from 'node:assert/strict';
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';

import buildIndex from '../../../content/ask/index/buildIndex.js';
import {rangesOverlap} from '../../../logic/bible/verseIds.js';
import {fromWire} from '../../../logic/references/wire.js';
import {openRetriever} from '../../../server/ask/retrieval/retriever.js';
import {contentDir, needsContent} from '../../support/builtContent.js';

test(
  'an index of one Bible and no other source still finds passages',
  needsContent('bibles/web.db'),
  async (t) => {
    const outDir = mkdtempSync(path.join(tmpdir(), 'ask-index-'));
    t.after(() => rmSync(outDir, {recursive: true}));
    mkdirSync(path.join(outDir, 'ask'));
    await buildIndex({outDir, contentDir, built: ['bibles/web'], sources: {}});
    const {retrieve, close} = openRetriever({contentDir: outDir});

    for (const [question, locale, reference] of [
      ['Who carried the bones of Joseph?', 'en', 'Exodus 13:19'],
      ['Who killed Goliath?', 'en', '1 Samuel 17:48-51'],
      ['¿Qué es la fe?', 'es', 'Hebrews 11:1'],
    ]) {
      const {passages, relevant} = retrieve(question, locale);
      const isFound = passages
        .slice(0, 3)
        .some(({range}) => rangesOverlap(range, fromWire(reference)));
      assert.ok(relevant && isFound, question);
    }
    assert.equal(retrieve('best pizza in Naples', 'en').relevant, false);
    close();
  },
);
