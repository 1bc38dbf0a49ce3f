import assert from 'node:assert/strict';
import {test} from 'node:test';

import {activePlan, nextPlanDay, PLAN_DAYS} from '../../logic/pray/plans.js';
import {freeOpensLeft, mayOpenFree} from '../../logic/pray/rules.js';

test('the next day is the first that was skipped', () => {
  assert.equal(nextPlanDay([]), 1);
  assert.equal(nextPlanDay([4, 1, 2]), 3);
  assert.equal(nextPlanDay(PLAN_DAYS), null);
});

test('the active plan is the unfinished one read last', () => {
  const plans = ['work', 'worry', 'grief', 'peace'].map((id) => ({id}));
  const read = (day, completedDays) => ({
    updatedAt: `2026-06-0${day}T08:00:00.000Z`,
    completedDays,
  });
  const progress = {
    work: read(1, [1]),
    worry: read(2, [1]),
    grief: read(3, PLAN_DAYS),
    withdrawn: read(4, [1]),
  };
  assert.equal(activePlan(plans, progress).id, 'worry');
  assert.equal(activePlan(plans, {}), null);
});

test('opens from two devices can pass the limit, and each stays open', () => {
  const opened = ['worry', 'grief', 'morning', 'evening'];
  assert.equal(freeOpensLeft(opened), 0);
  assert.ok(mayOpenFree(opened, 'evening'));
  assert.ok(!mayOpenFree(opened, 'gratitude'));
});
