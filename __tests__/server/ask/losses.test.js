import assert from 'node:assert/strict';
import {test} from 'node:test';

import {loadLibrary} from '../../../content/ask/library.js';
import {isOnLoss} from '../../../server/ask/library/losses.js';
import {createMatcher} from '../../../server/ask/library/matcher.js';

const match = createMatcher(loadLibrary());

/** The questions, by locale, for which a guide on a loss is not as `wanted`. */
const misread = (wanted, byLocale) =>
  Object.entries(byLocale).flatMap(([locale, questions]) =>
    questions.filter((question) => {
      const {guide, likelyGuide} = match(question, locale);
      return isOnLoss(guide ?? likelyGuide ?? {}) !== wanted;
    }),
  );

const assertDeaths = (byLocale) =>
  assert.deepEqual(misread(true, byLocale), []);
const assertLiving = (byLocale) =>
  assert.deepEqual(misread(false, byLocale), []);

test('an ambiguous wording that goes on to something else is no death', () => {
  assertLiving({
    en: [
      'My daughter passed this semester, how do I thank God?',
      'My son is dead set on leaving the church',
      'I lost my child support',
      'My daughter passed, praise God!',
      'My daughter passed today and I am so proud',
      "I lost my wife's trust",
      'I lost my kids in the custody battle',
      'I lost my wife and kids in the divorce',
      'My son passed and got his license',
      "Why did God take my son's scholarship?",
    ],
    es: [
      'Perdí a mi hijo en el supermercado',
      'Mi esposo se fue hace un año',
      'Mi hijo está muerto de cansancio',
      'Mi hija se murió de risa',
    ],
    pt: [
      'Meu filho não resistiu e voltou para as drogas',
      'Meu filho não resistiu, voltou a beber',
      'Perdi meu marido para outra mulher',
    ],
    tl: [
      'Patay na patay ang anak ko sa boyfriend niya',
      'Nawala ang anak ko sa mall',
      'Namatay ang wifi ng anak ko',
      'Bakit kinuha ng ex ko ang anak ko?',
    ],
    ko: [
      '마트에서 아이를 잃어버렸어요',
      '이혼으로 아이를 잃었어요',
      '엄마가 한국으로 돌아가셨어요',
      '왜 아이를 교회에 데려가야 하나요?',
    ],
    'zh-Hans': ['我儿子懒死了，怎么办', '我失去了孩子的抚养权', '我老公走了'],
  });
});

test('a death that is feared, dreamt or supposed is none', () => {
  assertLiving({
    en: [
      "I fear the loss of my baby, I'm 8 weeks pregnant",
      'I dreamt that my son died',
      'What if my daughter died?',
      "I'm afraid of a miscarriage",
    ],
    es: ['Soñé que mi hijo murió', 'Tengo miedo de la muerte de mi madre'],
    pt: ['Sonhei que minha filha morreu'],
    tl: ['Napanaginipan ko na namatay ang anak ko'],
    ko: ['아이를 잃을까 봐 무서워요', '꿈에서 아들이 죽었어요'],
    'zh-Hans': ['我梦见儿子死了', '我怕失去孩子'],
  });
});

test('an ambiguous wording is a death at the end, or with a time or cause', () => {
  assertDeaths({
    en: [
      'I lost my mom to cancer',
      'I lost my baby last week',
      'My son is dead',
      'My dad passed two years ago and I still cry',
      'I lost my mom last week how do I cope',
      'My wife is gone. The funeral is tomorrow',
    ],
    es: [
      'Perdí a mi hijo en un accidente',
      'Perdí a mi mejor amigo hace un mes',
    ],
    pt: [
      'Meu pai teve um infarto e não resistiu',
      'Perdi minha mãe para o câncer',
    ],
    tl: ['Patay na ang anak ko', 'Nawala si nanay kahapon, bukas ang libing'],
    ko: ['사고로 아들을 잃었어요', '아이를 잃고 너무 힘들어요'],
    'zh-Hans': ['我儿子死了', '我失去了我的孩子', '我爸爸因为癌症走了'],
  });
});

test('a fear or a dream after a death leaves it one', () => {
  assertDeaths({
    en: [
      'I keep dreaming about my mom who died',
      'I am afraid to try again after my miscarriage',
    ],
    es: ['Soñé con mi madre que murió'],
    ko: ['돌아가신 엄마가 꿈에 나와요'],
    'zh-Hans': ['我梦见去世的妈妈'],
  });
});
