import {z} from 'zod';

import {CODE_LENGTH, normalizeCode} from '../access/codes.js';
import {rule} from './common.js';

const CODE = new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`);

export const joinChurchSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeCode)
    .refine(
      (code) => CODE.test(code),
      rule(
        'unknown_code',
        `A church code has ${CODE_LENGTH} letters and digits.`,
      ),
    ),
});

const membershipSchema = z.object({
  name: z.string(),
  activeUntil: z.iso.date(),
});

export const administeredChurchSchema = membershipSchema.extend({
  id: z.string(),
  code: z.string(),
  memberCount: z.int(),
  seatLimit: z.int(),
});

export const myChurchesSchema = z.object({
  membership: membershipSchema.nullable(),
  administered: z.array(administeredChurchSchema),
});

export const churchParamsSchema = z.object({id: z.uuid()});
