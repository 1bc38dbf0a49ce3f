export const PLAN_DAYS = [1, 2, 3, 4, 5, 6, 7];

/** The first day not yet done, or null for a finished plan. */
export const nextPlanDay = (completedDays) =>
  PLAN_DAYS.find((day) => !completedDays.includes(day)) ?? null;

/** Of the plans under way, the one read last. `progress` is by plan id. */
export const activePlan = (plans, progress) =>
  plans
    .filter(({id}) => progress[id] && nextPlanDay(progress[id].completedDays))
    .sort(
      (a, b) =>
        new Date(progress[b.id].updatedAt) - new Date(progress[a.id].updatedAt),
    )[0] ?? null;
