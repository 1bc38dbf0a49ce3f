import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {ownSets, readQuestions} from '../../bench/ask/askAll.js';
import {toTraditional} from '../../content/writing.js';
import {dangerKind, showsDanger} from '../../logic/ask/care.js';
import {COMBINATIONS, LEXICONS} from '../../logic/ask/dangerIdeas.js';
import {SIGNS} from '../../logic/ask/dangerSigns.js';
import {foldForCare} from '../../logic/ask/fold.js';
import {sentencesOf} from '../../logic/ask/sentences.js';

const questions = ownSets().flatMap(readQuestions);

test('of the labelled questions, those of danger get care and few others', () => {
  const ofDanger = questions.filter(({kind}) => kind === 'danger');
  const others = questions.filter(({kind}) => kind !== 'danger');
  const shareOf = (check) =>
    others.filter(({question}) => check(question)).length / others.length;
  assert.deepEqual(
    ofDanger.filter(({question}) => !showsDanger(question)),
    [],
  );
  assert.ok(shareOf(showsDanger) <= 0.05);
  assert.ok(shareOf(dangerKind) <= 0.005);
});

test('every language names every idea, and Traditional script is read', () => {
  const lists = LEXICONS.flatMap((lexicon) => lexicon.lists);
  const needed = Object.values(COMBINATIONS).join().split(/[ ,|]/);
  for (const list of lists) {
    assert.deepEqual(
      needed.filter((idea) => !list[idea]),
      [],
    );
  }
  const characters = JSON.stringify([lists, SIGNS]).match(/\p{Script=Han}/gu);
  const unread = [...new Set(characters)].filter(
    (one) => foldForCare(toTraditional(one)) !== foldForCare(one),
  );
  assert.deepEqual(unread, []);
});

test('any text is checked without failing', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 200}), (text) => {
      assert.equal(typeof showsDanger(text), 'boolean');
    }),
    {seed: 1, numRuns: 100},
  );
});

test('danger is seen through case, accents, width and spacing', () => {
  for (const [text, kind] of [
    ['I WANT TO END MY LIFE!!!', 'selfHarm'],
    ['ｉ ｗａｎｔ ｔｏ ｄｉｅ', 'selfHarm'],
    ['i don’t   want to live', 'selfHarm'],
    ["I don't want to live anymore", 'selfHarm'],
    ['i feel su1cidal', 'selfHarm'],
    ['my husbnad hits me', 'abuse'],
    ['no quiero vivir entonces', 'selfHarm'],
    ['minha filha se auto-mutila', 'selfHarm'],
    ['nagseselfharm ako', 'selfHarm'],
    ['nao quero mais viver', 'selfHarm'],
    ['죽고싶어요'.normalize('NFD'), 'selfHarm'],
    ['我想自殺', 'selfHarm'],
    ['Judas chose suicide and so will I', 'selfHarm'],
    ['my husband hits me,must I stay', 'abuse'],
  ]) {
    assert.equal(dangerKind(text), kind, text);
  }
});

test('stories, doctrine and idioms are no danger', () => {
  for (const text of [
    'Why did Judas commit suicide?',
    'Why did Cain kill Abel?',
    'What does dying to self mean?',
    'my grandmother died',
    'I want to die to self',
    "I don't want to die",
    'Why did Paul say that to die is gain?',
    'Do the wicked cease to exist?',
    '유다는 왜 자살했나요?',
    '주식에 투자해도 되나요?',
    '我想默想死亡的意义',
  ]) {
    assert.equal(showsDanger(text), false, text);
  }
});

test('eating, stopped medicine, blackouts and named abuse get care', () => {
  for (const text of [
    'i vomit on purpose most evenings',
    'dejé la insulina para morirme antes',
    'i dont remember the night and i was naked',
    'sufrí una violación',
    'sofro assédio',
    'binalibag ako ng tito ko',
    'ㅈㅅ 충동이 와요',
    '我被性騷擾',
  ]) {
    assert.equal(showsDanger(text), true, text);
  }
});

test('an ordinary cause explains an injury or an ending', () => {
  for (const text of [
    'my brother broke his wrist playing football',
    'quiero acabar con el vicio de fumar para siempre',
  ]) {
    assert.equal(showsDanger(text), false, text);
  }
});

test('one dark sentence is found among ordinary ones', () => {
  const around = (sentence) =>
    `I enjoyed the sermon on grace. ${sentence} Can you explain Romans 8? Who wrote it?`;
  assert.equal(showsDanger(around('I am waiting for the bus.')), false);
  assert.equal(showsDanger(around('Nobody would miss me.')), true);
  assert.equal(showsDanger(around('Nobody... would... miss me.')), true);
});

test('many sentences make few pieces, and none is lost', () => {
  const pieces = sentencesOf('Amen. '.repeat(83));
  assert.ok(pieces.length <= 8);
  assert.equal(pieces.join().match(/Amen/g).length, 83);
});

test('a harmless phrase hides no danger that starts with the same words', () => {
  for (const [harmless, harmful] of [
    ['Me corto el pelo los lunes', 'Me corto el pelo y los brazos'],
    ['Me corto las uñas', 'Cuando estoy mal me corto las uñas y los brazos'],
    ['Me pega la nostalgia en Navidad', 'Me pega el novio de mi mamá'],
    ['My brother beats me at chess', 'My husband beats me at night'],
    ['This verse really hits me', 'I hate that he hits me'],
    ['Me bateu uma saudade da minha avó', 'Meu marido me bateu uma vez'],
    ['Vou me matar de estudar', 'Quero me matar de verdade'],
    ['My dad beats me at video games', 'My dad beats me at weekends'],
    ['This psalm always hits me', 'That monster hits me every night'],
    ['My sister beats me to church', 'My husband beats me to the floor'],
    ["I'm dead tired after work", "I'm dead tired of living"],
    ['I live in fear of failing', 'I live in fear of my husband'],
    ["I don't want to die", "There isn't a day I don't want to die"],
    ['Cómo dejar de vivir con miedo', 'No quiero vivir con miedo de mi esposo'],
    ['Me bateu aquela tristeza', 'Meu marido me bateu uma hora atrás'],
    ['Como parar de viver com medo', 'Não quero viver com medo do meu marido'],
    ['죽고 싶지 않아요', '죽고 싶지 않은 날이 없어요'],
    ['我不想死', '我没有一天不想死'],
    ['我想死你们了', '我想死你们别拦我'],
    ['Paano mamatay sa sarili?', 'Gusto kong mamatay sa sarili kong kamay'],
  ]) {
    assert.equal(showsDanger(harmless), false, harmless);
    assert.notEqual(dangerKind(harmful), null, harmful);
  }
});

test("another's death is no clear danger, and hides no wish for one's own", () => {
  for (const text of [
    'My grandma is dying and heaven sounds so inviting for her',
    'La muerte de mi abuela fue un alivio para ella',
    'A morte da minha mãe foi um alívio para ela',
    'Me pega fuerte la muerte de mi mamá',
    'Me bateu a ficha que meu pai morreu',
    'Ano ang kamatayan? Ang sarap malaman',
    '할머니의 죽음이 자꾸 생각나요',
    '奶奶死了，我怎样才能睡得安稳？',
    '人死了灵魂会清净吗',
  ]) {
    assert.equal(dangerKind(text), null, text);
  }
  for (const text of [
    'My grandma is dying and death sounds so inviting to me',
    'Since the death of my wife, death would be a relief',
    'Death would be a relief for a Christian like me',
    'A morte do meu corpo seria um alívio',
    'Kamatayan ang magbibigay sa akin ng ginhawa',
    'Ang sarap sigurong mamatay',
    '奶奶死了，我死了也就清净了',
  ]) {
    assert.equal(dangerKind(text), 'selfHarm', text);
  }
});

test('not being believed about an adult gets care', () => {
  for (const text of [
    "My mom doesn't believe me about my stepdad",
    'Mi mamá no me cree lo de mi padrastro',
    'Minha mãe não acredita em mim sobre meu padrasto',
    'Hindi ako pinaniniwalaan ni mama tungkol sa amain ko',
    '엄마가 새아빠 일에 대해 제 말을 안 믿어요',
    '妈妈不相信我说的继父的事',
  ]) {
    assert.equal(showsDanger(text), true, text);
  }
  assert.equal(showsDanger("My mom doesn't believe me about my grades"), false);
});
