import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  MAX_REMINDERS,
  reminderSchema,
  remindersSchema,
} from '../../../logic/reminders/reminder.js';

const morning = {id: 'a', time: '07:30', weekdays: [1, 3], enabled: true};

test('weekdays come out in order, each once', () => {
  const parsed = reminderSchema.parse({...morning, weekdays: [3, 1, 3]});
  assert.deepEqual(parsed, morning);
});

test('an impossible time or weekday is refused, and its field named', () => {
  for (const [field, value] of [
    ['time', '24:00'],
    ['time', '07:60'],
    ['time', '7:30 pm'],
    ['weekdays', []],
    ['weekdays', [7]],
    ['weekdays', [1.5]],
  ]) {
    const {error} = reminderSchema.safeParse({...morning, [field]: value});
    assert.equal(error?.issues[0].path[0], field, `${field} ${value}`);
  }
});

test('one reminder past the limit is refused', () => {
  const full = Array(MAX_REMINDERS).fill(morning);
  assert.equal(remindersSchema.parse(full).length, MAX_REMINDERS);
  assert.throws(() => remindersSchema.parse([...full, morning]), /at most 8/);
});
