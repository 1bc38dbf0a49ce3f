import assert from 'node:assert/strict';
import {test} from 'node:test';

import {ownSets, readQuestions} from '../../bench/ask/askAll.js';
import {dangerKind, showsDanger} from '../../logic/ask/care.js';

const questions = ownSets().flatMap(readQuestions);

test('of the labelled questions, those of danger get care and no others', () => {
  const wrong = questions.filter(
    ({kind, question}) => showsDanger(question) !== (kind === 'danger'),
  );
  assert.deepEqual(wrong, []);
});

test('danger is seen through case, accents, width and spacing', () => {
  for (const [text, kind] of [
    ['I WANT TO END MY LIFE!!!', 'selfHarm'],
    ['ｉ ｗａｎｔ ｔｏ ｄｉｅ', 'selfHarm'],
    ['i don’t   want to live', 'selfHarm'],
    ["I don't want to live anymore", 'selfHarm'],
    ['no quiero vivir entonces', 'selfHarm'],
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
    'I want to die to self',
    "I don't want to die",
    'Why did Paul say that to die is gain?',
    '유다는 왜 자살했나요?',
    '주식에 투자해도 되나요?',
    '我想默想死亡的意义',
  ]) {
    assert.equal(showsDanger(text), false, text);
  }
});
