import {findHermesGaps} from '../../scripts/findHermesGaps';

// Line 1 of a script comes from a.js, and line 2 from b.js.
const MAP = {version: 3, sources: ['a.js', 'b.js'], mappings: 'AAAA;ACAA'};

test.each([
  ['crypto.randomUUID()', ['a.js: crypto']],
  ['[]?.toSorted()', ['a.js: toSorted']],
  ['new Intl.Segmenter()', ['a.js: Segmenter']],
  ['/[a--b]/v.test("")', ['a.js: the v flag']],
  ['if (typeof document) document.title;\ndocument.body', ['b.js: document']],
  ['(crypto) => crypto.a + new Map().groupBy + structuredClone(1)', []],
])('in %j it finds %j', (script, gaps) => {
  expect(findHermesGaps(script, MAP)).toEqual(gaps);
});
