import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {needsBibles} from '../../support/builtContent.js';
import {assertBecomes, verified} from '../../support/verifiedProse.js';

const options = needsBibles('bsb', 'rv1909', 'krv', 'cuvs');

test('sound prose is left as it is', options, () =>
  assertBecomes([
    ["Jesus' sheep don't fear, and the disciples' hope is sure (John 10:11)."],
    ['He cares (see John 10:11; Psalm 23:1).\n\nRead Psalm 23 at 3:30 today!'],
    ['He says, “I am the good shepherd” (John 10:11).'],
  ]),
);

test('a false citation goes, with the sentence that rests on it', options, () =>
  assertBecomes([
    ['He cares (Hezekiah 3:1). Trust him.', 'He cares. Trust him.'],
    ['He cares (John 3:99; John 10:11).', 'He cares (John 10:11).'],
    ['As John 3:99 teaches, work. Trust him.', 'Trust him.'],
    ['Give alms (Tobit 4:7).', 'Give alms.'],
    [
      '他看顾（约翰福音3:99）。要信（John 10:11）。',
      '他看顾。要信（约翰福音 10:11）。',
      'zh-Hans',
    ],
    ['Te cuida (John 10:11).', 'Te cuida (Juan 10:11).', 'es'],
  ]),
);

test('invented words go, however they are quoted', options, async () => {
  const words = 'God helps those who help themselves';
  for (const prose of [
    ...['""', '“”', "''", '‘’', '«»', '「」', '**'].map(
      ([open, close]) => `${open}${words}${close} (Proverbs 6:6).`,
    ),
    `"${words}." (Proverbs 6:6)`,
    `"${words} (Proverbs 6:6)".`,
    `The Bible says "${words}".`,
    `Proverbs 6:6 says: ${words}.`,
    `Proverbs 6:6 says, ${words}.`,
    `Proverbs 6:6: ${words}.`,
    `As Proverbs 6:6 has it, "${words}`,
    `Proverbs 6:6 has it:\n> ${words}`,
    `Proverbs 6:6 says "Go to the ant.\n${words}."`,
  ]) {
    assert.doesNotMatch(await verified(`Work. ${prose}`), /themselves/, prose);
  }
  assert.equal(
    await verified('"하늘은 스스로 돕는 자를 돕는다"(잠언 6:6).', 'ko'),
    '',
  );
});

test('a quotation takes the words of the passage that it cites', options, () =>
  assertBecomes([
    [
      '"i am THE good shepherd" (John 10:11).',
      '“I am the good shepherd” (John 10:11).',
    ],
    [
      '"I am the good ... his life" (John 10:11).',
      '“I am the good … His life” (John 10:11).',
    ],
    [
      '"The Lord is my shepherd, I lack nothing" (Psalm 23:1).',
      '“The LORD is my shepherd; I shall not want” (Psalm 23:1).',
    ],
    [
      'He said "I am the good shepherd".',
      'He said “I am the good shepherd” (John 10:11).',
    ],
    ['"I am the good shepherd" (Genesis 1:1). Amen.', 'Amen.'],
    ['The word "agape" is **Greek**.', 'The word agape is Greek.'],
    [
      '他说“我是好牧人”（John 10:11）。',
      '他说“我是好牧人”（约翰福音 10:11）。',
      'zh-Hans',
    ],
  ]),
);

test('any prose comes out with no marker or false citation', options, () => {
  const pieces = fc.constantFrom(
    ...[
      'John 10:11',
      'John 3:99',
      'the good shepherd',
      'says:',
      '\ue000',
      '\n',
    ],
    ...' ."“”\'()*>[],。',
  );
  return fc.assert(
    fc.asyncProperty(fc.array(pieces, {maxLength: 25}), async (list) => {
      const prose = await verified(list.join(' '));
      assert.doesNotMatch(prose, /John 3:99|\p{Co}|undefined/u);
    }),
    {seed: 3, numRuns: 500},
  );
});
