import {PRODUCT_IDS} from '../../src/config';
import {createAppStoreBilling} from '../../src/platform/app_store_billing';

const INACTIVE = {active: false, plan: null, expiresAt: null};

const createTransaction = fields => ({
  id: '2000000001',
  productId: PRODUCT_IDS.yearly,
  isVerified: true,
  isRevoked: false,
  isUpgraded: false,
  expiresAt: 1830000000000,
  ...fields,
});

const createNativeError = code => Object.assign(new Error(code), {code});

function createBilling({current = [], unfinished = []} = {}) {
  const nativeModule = {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getCurrentTransactions: jest.fn(async () => current),
    getUnfinishedTransactions: jest.fn(async () => unfinished),
    finishTransaction: jest.fn(async () => {}),
    syncTransactions: jest.fn(async () => {}),
  };
  return {nativeModule, billing: createAppStoreBilling(nativeModule)};
}

test('lists the yearly plan first, at the prices of the store', async () => {
  const {nativeModule, billing} = createBilling();
  nativeModule.getProducts.mockResolvedValue([
    {productId: PRODUCT_IDS.monthly, price: '¥300'},
    {productId: PRODUCT_IDS.yearly, price: '¥2,400'},
  ]);
  expect(await billing.getPlans()).toEqual([
    {id: 'yearly', price: '¥2,400'},
    {id: 'monthly', price: '¥300'},
  ]);
});

test('omits a plan that the store does not return', async () => {
  const {nativeModule, billing} = createBilling();
  nativeModule.getProducts.mockResolvedValue([
    {productId: PRODUCT_IDS.monthly, price: '$2.49'},
  ]);
  expect(await billing.getPlans()).toEqual([{id: 'monthly', price: '$2.49'}]);
});

test('a verified current transaction grants its plan', async () => {
  const {billing} = createBilling({current: [createTransaction()]});
  expect(await billing.getEntitlement()).toEqual({
    active: true,
    plan: 'yearly',
    expiresAt: 1830000000000,
  });
});

test('a transaction in its grace period grants access after expiresAt', async () => {
  const {billing} = createBilling({
    current: [createTransaction({expiresAt: 1})],
  });
  expect((await billing.getEntitlement()).active).toBe(true);
});

test.each([
  ['unverified', {isVerified: false}],
  ['revoked', {isRevoked: true}],
  ['replaced', {isUpgraded: true}],
  ['for another product', {productId: 'com.example.other'}],
])('a transaction that is %s grants nothing', async (description, fields) => {
  const {billing} = createBilling({current: [createTransaction(fields)]});
  expect(await billing.getEntitlement()).toEqual(INACTIVE);
});

test('an entitlement check finishes only verified transactions', async () => {
  const {nativeModule, billing} = createBilling({
    unfinished: [
      createTransaction({id: '1'}),
      createTransaction({id: '2', isVerified: false}),
    ],
  });
  await billing.getEntitlement();
  expect(nativeModule.finishTransaction.mock.calls).toEqual([['1']]);
});

test('a purchase grants its plan and finishes its transaction', async () => {
  const {nativeModule, billing} = createBilling();
  const transaction = createTransaction({productId: PRODUCT_IDS.monthly});
  nativeModule.purchase.mockResolvedValue({status: 'success', transaction});
  expect(await billing.purchase('monthly')).toMatchObject({
    isPending: false,
    entitlement: {active: true, plan: 'monthly'},
  });
  expect(nativeModule.purchase).toHaveBeenCalledWith(PRODUCT_IDS.monthly);
  expect(nativeModule.finishTransaction).toHaveBeenCalledWith(transaction.id);
});

test('an unverified purchase is rejected and left unfinished', async () => {
  const {nativeModule, billing} = createBilling();
  nativeModule.purchase.mockResolvedValue({
    status: 'success',
    transaction: createTransaction({isVerified: false}),
  });
  await expect(billing.purchase('yearly')).rejects.toMatchObject({
    code: 'unverified',
  });
  expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
});

test('a pending purchase grants nothing', async () => {
  const {nativeModule, billing} = createBilling();
  nativeModule.purchase.mockResolvedValue({status: 'pending'});
  expect(await billing.purchase('yearly')).toEqual({
    isPending: true,
    entitlement: INACTIVE,
  });
});

test.each([
  ['ERR_USER_CANCELLED', 'cancelled'],
  ['ERR_PURCHASE_NOT_ALLOWED', 'refused'],
  ['ERR_STOREKIT', 'unavailable'],
])('a purchase that fails with %s is %s', async (nativeCode, code) => {
  const {nativeModule, billing} = createBilling();
  nativeModule.purchase.mockRejectedValue(createNativeError(nativeCode));
  await expect(billing.purchase('yearly')).rejects.toMatchObject({code});
});

test('restore reads the transactions that the sync delivers', async () => {
  const current = [];
  const {nativeModule, billing} = createBilling({current});
  nativeModule.syncTransactions.mockImplementation(async () =>
    current.push(createTransaction()),
  );
  expect((await billing.restore()).active).toBe(true);
});

test('closing the sign-in prompt cancels a restore', async () => {
  const {nativeModule, billing} = createBilling();
  nativeModule.syncTransactions.mockRejectedValue(
    createNativeError('ERR_USER_CANCELLED'),
  );
  await expect(billing.restore()).rejects.toMatchObject({code: 'cancelled'});
});
