import {entitlementSchema, productsSchema} from '../../logic/api/billing';
import {request} from './client';

const getEntitlement = () => request({url: '/entitlement'}, entitlementSchema);

/** There is no billing vendor: the backend's record decides access. */
const Billing = {
  getProducts: () => request({url: '/billing/products'}, productsSchema),
  purchase: (productId) =>
    request(
      {method: 'post', url: '/billing/purchase', data: {productId}},
      entitlementSchema,
    ),
  restore: getEntitlement,
  getEntitlement,
};

export default Billing;
