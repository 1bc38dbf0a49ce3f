// A slot is `{weekday, time}`: a moment of the week on the device's own clock.

const hourAndMinute = (time) => time.split(':').map(Number);

/** The slots of the enabled reminders; two that coincide give one. */
export function weeklySlots(reminders) {
  const slots = new Map();
  for (const {time, weekdays, enabled} of reminders) {
    for (const weekday of enabled ? weekdays : []) {
      slots.set(`${weekday} ${time}`, {weekday, time});
    }
  }
  return [...slots.values()];
}

/**
 * When the slot next comes after `now`. A time that the clocks skip moves
 * forward with them, and one that they repeat counts the first time only.
 */
export function nextFiring({weekday, time}, now) {
  const onDay = (daysAhead) =>
    new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + daysAhead,
      ...hourAndMinute(time),
    );
  const daysAhead = (weekday - now.getDay() + 7) % 7;
  return onDay(onDay(daysAhead) > now ? daysAhead : daysAhead + 7);
}

/**
 * Whether a weekly repeat from `setFor` misses the slot, as it does in a new
 * time zone or after passing through a skipped hour.
 */
export function hasDrifted(slot, setFor, now) {
  const [hour, minute] = hourAndMinute(slot.time);
  const isOnSlot =
    setFor.getDay() === slot.weekday &&
    setFor.getHours() === hour &&
    setFor.getMinutes() === minute;
  return !isOnSlot && setFor.getTime() !== nextFiring(slot, now).getTime();
}
