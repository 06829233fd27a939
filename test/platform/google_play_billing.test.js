import {PRODUCT_IDS} from '../../src/config';
import {createGooglePlayBilling} from '../../src/platform/google_play_billing';

const LICENSE_KEY = 'license-key';
const INACTIVE = {active: false, plan: null, expiresAt: null};
const PRODUCTS = [
  {
    productId: PRODUCT_IDS.monthly,
    offers: [
      {offerId: 'trial', offerToken: 'monthly-trial', price: '0,99 €'},
      {offerId: null, offerToken: 'monthly-base', price: '2,49 €'},
    ],
  },
  {
    productId: PRODUCT_IDS.yearly,
    offers: [{offerId: null, offerToken: 'yearly-base', price: '19,99 €'}],
  },
];

const createPurchase = fields => ({
  productId: PRODUCT_IDS.monthly,
  token: 'token-1',
  isPurchased: true,
  isAcknowledged: true,
  isSuspended: false,
  payload: 'payload',
  signature: `payload signed by ${LICENSE_KEY}`,
  ...fields,
});

/** The payment sheet adds `sheet.purchase`, if any, then reports `sheet.responseCode`. */
function createBilling({purchases = [], sheet, licenseKey = LICENSE_KEY} = {}) {
  const listeners = new Set();
  const nativeModule = {
    getProducts: async () => PRODUCTS,
    getPurchases: async () => purchases,
    verifySignature: async (key, payload, signature) =>
      signature === `${payload} signed by ${key}`,
    acknowledgePurchase: jest.fn(async () => {}),
    launchPurchase: jest.fn(async () => {
      purchases = sheet.purchase ? [sheet.purchase] : purchases;
      listeners.forEach(listener =>
        listener({responseCode: sheet.responseCode ?? 0}),
      );
    }),
    addListener(eventName, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
  return {
    nativeModule,
    listeners,
    billing: createGooglePlayBilling(nativeModule, licenseKey),
  };
}

test('lists each plan at the price of its base plan', async () => {
  expect(await createBilling().billing.getPlans()).toEqual([
    {id: 'yearly', price: '19,99 €'},
    {id: 'monthly', price: '2,49 €'},
  ]);
});

test('sells nothing without a license key', async () => {
  const {nativeModule, billing} = createBilling({licenseKey: ''});
  await expect(billing.getPlans()).rejects.toMatchObject({code: 'unavailable'});
  await expect(billing.purchase('yearly')).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(nativeModule.launchPurchase).not.toHaveBeenCalled();
});

test('restore finds a signed purchase', async () => {
  const {billing} = createBilling({purchases: [createPurchase()]});
  expect(await billing.restore()).toEqual({
    active: true,
    plan: 'monthly',
    expiresAt: null,
  });
});

test.each([
  ['pending', {isPurchased: false}],
  ['suspended', {isSuspended: true}],
  ['wrongly signed', {signature: 'other'}],
  ['for another product', {productId: 'com.example.other'}],
])(
  'a purchase that is %s is neither granted nor acknowledged',
  async (description, fields) => {
    const {nativeModule, billing} = createBilling({
      purchases: [createPurchase({isAcknowledged: false, ...fields})],
    });
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  },
);

test('a failed acknowledgement keeps the access and is repeated by the next check', async () => {
  const {nativeModule, billing} = createBilling({
    purchases: [createPurchase({isAcknowledged: false})],
  });
  nativeModule.acknowledgePurchase.mockRejectedValueOnce(new Error('offline'));
  expect((await billing.getEntitlement()).active).toBe(true);
  await billing.getEntitlement();
  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
});

test('a purchase buys the base plan and is acknowledged', async () => {
  const {nativeModule, billing} = createBilling({
    sheet: {purchase: createPurchase({isAcknowledged: false})},
  });
  expect(await billing.purchase('monthly')).toMatchObject({
    isPending: false,
    entitlement: {active: true, plan: 'monthly'},
  });
  expect(nativeModule.launchPurchase).toHaveBeenCalledWith({
    productId: PRODUCT_IDS.monthly,
    offerToken: 'monthly-base',
  });
  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
});

test('a plan change names the purchase that it replaces', async () => {
  const {nativeModule, billing} = createBilling({
    purchases: [createPurchase()],
    sheet: {
      purchase: createPurchase({
        productId: PRODUCT_IDS.yearly,
        token: 'token-2',
      }),
    },
  });
  await billing.purchase('yearly');
  expect(nativeModule.launchPurchase).toHaveBeenCalledWith({
    productId: PRODUCT_IDS.yearly,
    offerToken: 'yearly-base',
    oldProductId: PRODUCT_IDS.monthly,
    oldPurchaseToken: 'token-1',
  });
});

test('a slow payment is reported as pending', async () => {
  const {billing} = createBilling({
    sheet: {purchase: createPurchase({isPurchased: false})},
  });
  expect(await billing.purchase('monthly')).toEqual({
    isPending: true,
    entitlement: INACTIVE,
  });
});

test('a wrongly signed purchase is rejected', async () => {
  const {billing} = createBilling({
    sheet: {purchase: createPurchase({signature: 'other'})},
  });
  await expect(billing.purchase('monthly')).rejects.toMatchObject({
    code: 'unverified',
  });
});

test('buying a plan that is already owned grants it', async () => {
  const {billing} = createBilling({
    purchases: [createPurchase()],
    sheet: {responseCode: 7},
  });
  expect((await billing.purchase('monthly')).entitlement.active).toBe(true);
});

test.each([
  [1, 'cancelled'],
  [3, 'refused'],
  [12, 'unavailable'],
])('response code %i is %s', async (responseCode, code) => {
  const {billing} = createBilling({sheet: {responseCode}});
  await expect(billing.purchase('monthly')).rejects.toMatchObject({code});
});

test('a sheet that fails to open rejects and leaves no listener', async () => {
  const {nativeModule, listeners, billing} = createBilling();
  nativeModule.launchPurchase.mockRejectedValue(
    Object.assign(new Error('No activity'), {code: 'ERR_MISSING_ACTIVITY'}),
  );
  await expect(billing.purchase('monthly')).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(listeners.size).toBe(0);
});

describe('a store that never answers', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each(['restore', 'purchase'])('ends %s with a timeout', async method => {
    const {nativeModule, billing} = createBilling();
    nativeModule.getPurchases = () => new Promise(() => {});
    const handleError = jest.fn();
    billing[method]('monthly').catch(handleError);
    await jest.advanceTimersByTimeAsync(15000);
    expect(handleError.mock.calls).toMatchObject([[{code: 'timeout'}]]);
  });
});
