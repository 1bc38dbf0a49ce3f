// On the device a set is `{member: the time when it was first added}`.

export const NO_SETS = {activeDays: {}, planDays: {}};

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
