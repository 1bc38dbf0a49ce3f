import assert from 'node:assert/strict';
import {test} from 'node:test';

import fc from 'fast-check';

import {isStreakHidden, streakChoiceId} from '../../logic/sync/sets.js';

test('the streak shows until it is hidden', () => {
  assert.equal(isStreakHidden({}), false);
});

test('the latest choice holds, however the clock jumps', () => {
  const choice = fc.tuple(fc.boolean(), fc.nat({max: 2 ** 41}));
  fc.assert(
    fc.property(fc.array(choice), (choices) => {
      const made = {};
      for (const [hidden, now] of choices) {
        made[streakChoiceId(made, hidden, now)] = 'added';
        assert.equal(isStreakHidden(made), hidden);
      }
    }),
    {seed: 1},
  );
});

test('two devices that choose at one instant agree', () => {
  const [hide, show] = [true, false].map((to) => streakChoiceId({}, to, 5));
  assert.equal(
    isStreakHidden({[hide]: 'added', [show]: 'added'}),
    isStreakHidden({[show]: 'added', [hide]: 'added'}),
  );
});
