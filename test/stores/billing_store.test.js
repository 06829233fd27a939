import {createFakeBilling} from '../../dev/billing.fake';
import {BillingStore} from '../../src/stores/BillingStore';
import {createFakeSettingsStorage} from '../fakes/settings_storage';
import {createTemporaryDirectory} from '../support/cleanup';

const INACTIVE = {active: false, plan: null, expiresAt: null};

async function loadStore({entitlementState, cachedText} = {}) {
  const billing = createFakeBilling({entitlementState});
  const settingsStorage = createFakeSettingsStorage(createTemporaryDirectory());
  if (cachedText) {
    await settingsStorage.setItem('entitlement', cachedText);
  }
  const store = BillingStore.create({}, {services: {billing, settingsStorage}});
  await store.load();
  return {store, billing, settingsStorage};
}

beforeEach(() => {
  jest.useFakeTimers({
    now: 1800000000000,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

afterEach(() => {
  jest.useRealTimers();
});

test('a check caches the entitlement with checkedAt', async () => {
  const {store, settingsStorage} = await loadStore({
    entitlementState: 'active',
  });
  await store.refreshEntitlement();
  expect(
    JSON.parse(await settingsStorage.getItem('entitlement')),
  ).toMatchObject({
    active: true,
    plan: 'yearly',
    checkedAt: 1800000000000,
  });
});

test('a check that times out keeps the cached entitlement and its checkedAt', async () => {
  const cachedText = JSON.stringify({
    active: true,
    plan: 'monthly',
    checkedAt: 5,
  });
  const {store, billing} = await loadStore({cachedText});
  billing.setDelay(60000);
  const check = store.refreshEntitlement();
  await jest.advanceTimersByTimeAsync(15000);
  await check;
  expect(store.entitlement).toMatchObject({active: true, checkedAt: 5});
});

test.each(['{"active": tr', '{"active": true, "plan": "lifetime"}'])(
  'the unreadable cache %s reads as free',
  async cachedText => {
    const {store} = await loadStore({cachedText});
    expect(store.isSubscribed).toBe(false);
  },
);

test('a check that started before a purchase does not undo it', async () => {
  const {store, billing} = await loadStore();
  let resolveCheck;
  jest
    .spyOn(billing, 'getEntitlement')
    .mockReturnValue(new Promise(resolve => (resolveCheck = resolve)));
  const check = store.refreshEntitlement();
  await store.purchase('yearly');
  resolveCheck(INACTIVE);
  await check;
  expect(store.isSubscribed).toBe(true);
});

test('a purchase takes effect when the cache cannot be written', async () => {
  const {store, settingsStorage} = await loadStore();
  jest
    .spyOn(settingsStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await store.purchase('monthly');
  expect(store.isSubscribed).toBe(true);
});

test('only the newest of two unlock requests continues', async () => {
  const {store} = await loadStore();
  const results = Promise.all([store.requestUnlock(), store.requestUnlock()]);
  store.settleUnlock(true);
  expect(await results).toEqual([false, true]);
});
