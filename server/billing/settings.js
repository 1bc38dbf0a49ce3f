import {z} from 'zod';

export default {
  BILLING: z.enum(['off', 'local'], 'must be off or local').optional(),
};
