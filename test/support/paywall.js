import {screen} from '@testing-library/react-native';
import {countActiveDocuments} from '../../src/database/document_limit';
import {pressButton, renderApp} from './render_app';

export const createDrafts = (count, fields) =>
  Array.from({length: count}, (value, index) => ({
    title: `Note ${index + 1}`,
    ...fields,
  }));

export const countDocuments = app => app.database.read(countActiveDocuments);

export const queryPaywall = () =>
  screen.queryByRole('heading', {name: 'Room for everything'});

/** Presses New document as a free user at the limit. `prepareBilling` runs just before. */
export async function openPaywall({
  documents = createDrafts(5),
  prepareBilling,
} = {}) {
  const app = await renderApp({documents});
  prepareBilling?.(app.services.billing);
  await pressButton('New document');
  return app;
}
