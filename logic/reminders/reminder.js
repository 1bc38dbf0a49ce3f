import {z} from 'zod';

// Each weekday of a reminder takes one pending notification. iOS keeps 64,
// and react-native-notify-kit uses at most 60 of them.
export const MAX_REMINDERS = 8;

export const reminderSchema = z.object({
  id: z.string().min(1),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use HH:mm, as in 07:30'),
  // 0 is Sunday.
  weekdays: z
    .array(z.int().min(0).max(6))
    .min(1, 'Choose at least one weekday')
    .transform((days) => [...new Set(days)].sort((a, b) => a - b)),
  enabled: z.boolean(),
});

export const remindersSchema = z
  .array(reminderSchema)
  .max(MAX_REMINDERS, `There can be at most ${MAX_REMINDERS} reminders`);
