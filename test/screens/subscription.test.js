import {act, screen} from '@testing-library/react-native';
import {countDocuments, createDrafts, queryPaywall} from '../support/paywall';
import {
  advanceTime,
  navigateTo,
  pressButton,
  renderApp,
  setAppState,
  typeText,
} from '../support/render_app';
import {getBlocks} from '../support/stored_blocks';

async function setEntitlement(app, state) {
  act(() => app.services.billing.setEntitlement(state));
  await advanceTime();
}

test('after a lapse with eight documents, editing works and New waits for a renewal', async () => {
  const app = await renderApp({
    isSubscribed: true,
    documents: createDrafts(8, {blocks: ['Draft']}),
  });
  const documentId = app.documents[7].id;
  await setEntitlement(app, 'expired');

  await navigateTo('Editor', {documentId});
  await typeText('Text', 'Draft, edited');
  await pressButton('Back');
  const [block] = await app.database.read(reader =>
    getBlocks(reader, documentId),
  );
  expect(block.content.text).toBe('Draft, edited');

  await pressButton('New document');
  expect(queryPaywall()).toBeOnTheScreen();
  await pressButton('Close');

  await setEntitlement(app, 'active');
  await pressButton('New document');
  expect(await countDocuments(app)).toBe(9);
});

test('a subscriber who launches offline can create a sixth document', async () => {
  const firstLaunch = await renderApp({
    isSubscribed: true,
    documents: createDrafts(5),
  });
  const app = await firstLaunch.relaunch({
    isSubscribed: false,
    prepareServices: ({billing}) => billing.setFailure('unavailable'),
  });
  await pressButton('New document');
  expect(await countDocuments(app)).toBe(6);
});

test('returning to the foreground checks the entitlement again', async () => {
  const {services, store} = await renderApp({isSubscribed: true});
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockResolvedValue({active: false, plan: null, expiresAt: null});
  await setAppState('background');
  await setAppState('active');
  expect(store.billing.isSubscribed).toBe(false);
});

test('Settings shows the free usage, which leads to the plans', async () => {
  await renderApp({
    documents: [...createDrafts(3), {title: 'Trashed', deletedAt: Date.now()}],
  });
  await navigateTo('Settings');
  expect(screen.getByText('3 of 5 free documents')).toBeOnTheScreen();
  await pressButton(/See plans/);
  expect(queryPaywall()).toBeOnTheScreen();
});

test('Settings shows the plan of a subscriber, and opens the store to manage it', async () => {
  const {services} = await renderApp({isSubscribed: true});
  const manageSubscription = jest.spyOn(services.billing, 'manageSubscription');
  await navigateTo('Settings');
  expect(screen.getByText('Yearly subscription')).toBeOnTheScreen();
  await pressButton('Manage subscription');
  expect(manageSubscription).toHaveBeenCalled();
});

test('after a lapse, Settings says that documents stay editable and keeps Manage subscription', async () => {
  const app = await renderApp({isSubscribed: true, documents: createDrafts(8)});
  await navigateTo('Settings');
  await setEntitlement(app, 'expired');
  expect(
    screen.getByText(/All your documents stay editable/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Manage subscription'}),
  ).toBeOnTheScreen();
});

test('a subscriber changes to the other plan', async () => {
  await renderApp({isSubscribed: true});
  await navigateTo('Settings');
  await pressButton('Change plan');
  expect(screen.getByRole('radio', {name: /Your current plan/})).toBeDisabled();
  await pressButton('Change plan');
  expect(screen.getByText('Monthly subscription')).toBeOnTheScreen();
});
