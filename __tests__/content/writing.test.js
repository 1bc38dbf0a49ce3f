import assert from 'node:assert/strict';
import {test} from 'node:test';
import {inLocale, toTraditional} from '../../content/writing.js';

test('zh-Hant is derived through arrays and objects', () => {
  const byLocale = {
    en: 'Love',
    'zh-Hans': {days: [{n: 1, text: '爱'}], to: null},
  };
  assert.equal(inLocale(byLocale, 'en'), 'Love');
  assert.deepEqual(inLocale(byLocale, 'zh-Hant'), {
    days: [{n: 1, text: '愛'}],
    to: null,
  });
});

test('church vocabulary comes out as churches write it', () => {
  for (const [simplified, traditional] of [
    ['感谢祢，我在祢的平安里', '感謝祢，我在祢的平安裡'],
    ['在神里面，在基督里', '在神裡面，在基督裡'],
    ['走了二里路，有十公里', '走了二里路，有十公里'],
    ['三天后复活，以后升天', '三天後復活，以後升天'],
    ['王后以斯帖', '王后以斯帖'],
    ['你要尽心尽性爱主', '你要盡心盡性愛主'],
    ['好牧人为羊舍命', '好牧人為羊捨命'],
    ['每日灵修，修道院', '每日靈修，修道院'],
    ['借着基督，借钱给人', '藉著基督，借錢給人'],
    ['这是为你们舍的，爱邻舍', '這是為你們捨的，愛鄰舍'],
    ['显明了造物主', '顯明了造物主'],
    ['见[[John 3:16]]', '見[[John 3:16]]'],
  ]) {
    assert.equal(toTraditional(simplified), traditional);
  }
});
