import {z} from 'zod';

export const planParamsSchema = z.object({id: z.string().max(100)});

const planSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  topic: z.string(),
  adaptedFrom: z.string(),
  freeTier: z.boolean(),
});

export const planListSchema = z.array(planSummarySchema);

/** `passage` is a KJV reference. `source` is the place in the book, in English. */
export const planSchema = planSummarySchema.extend({
  days: z.array(
    z.object({
      title: z.string(),
      passage: z.string(),
      source: z.string(),
      reading: z.string(),
      practice: z.string(),
      prayer: z.string(),
    }),
  ),
});
