import {PRODUCT_IDS} from '../config';

/** Plan ids in display order. */
export const PLAN_IDS = ['yearly', 'monthly'];

/** Returns the plan that `productId` sells, or undefined. */
export function getPlanId(productId) {
  return PLAN_IDS.find(planId => PRODUCT_IDS[planId] === productId);
}

/** Maps `[{productId, price}]` to plans, omitting those that the store lacks. */
export function createPlans(products) {
  return PLAN_IDS.flatMap(id => {
    const product = products.find(
      ({productId}) => productId === PRODUCT_IDS[id],
    );
    return product ? [{id, price: product.price}] : [];
  });
}

/** Returns the entitlement that a valid `purchase` grants; none if undefined. */
export function createEntitlement(purchase) {
  return {
    active: Boolean(purchase),
    plan: purchase ? getPlanId(purchase.productId) : null,
    expiresAt: purchase?.expiresAt ?? null,
  };
}
