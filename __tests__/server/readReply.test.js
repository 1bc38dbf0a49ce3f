import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';
import {z} from 'zod';

import {readReply} from '../../server/model/readReply.js';

const schema = z.object({text: z.string()});
const runs = {seed: 7, numRuns: 500};

const texts = fc
  .array(
    fc.constantFrom(
      '{',
      '}',
      '"',
      '\\',
      '```',
      '</think>',
      '<think>',
      '\n',
      'a',
      '한',
    ),
  )
  .map((pieces) => pieces.join(''));

const WRAPPINGS = [
  (json) => json,
  (json) => `\`\`\`json\n${json}\n\`\`\``,
  (json) => `<think>Perhaps {"text": "draft"} or "{</think>\n${json}`,
  (json) => `The opening tag was in the prompt. {\n</think>${json}`,
  (json) => `Here is {my} reply: ${json} I hope it helps.`,
];

test('the object is found inside any wrapping, whatever its text holds', () =>
  fc.assert(
    fc.property(texts, fc.constantFrom(...WRAPPINGS), (text, wrap) => {
      assert.deepEqual(readReply(wrap(JSON.stringify({text})), schema), {text});
    }),
    runs,
  ));

test('a reply that is cut off anywhere is not read', () =>
  fc.assert(
    fc.property(texts, fc.nat(), (text, cut) => {
      const json = JSON.stringify({text});
      assert.equal(readReply(json.slice(0, cut % json.length), schema), null);
    }),
    runs,
  ));

test('anything else gives null or an object of the right shape', () =>
  fc.assert(
    fc.property(fc.oneof(texts, fc.json(), fc.anything()), (content) => {
      const reply = readReply(content, schema);
      assert.ok(reply === null || typeof reply.text === 'string');
    }),
    runs,
  ));

test('a reply that is too long or too deep is not read', () => {
  const deep = '['.repeat(25_000) + ']'.repeat(25_000);
  assert.equal(readReply(`{"text": ${deep}}`, schema), null);
  assert.equal(readReply(`{"text": "${'a'.repeat(60_000)}"}`, schema), null);
});

test('a draft in unfinished thinking is no reply', () => {
  assert.equal(readReply('<think>{"text": "draft"}', schema), null);
});

test('control characters and broken pairs are cleaned', () => {
  assert.deepEqual(readReply('{"text": "a\\u0000b\\ud800"}', schema), {
    text: 'a b\ufffd',
  });
});
