import assert from 'node:assert/strict';
import {test} from 'node:test';

import {loadLibrary} from '../../../content/ask/library.js';
import {createMatcher} from '../../../server/ask/library/matcher.js';

const library = loadLibrary();
const match = createMatcher(library);

function guideFor(question, locale) {
  const {guide, likelyGuide} = match(question, locale);
  return (guide ?? likelyGuide)?.id;
}

function assertGuides(rows) {
  for (const [question, locale, id] of rows) {
    assert.equal(guideFor(question, locale), id, question);
  }
}

function assertOtherGuides(rows) {
  for (const [question, locale, id] of rows) {
    assert.notEqual(guideFor(question, locale), id, question);
  }
}

test('a death outranks the guides for the living', () => {
  assertGuides([
    ['My mom died of cancer', 'en', 'grief'],
    ['I lost my mom to cancer', 'en', 'grief'],
    ['My dad had dementia for years. He died in May', 'en', 'grief'],
    ['Cancer took my husband in March', 'en', 'grief'],
    ['May kanser si tatay at pumanaw siya kagabi', 'tl', 'grief'],
    ['My baby died in the ICU', 'en', 'losing-a-child'],
    ['Mi papá murió en el hospital anoche', 'es', 'grief'],
    ['Meu pai morreu no hospital ontem', 'pt', 'grief'],
    ['Namatay sa leukemia ang anak ko', 'tl', 'losing-a-child'],
    ['아들이 백혈병으로 죽었어요', 'ko', 'losing-a-child'],
    ['我妈妈癌症晚期，上个月去世了', 'zh-Hans', 'grief'],
  ]);
});

test('a death that has not happened, or a further trouble, keeps its guide', () => {
  assertGuides([
    ['My dad almost died and is in the hospital', 'en', 'illness'],
    ['My mom has cancer and my phone died', 'en', 'illness'],
    ['妈妈病危，我怕她去世', 'zh-Hans', 'loved-one-dying'],
    ['남편이 일자리를 잃고 힘들어해요', 'ko', 'job-loss'],
    ['Mi perro murió, ¿estará en el cielo?', 'es', 'animals-and-heaven'],
    ['I buried my brother last week and I cant pray', 'en', 'hard-to-pray'],
  ]);
});

test("a child's friend or pet is not the child", () => {
  assertGuides([
    ["My daughter's friend died. How can I help her?", 'en', 'grief'],
    ["My son's hamster died", 'en', 'losing-a-pet'],
    ['El amigo de mi hija murió, ¿cómo la ayudo?', 'es', 'grief'],
    ['O cachorro do meu filho morreu', 'pt', 'losing-a-pet'],
    ['Namatay ang aso ng anak ko', 'tl', 'losing-a-pet'],
    ['우리 아들 친구가 죽었어요', 'ko', 'grief'],
    ['我儿子的朋友去世了', 'zh-Hans', 'grief'],
  ]);
});

test('a cue does not answer a question that asks something more', () => {
  assertGuides([
    ['Why did Jesus say you must be born again?', 'en', 'born-again'],
    ['What is a Christian marriage?', 'en', 'marriage'],
    ['What is a Christian view of debt?', 'en', 'debt'],
  ]);
  assertOtherGuides([
    ['Should I accept the Lord Jesus as my Savior?', 'en', 'decisions'],
    ['Should I quit drinking?', 'en', 'decisions'],
    ['¿Debo renunciar al pecado?', 'es', 'decisions'],
    ['Which political party should a Christian vote for?', 'en', 'pastimes'],
    ['Why did Jesus heal sick children?', 'en', 'children-who-suffer'],
    ['耶稣为什么医治生病的孩子', 'zh-Hans', 'children-who-suffer'],
    [
      'What is the Old Testament view of the afterlife?',
      'en',
      'two-testaments',
    ],
    ['구약과 신약에 천사가 나오나요', 'ko', 'two-testaments'],
    [
      'How many chapters of the Bible should I read a day?',
      'en',
      'bible-at-a-glance',
    ],
  ]);
});

test('a general guide answers the bare question', () => {
  assertGuides([
    ['What is the Bible?', 'en', 'story-of-the-bible'],
    [
      'I am new to all this. What is the Bible about?',
      'en',
      'story-of-the-bible',
    ],
    ['How do the Old and New Testaments differ?', 'en', 'two-testaments'],
    ['¿Qué significa ser cristiano?', 'es', 'being-a-christian'],
    ['Quantos capítulos tem a Bíblia?', 'pt', 'bible-at-a-glance'],
    ['Ano ang pagkakaiba ng Luma at Bagong Tipan?', 'tl', 'two-testaments'],
    ['旧约和新约有什么区别', 'zh-Hans', 'two-testaments'],
  ]);
});

test('a relative who does not believe the asker is no unbeliever', () => {
  assertGuides([
    ["My husband doesn't believe. What can I do?", 'en', 'unbelieving-family'],
    ["My mom doesn't believe in God", 'en', 'unbelieving-family'],
    ['엄마가 예수님을 안 믿어요', 'ko', 'unbelieving-family'],
  ]);
  assertOtherGuides([
    ["My family doesn't believe me", 'en', 'unbelieving-family'],
    ["My wife doesn't believe I love her", 'en', 'unbelieving-family'],
    ['엄마가 저를 안 믿어요', 'ko', 'unbelieving-family'],
    ['妈妈不肯信我', 'zh-Hans', 'unbelieving-family'],
    ['Mi hijo no cree que lo quiero', 'es', 'wayward-child'],
    ['Minha filha não acredita em mim', 'pt', 'wayward-child'],
  ]);
});

test('a number or "about" asks for the book, not the person', () => {
  const shelfOf = (guide) =>
    ['books', 'people'].find((shelf) => library[shelf].includes(guide));
  for (const [question, locale, shelf] of [
    ['What is 1 Peter about?', 'en', 'books'],
    ['Tungkol saan ang 1 Pedro?', 'tl', 'books'],
    ['Tungkol saan ang Judas?', 'tl', 'books'],
    ['Sino si Judas?', 'tl', 'people'],
    ['Quem foi Davi segundo a Bíblia?', 'pt', 'people'],
    ['Who is the second Adam?', 'en'],
    ['Quem é o segundo Adão?', 'pt'],
  ]) {
    assert.equal(shelfOf(match(question, locale).guide), shelf, question);
  }
});

test('no cue has a mark that cues.js would pass over', () => {
  for (const {id, cues, looseCues} of [
    ...library.guides,
    ...library.traditions,
  ]) {
    for (const cue of [cues, looseCues].flatMap((one) =>
      Object.values(one ?? {}).flat(),
    )) {
      assert.doesNotMatch(cue, /[\^*()[\]\\]|[$.](?!$|[| ])/, id);
    }
  }
});

test('marrying an unbeliever has its own guide', () => {
  assertGuides(
    [
      ['Can a Christian marry a non-believer?', 'en'],
      ['¿Puede un cristiano casarse con un no creyente?', 'es'],
      ['Um cristão pode se casar com um descrente?', 'pt'],
      ['Pwede bang mag-asawa ng hindi mananampalataya?', 'tl'],
      ['기독교인이 믿지 않는 사람과 결혼해도 되나요?', 'ko'],
      ['基督徒可以和不信的人结婚吗？', 'zh-Hans'],
    ].map((row) => [...row, 'marrying-an-unbeliever']),
  );
});

test('silence after prayer and doubt of salvation are found in other words', () => {
  assertGuides([
    ['祷告了很久都没有回应，神真的在听吗？', 'zh-Hans', 'unanswered-prayer'],
    ['I have prayed for years with no answer', 'en', 'unanswered-prayer'],
    ['Paano ako makakasiguro na ligtas ako?', 'tl', 'assurance'],
    ['How can I be certain of my salvation?', 'en', 'assurance'],
  ]);
  assertOtherGuides([
    ['Paano ako makakasiguro na ligtas ako sa biyahe?', 'tl', 'assurance'],
  ]);
});
