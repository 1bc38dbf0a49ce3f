// On the device a set is `{member: the time when it was first added}`.

export const NO_SETS = {activeDays: {}, planDays: {}, streakChoices: {}};

/** The union. Sets that gain nothing keep their identity. */
export function addMembers(sets, changes) {
  const united = {...sets};
  let grew = false;
  for (const {collection, record} of changes) {
    const addedAt = united[collection][record.id];
    if (!addedAt || record.updatedAt < addedAt) {
      if (united[collection] === sets[collection]) {
        united[collection] = {...sets[collection]};
      }
      united[collection][record.id] = record.updatedAt;
      grew = true;
    }
  }
  return grew ? united : sets;
}

export const planDayId = (planId, day) => `${planId}/${day}`;

const latestChoice = (streakChoices) =>
  Object.keys(streakChoices)
    .sort()
    .map((id) => id.split('/'))
    .reduce((a, b) => (Number(b[0]) >= Number(a[0]) ? b : a), [0, 'shown']);

export const isStreakHidden = (streakChoices) =>
  latestChoice(streakChoices)[1] === 'hidden';

/** It follows every choice that the device knows of, whatever its clock says. */
export function streakChoiceId(streakChoices, hidden, now) {
  const time = Math.max(now, Number(latestChoice(streakChoices)[0]) + 1);
  return `${time}/${hidden ? 'hidden' : 'shown'}`;
}

/** `{[planId]: {completedDays, startedAt, updatedAt}}` */
export function progressByPlan(planDays) {
  const plans = {};
  for (const id of Object.keys(planDays).sort()) {
    const [planId, day] = id.split('/');
    const time = planDays[id];
    const {completedDays = [], startedAt, updatedAt} = plans[planId] ?? {};
    plans[planId] = {
      completedDays: [...completedDays, Number(day)],
      startedAt: startedAt < time ? startedAt : time,
      updatedAt: updatedAt > time ? updatedAt : time,
    };
  }
  return plans;
}
