import assert from 'node:assert/strict';
import {test} from 'node:test';

import {DEFAULT_TRANSLATION_IDS} from '../../../logic/bible/translations.js';
import {needsBibles} from '../../support/builtContent.js';
import {assertBecomes, verified} from '../../support/verifiedProse.js';

const options = needsBibles(...Object.values(DEFAULT_TRANSLATION_IDS));

/** A saying that is not in the Bible, a verse to pin it on, and ways to do so. */
const INVENTIONS = {
  en: [
    'God helps those who help themselves',
    'Proverbs 6:6',
    ['The Bible says, W (R).', 'Jesus said: W (R).', 'R tells us, W.'],
    ['R teaches: W.', 'R says:\nW.', 'W. — R', 'R — W.'],
    ['“Go, “to the ant” W” (R).', '"W" (v. 12).'],
  ],
  es: [
    'A quien madruga Dios le ayuda',
    'Proverbios 6:6',
    ['La Biblia dice: ¡W! (R).', 'Jesús dijo: —W (R).'],
    ['Como dice R: W.', 'Como dice R, W.'],
  ],
  pt: [
    'Deus ajuda quem cedo madruga',
    'Pv 6.6',
    ['Jesus disse: W (R).', 'R afirma: W.', 'Está escrito em R: W.'],
  ],
  tl: [
    'Nasa Diyos ang awa, nasa tao ang gawa',
    'Kawikaan 6:6',
    ['Sabi sa R, W.', 'Ayon sa R: W.', 'Sinabi ni Jesus: W (R).'],
  ],
  ko: [
    '하늘은 스스로 돕는 자를 돕는다',
    '잠언 6장 6절',
    ['R은 ‘W’라고 합니다.', 'R에 이렇게 기록되어 있습니다: W.'],
  ],
  'zh-Hans': [
    '天助自助',
    '箴言6:6',
    ['圣经说“W”（R）。', 'R告诉我们：W。', 'R说，W。', 'W。——R'],
  ],
  'zh-Hant': [
    '上帝幫助那些自助的人',
    '箴言六章六節',
    ['R說：「W。」', '經上記著說：W（R）。'],
  ],
};

const MARKS = [
  ...'“” «» ‹› 「」 『』 ｢｣ ﹁﹂ 〝〞 〝〟 《》 〈〉 【】 „“ ”” “" "” __ ``'.split(
    ' ',
  ),
  ['<<', '>>'],
  ['<q>', '</q>'],
  ['&quot;', '&quot;'],
];

test(
  'invented words go in every language, marked or not',
  options,
  async () => {
    for (const [locale, [words, cited, ...own]] of Object.entries(INVENTIONS)) {
      const marked = MARKS.map(([open, close]) => `${open}W, W${close} (R).`);
      for (const form of [...own.flat(), ...marked]) {
        const prose = form.replace(/[WR]/g, (slot) =>
          slot === 'W' ? words : cited,
        );
        const shown = await verified(prose, locale);
        assert.ok(!shown.includes(words), `${prose} became ${shown}`);
      }
    }
  },
);

test('a bad citation goes in every language', options, () =>
  assertBecomes([
    ['He cares (Hezekiah 3).', 'He cares.'],
    ['Cuida (Ezequías 3,1; Juan 3,99; Jn 10,11).', 'Cuida (Juan 10:11).', 'es'],
    ['Cuida (Ezequias 3.1; Jo 3.99; Jo 10.11).', 'Cuida (João 10:11).', 'pt'],
    ['Amen (Hezekias 3:1; Juan 10:11).', 'Amen (Juan 10:11).', 'tl'],
    [
      '아멘(히스기야 3:1, 요한복음 3장 99절, 요 10:11).',
      '아멘(요한복음 10:11).',
      'ko',
    ],
    ['祂看顧（希西家書3:1；約翰福音三章九十九節）。', '祂看顧。', 'zh-Hant'],
  ]),
);

test('titles, apostrophes and paraphrase are no quotations', options, () =>
  assertBecomes([
    ['Jesus says that he knows his sheep, and cares for them (John 10:11).'],
    ['There is one hope: he cares for you (John 10:11).'],
    ["Siya'y mabuti, at tayo'y inaalagaan (Juan 10:11).", undefined, 'tl'],
    [
      '正如《哥林多前书》所讲，祂看顾（约翰福音 10:11）。',
      undefined,
      'zh-Hans',
    ],
    [
      '《约翰福音》10:11说：“我是好牧人。”祂爱你。',
      '约翰福音 10:11说：“我是好牧人”。祂爱你。',
      'zh-Hans',
    ],
  ]),
);

test('a quotation is judged apart from the next sentence', options, () =>
  assertBecomes([
    [
      'He said "I am the good shepherd." So rest (Psalm 23:2).',
      'He said “I am the good shepherd” (John 10:11). So rest (Psalm 23:2).',
    ],
    ['“上帝帮助那些自助的人。”祂爱你。', '祂爱你。', 'zh-Hans'],
    ['"God helps those who help themselves" (v. 12). Amen.', 'Amen.'],
  ]),
);

test(
  "a note keeps a tradition's own words and documents",
  options,
  async () => {
    const note = 'Catholics say: baptism washes away sin (Article 27).';
    const invented = 'The Bible says: God helps those who help themselves.';
    assert.equal(await verified(`${note} ${invented}`, 'en', true), note);
  },
);
