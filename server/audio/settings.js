import {z} from 'zod';

export default {
  NARRATION: z.enum(['on', 'off'], 'must be on or off').default('on'),
};
