import {z} from 'zod';

const productIdSchema = z.enum(['weekly', 'monthly', 'yearly']);

export const purchaseSchema = z.object({productId: productIdSchema});

/** With `local` a purchase takes no money; with `off` none can be made. */
export const productsSchema = z.object({
  billing: z.enum(['off', 'local']),
  products: z.array(z.object({id: productIdSchema})),
});

export const entitlementSchema = z.object({
  source: z.enum(['none', 'personal', 'church']),
  expiresAt: z.iso.datetime().nullable(),
});
