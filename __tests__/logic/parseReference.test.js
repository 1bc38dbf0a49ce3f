import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {parseReference} from '../../logic/references/parse.js';
import {toWire} from '../../logic/references/wire.js';

function meaningOf(text, locales, translationId) {
  const parsed = parseReference(text, {locales, translationId});
  if (parsed?.kind === 'passage') {
    return parsed.ranges.map(toWire).join(' + ');
  }
  return parsed && `${parsed.kind} ${parsed.book ?? parsed.name}`;
}

/** For each locale, rows of a meaning and the ways in which it is typed. */
// prettier-ignore
const TYPED = {
  en: [
    ['John 3:16', 'jn 3.16', 'John3:16', 'JOHN 3 v 16', 'john 3 16', 'Jn. 3 : 16', 'John 3v16', 'John 3,16', 'Ｊｏｈｎ　３：１６', '(John 3:16).', 'John 3:16b', 'John 3:16-', 'John chapter 3, verse 16', 'St. John 3:16', 'The Gospel according to John 3:16', '\u200bJohn\u00a03:16'],
    ['John 3:16', 'John 3:16 NIV', 'John 3:16 (KJV)', 'John 3:16, esv.', 'John: 3:16'],
    ['John 3:16 + Revelation 21', 'John 3:16; Rv 21'],
    ['1 John 1:9', '1jn 1:9', 'I John 1:9', '1st John 1:9', 'First John 1:9', '1. John 1:9', 'Ⅰ John 1:9', 'first epistle of John 1:9'],
    ['Song of Solomon 1:5', 'Song of Songs 1:5', 'songofsongs 1:5', 'SoS 1:5'],
    ['1 Thessalonians 5:17', '1 Th 5:17', '1thessalon 5:17'],
    ['1 Samuel 3', 'I Sa 3'],
    ['Isaiah 3', 'Isa 3', 'isai 3:'],
    ['Jude 1:20', 'Jude 20', 'Jude 1:20', 'Jude v. 20'],
    ['Jude 1', 'Jude 1'],
    ['Jude 1:1-3', 'Jude 1-3'],
    ['Philemon 1:16', 'Phlm 16'],
    ['Judges 1', 'Judges 1'],
    ['Philippians 4:12 + Philippians 4:19', 'Phil 4:12,19', 'Phil 4.12, 19', 'Phil 4:12 and 19'],
    ['Leviticus 17-18', 'Lev. 17–18', 'Lev 17 to 18', 'Lev 17~18'],
    ['Matthew 9:35-10:1', 'Matthew 9:35–10:1', 'Mt 9.35 — 10.1'],
    ['Psalm 23 + Psalm 24', 'Ps 23, 24', 'Ps 23,24', 'Psalms 23; 24'],
    ['Genesis 1:1 + 2 Samuel 3:4', 'Gen 1:1, 2 Sam 3:4', 'Gen 1:1 and II Samuel 3:4'],
    ['Genesis 50:26-Exodus 1:2', 'Gen 50:26 - Ex 1:2'],
    ['John 3:34-36', 'John 3:34ff'],
    ['book 18', 'job'],
    ['book 41', 'mark'],
    ['book 44', 'acts'],
    ['outsideCanon Tobit', 'Tobit 4:15', 'tobit'],
    ['outsideCanon 2 Maccabees', 'II Macc 12:46'],
    ['outsideCanon Wisdom', 'Wisdom 3:1'],
    [null, 'Jude 26', 'John 3:99', 'John 22', 'John 0', 'John 3:0', 'John 3:18-16', 'John 3:1016', 'Psalm 151', 'Ju 3', 'Hezekiah 3:1', '3 Peter 1', 'John 3:16 love', 'is', 'son', 'wisdom', '"mark"', '', '3:16'],
  ],
  es: [
    ['Genesis 1:1', 'Génesis1:1', 'genesis 1,1', 'Ge\u0301nesis 1, 1', 'GÉN. 1.1'],
    ['Jeremiah 29:11', 'Jer 29:11 RVR1960', 'Jeremías 29:11 (RV 60)', 'Jeremías, 29, 11'],
    ['Psalm 23', 'Sal 23', 'Salmo 23'],
    ['1 John 4:8', 'Primera de Juan 4:8', '1ra Juan 4:8', '1.ª de Juan 4,8', '1° Juan 4:8'],
    ['John 3:16 + John 3:18', 'Jn 3,16.18', 'San Juan 3:16 y 18'],
    ['John 3:16-4:2', 'Jn 3,16-4,2'],
    ['John 3:16-18', 'Juan capítulo 3 versículos 16 al 18'],
    ['Romans 8:28', 'Romans 8:28'],
    [null, 'Sal 23,7'],
  ],
  pt: [
    ['Job 1:1', 'Jó 1:1', 'JO\u0301 1:1'],
    ['John 1:1', 'Jo 1:1', 'Joao 1.1', 'São João 1,1'],
    ['Jonah 1:1', 'Jn 1:1'],
    ['1 John 1:9', '1ª João 1:9', 'Primeira carta de João 1:9'],
    ['2 Kings 2:11', '2º Reis 2:11', 'II Rs 2.11'],
    ['Acts 1:8 + Acts 2:38', 'At 1.8; 2.38', 'At 1:8; At 2:38'],
    ['outsideCanon Tobias', 'Tobias 4'],
    ['book 18', 'Jó'],
  ],
  tl: [
    ['1 Corinthians 13', '1 Korinto 13 MBB'],
    ['John 3:16', 'Juan 3:16', 'Juan kabanata 3 talata 16'],
    ['Psalm 23', 'Mga Awit 23', 'Awit 23'],
    ['Revelation 21:4', 'Pahayag 21:4'],
    ['1 Corinthians 13:4', '1 Mga Taga-Corinto 13:4', 'Unang Corinto 13:4', '1 taga corinto 13:4'],
    ['Song of Solomon 2:1', 'Awit ng mga Awit 2:1'],
  ],
  ko: [
    ['Romans 8:28', '로마서 8장 28절 말씀', '롬 8:28 (개역개정)'],
    ['John 3:16', '요한복음 3장 16절', '요한 복음 제3장16절', '요 3장 16', '요한복음 삼장 십육절', '요한복음 3장 16절'.normalize('NFD')],
    ['John 3:16-18', '요 3:16~18', '요한복음 3장 16-18절', '요한복음 3장 16절부터 18절까지'],
    ['Genesis 3:5', '창3:5'],
    ['1 Samuel 1:1', '삼상 1:1', '사무엘 상 1:1'],
    ['3 John 1:2', '요삼 1:2', '요한3서 2절'],
    ['Psalm 23', '시편 23편'],
    ['Psalm 23:1', '시 23편 1절'],
    [null, '말', '목자'],
  ],
  'zh-Hans': [
    ['John 3:16', '约翰福音3章16节', '約翰福音三章十六節', '约3：16', '约三16', '约三章十六节', '《约翰福音》第3章第16节。'],
    ['John 21', '约二十一章'],
    ['3 John 1:2', '约翰三书2节', '约叁1:2'],
    ['Psalm 23', '诗篇23篇', '詩篇第二十三篇', '诗廿三'],
    ['Psalm 119:105', '诗篇一百一十九篇一百零五节', '诗一一九105'],
    ['Matthew 5:3-12', '马太5章3至12节', '太5:3～12'],
    ['Matthew 5:3 + Matthew 5:9', '太5:3、9'],
    [null, '爱', '书'],
  ],
};

for (const [locale, rows] of Object.entries(TYPED)) {
  describe(`references typed in ${locale}`, () => {
    for (const [meaning, ...texts] of rows) {
      test(meaning ?? 'what is no reference', () => {
        assert.deepEqual(
          texts.map((text) => [text, meaningOf(text, [locale])]),
          texts.map((text) => [text, meaning]),
        );
      });
    }
  });
}

test('locales are tried in order, and as typed before accents are folded', () => {
  assert.equal(meaningOf('Jn 1:1', ['en', 'pt']), 'John 1:1');
  assert.equal(meaningOf('Jn 1:1', ['pt', 'en']), 'Jonah 1:1');
  assert.equal(meaningOf('Jó 1:1', ['en', 'pt']), 'Job 1:1');
});

test('a verse that only one translation numbers exists in it alone', () => {
  assert.equal(meaningOf('Romans 14:24', ['en'], 'web'), 'Romans 14:24');
  assert.equal(meaningOf('Romans 14:24', ['en'], 'kjv'), null);
  assert.equal(meaningOf('Romans 14:27', ['en'], 'web'), null);
  assert.equal(meaningOf('3 John 15', ['en'], 'krv'), '3 John 1:15');
  assert.equal(meaningOf('3 John 15', ['en']), null);
});

test('a KJV number that a translation lacks leads to the same words', () => {
  assert.equal(meaningOf('Jonás 1:17', ['es'], 'rv1909'), 'Jonah 2:1');
  assert.equal(meaningOf('Jonás 2:1', ['es'], 'rv1909'), 'Jonah 2:1');
  assert.equal(meaningOf('Rom 16:25-27', ['en'], 'web'), 'Romans 14:24-26');
  assert.equal(meaningOf('Rom 16:20-27', ['en'], 'web'), 'Romans 16:20-27');
});
