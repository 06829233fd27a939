import {fireEvent, screen} from '@testing-library/react-native';
import {
  countDocuments,
  createDrafts,
  openPaywall,
  queryPaywall,
} from '../support/paywall';
import {advanceTime, pressButton, renderApp} from '../support/render_app';

async function doubleTapNewDocument() {
  const button = screen.getByRole('button', {name: 'New document'});
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}

test('acceptance 2: a free user with 5 documents gets the Paywall and no sixth', async () => {
  const app = await openPaywall();
  expect(queryPaywall()).toBeOnTheScreen();
  expect(await countDocuments(app)).toBe(5);
});

test('acceptance 2: a double tap at 5 documents opens one Paywall', async () => {
  const app = await renderApp({documents: createDrafts(5)});
  await doubleTapNewDocument();
  await pressButton('Close');
  expect(queryPaywall()).toBeNull();
  expect(await countDocuments(app)).toBe(5);
});

test('acceptance 2: a double tap at 4 documents creates no sixth', async () => {
  const app = await renderApp({documents: createDrafts(4)});
  await doubleTapNewDocument();
  expect(await countDocuments(app)).toBe(5);
});
