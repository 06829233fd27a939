import {act, fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '../../src/components/layout/navigation_ref';
import {STORE_URLS} from '../../src/config';
import {
  countDocuments,
  createDrafts,
  openPaywall,
  queryPaywall,
} from '../support/paywall';
import {advanceTime, pressButton, pressControl} from '../support/render_app';

const EXAMPLE = {isExample: true, version: 0};
const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

test('shows both plans at the prices of the store, with the renewal terms', async () => {
  await openPaywall();
  expect(
    screen.getByRole('radio', {name: /Yearly/, checked: true}),
  ).toHaveTextContent(/€19\.99/);
  expect(
    screen.getByRole('radio', {name: /Monthly/, checked: false}),
  ).toHaveTextContent(/€2\.49/);
  expectText('You’ve used all 5 free documents.');
  expectText(/^Renews automatically/);
});

test('shows a spinner and disables Subscribe while the plans load', async () => {
  await openPaywall({prepareBilling: billing => billing.setDelay(5000)});
  await advanceTime();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Subscribe'})).toBeDisabled();
});

test('stops waiting for the plans after 15 seconds', async () => {
  await openPaywall({prepareBilling: billing => billing.setDelay(60000)});
  await advanceTime(14000);
  expect(screen.queryByText(/took too long/)).toBeNull();
  await advanceTime(1500);
  expectText(/took too long/);
});

test('Retry loads the plans after the store was unreachable', async () => {
  const {services} = await openPaywall({
    prepareBilling: billing => billing.setFailure('unavailable'),
  });
  expectText(/can’t be reached/);
  services.billing.setFailure(null);
  await pressButton('Retry');
  expectText('€19.99');
});

test('a store without plans shows the error', async () => {
  await openPaywall({
    prepareBilling: billing =>
      jest.spyOn(billing, 'getPlans').mockResolvedValue([]),
  });
  expectText('Plans couldn’t be loaded');
});

test('a purchase buys the chosen plan and continues the action', async () => {
  const app = await openPaywall();
  await pressControl('radio', /Monthly/);
  await pressButton('Subscribe');
  await advanceTime();
  expect(app.store.billing.entitlement.plan).toBe('monthly');
  expectText(/^You’re subscribed/);
  expect(navigationRef.getRootState().routes.map(route => route.name)).toEqual([
    'Tabs',
    'Editor',
  ]);
  expect(await countDocuments(app)).toBe(6);
});

test('the payment sheet has no timeout', async () => {
  const {services, store} = await openPaywall();
  services.billing.setDelay(60000);
  await pressButton('Subscribe');
  await advanceTime(30000);
  expect(screen.getByRole('button', {name: 'Subscribe'})).toBeBusy();
  await advanceTime(30000);
  expect(store.billing.isSubscribed).toBe(true);
});

test('a double tap on Subscribe starts one purchase', async () => {
  const {services} = await openPaywall();
  const purchase = jest.spyOn(services.billing, 'purchase');
  const button = screen.getByRole('button', {name: 'Subscribe'});
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', /^Purchase cancelled/],
  ['unavailable', /can’t be reached/],
  ['refused', /declined the purchase/],
  ['unverified', /couldn’t be verified/],
])(
  'a purchase that is %s says so and stays on the free tier',
  async (code, message) => {
    const {services, store} = await openPaywall();
    services.billing.setFailure(code);
    await pressButton('Subscribe');
    expectText(message);
    expect(queryPaywall()).toBeOnTheScreen();
    expect(store.billing.isSubscribed).toBe(false);
  },
);

test('a pending purchase continues the action once it is approved', async () => {
  const app = await openPaywall({
    prepareBilling: billing => billing.setApprovalRequired(true),
  });
  await pressButton('Subscribe');
  expectText(/waiting for approval/);
  act(() => app.services.billing.approvePendingPurchase());
  await advanceTime();
  await advanceTime();
  expect(await countDocuments(app)).toBe(6);
});

test('an approval after the Paywall has closed subscribes and creates no document', async () => {
  const app = await openPaywall({
    prepareBilling: billing => billing.setApprovalRequired(true),
  });
  await pressButton('Subscribe');
  await pressButton('Close');
  act(() => app.services.billing.approvePendingPurchase());
  await advanceTime();
  expectText(/^You’re subscribed/);
  expect(app.store.billing.isSubscribed).toBe(true);
  expect(await countDocuments(app)).toBe(5);
});

test('a purchase that fails after the Paywall has closed shows a toast', async () => {
  const {services} = await openPaywall();
  services.billing.setDelay(3000);
  services.billing.setFailure('refused');
  await pressButton('Subscribe');
  await pressButton('Close');
  await advanceTime(2500);
  expectText(/declined the purchase/);
});

test('says when there is nothing to restore', async () => {
  await openPaywall();
  await pressButton('Restore purchases');
  expectText(/no active subscription to restore/);
});

test('a restored subscription continues the action', async () => {
  const app = await openPaywall({
    prepareBilling: billing => billing.setRestorablePlan('yearly'),
  });
  await pressButton('Restore purchases');
  await advanceTime();
  expectText('Your subscription is restored.');
  expect(await countDocuments(app)).toBe(6);
});

test('removing the unedited examples keeps an edited one and continues the action', async () => {
  const editedExample = {title: 'Edited', isExample: true, version: 2};
  const app = await openPaywall({
    documents: [...createDrafts(2), ...createDrafts(2, EXAMPLE), editedExample],
  });
  await pressButton('Remove example documents');
  await advanceTime();
  expect(navigationRef.getCurrentRoute().name).toBe('Editor');
  expect(await countDocuments(app)).toBe(4);
});

test('stays open when removing the examples frees too little', async () => {
  const app = await openPaywall({
    documents: [...createDrafts(5), ...createDrafts(3, EXAMPLE)],
  });
  await pressButton('Remove example documents');
  expect(queryPaywall()).toBeOnTheScreen();
  expect(screen.queryByText('Remove example documents')).toBeNull();
  expect(await countDocuments(app)).toBe(5);
});

test('Terms states the free limit and links to the terms of the store', async () => {
  const {services} = await openPaywall();
  await pressControl('link', 'Terms');
  expectText(/up to 5 documents/);
  await pressControl('link', /standard license agreement/);
  expect(services.browser.openedUrls).toEqual([STORE_URLS.appStore.terms]);
});

test('reading Privacy keeps the action waiting', async () => {
  const app = await openPaywall();
  await pressControl('link', 'Privacy');
  expectText('Nothing is collected');
  await pressButton('Back');
  await pressButton('Subscribe');
  await advanceTime();
  expect(await countDocuments(app)).toBe(6);
});
