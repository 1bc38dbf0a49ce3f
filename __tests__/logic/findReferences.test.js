import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findReferences} from '../../logic/references/find.js';
import {toWire} from '../../logic/references/wire.js';

const citationsIn = (prose, locale) =>
  findReferences(prose, {locales: [locale]}).map(
    ({index, length, ranges, outsideCanon}) =>
      `${prose.slice(index, index + length)} = ` +
      (outsideCanon ? 'outside' : ranges.map(toWire).join(' + ') || 'unreal'),
  );

// prettier-ignore
const CITED = [
  ['en', 'What does Romans 8:28 mean?', 'Romans 8:28 = Romans 8:28'],
  ['en', 'what does romans 8 mean', 'romans 8 = Romans 8'],
  ['en', 'explain mark 4 and jn 3:16', 'mark 4 = Mark 4', 'jn 3:16 = John 3:16'],
  ['en', 'It works for good, Ro 8:28; 9:1. See Is 53:5', 'Ro 8:28; 9:1 = Romans 8:28 + Romans 9:1', 'Is 53:5 = Isaiah 53:5'],
  ['en', '(Gen 1:1, 2 Sam 7:12-13, 16)', 'Gen 1:1 = Genesis 1:1', '2 Sam 7:12-13, 16 = 2 Samuel 7:12-13 + 2 Samuel 7:16'],
  ['en', 'I read John 3:16 to 5 friends', 'John 3:16 = John 3:16'],
  ['en', 'I read Psalm 23, 2 days ago', 'Psalm 23 = Psalm 23'],
  ['en', 'Read Psalm 23. 4 things stand out', 'Psalm 23 = Psalm 23'],
  ['en', '1. John 3:16\n2. Romans 5:8\n3. John 1:1', 'John 3:16 = John 3:16', 'Romans 5:8 = Romans 5:8', 'John 1:1 = John 1:1'],
  ['en', 'Read first John 3:16, then First John 4:8', 'first John 3:16 = 1 John 3:16', 'First John 4:8 = 1 John 4:8'],
  ['en', 'He gave 1 of John 3:16', 'John 3:16 = John 3:16'],
  ['en', 'Hezekiah 3:1, John 3:99 and John 10:11', 'Hezekiah 3:1 = unreal', 'John 3:99 = unreal', 'John 10:11 = John 10:11'],
  ['en', 'See 3 Corinthians 2:14-15 and Romans 17.', '3 Corinthians 2:14-15 = unreal', 'Romans 17 = unreal'],
  ['en', 'In 4 John 1:2 and 3 Peter 1:1', '4 John 1:2 = unreal', '3 Peter 1:1 = unreal'],
  ['en', 'John 3:16, 99.', 'John 3:16 = John 3:16', '99 = unreal'],
  ['en', 'Prayer for the dead (2 Maccabees 12:46)', '2 Maccabees 12:46 = outside'],
  ['es', '¿Qué significa Juan 3,16 y Ezequías 2:4?', 'Juan 3,16 = John 3:16', 'Ezequías 2:4 = unreal'],
  ['pt', 'Leia Jo\u0301 1.21 e At 2:38.', 'Jo\u0301 1.21 = Job 1:21', 'At 2:38 = Acts 2:38'],
  ['pt', 'segundo João 1:1', 'João 1:1 = John 1:1'],
  ['tl', 'Basahin ang Awit 23 at Juan 10:11', 'Awit 23 = Psalm 23', 'Juan 10:11 = John 10:11'],
  ['ko', '로마서 8장 28절은 무슨 뜻인가요', '로마서 8장 28절 = Romans 8:28'],
  ['ko', '사랑(요 3:16)과 히스기야서 3장 1절', '요 3:16 = John 3:16', '히스기야서 3장 1절 = unreal'],
  ['zh-Hans', '请解释约翰福音3:16的意思', '约翰福音3:16 = John 3:16'],
  ['zh-Hans', '诗篇23篇一开始就说，参太5:3', '诗篇23篇 = Psalm 23', '太5:3 = Matthew 5:3'],
  ['zh-Hans', '读了诗篇23:1，3个人都哭了', '诗篇23:1 = Psalm 23:1'],
  ['zh-Hant', '正如希西家書3:1和羅馬書八章二十八節所說', '希西家書3:1 = unreal', '羅馬書八章二十八節 = Romans 8:28'],
];

for (const [locale, prose, ...citations] of CITED) {
  test(`finds the citations in ${JSON.stringify(prose)}`, () => {
    assert.deepEqual(citationsIn(prose, locale), citations);
  });
}

// prettier-ignore
const UNCITED = {
  en: ['we meet at 3:30', 'At 3:30 I wake', 'Sunday 10:30', 'Service 9:15 am', 'my son is 5', 'it is 5:30', 'I am 30', 'Am 30 too old?', 'my job 2 days a week', 'my job 9 to 5', 'I told John 3 times', 'I read Job. 3 friends came', 'born Mar 5', 'Daniel 2020', 'Romans\n1. Pray', 'a ratio of 3:1'],
  es: ['a las 3:30', 'me he 2 veces', 'tengo mi 1 hijo'],
  pt: ['os 12 apóstolos', 'Os 10 mandamentos', 'às 3:30'],
  tl: ['ako at 3 anak', 'bilang 2 taon', 'Alas 3:30'],
  ko: ['오후 3:30에 만나요', '약 3:30', '나 3살', '사진 3장', '일요일 10:30'],
  'zh-Hans': ['大约3:30见', '约翰一个人', '我看了这本书3章', '下午3:30', '约5个人'],
};

for (const [locale, texts] of Object.entries(UNCITED)) {
  test(`takes no everyday ${locale} for a citation`, () => {
    assert.deepEqual(
      texts.flatMap((text) => citationsIn(text, locale)),
      [],
    );
  });
}
