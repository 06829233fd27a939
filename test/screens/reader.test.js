import {act, fireEvent, screen} from '@testing-library/react-native';
import {purgeDocuments} from '../../src/database/documents';
import {DOCUMENT_ID, getStoredBlocks, openNotes} from '../support/block_app';
import {advanceTime, pressButton, pressControl} from '../support/render_app';

const createItem = (text, content) => ({
  type: 'checklist',
  content: {text, ...content},
});

test('markers are hidden, and text cannot be edited', async () => {
  await openNotes('Reader', {
    blocks: ['Take **tram 28** to [the castle](https://example.org)'],
  });
  expect(screen.getByText('Take tram 28 to the castle')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text')).toBeNull();
});

test('markup shows as text', async () => {
  await openNotes('Reader', {blocks: ['<img src=x onerror=alert(1)>']});
  expect(screen.getByText('<img src=x onerror=alert(1)>')).toBeOnTheScreen();
});

test('a bare domain, a labelled link and a web card open in the browser', async () => {
  const card = {
    type: 'webCard',
    content: {url: 'https://youtu.be/abc', kind: 'video', text: 'Talk'},
  };
  const {services} = await openNotes('Reader', {
    blocks: ['See example.org and [this](https://example.net/a)', card],
  });
  await pressControl('link', 'example.org');
  await pressControl('link', 'this');
  await pressControl('link', 'Talk');
  expect(services.browser.openedUrls).toEqual([
    'https://example.org',
    'https://example.net/a',
    'https://youtu.be/abc',
  ]);
});

test('a checkbox toggles, and the Editor beneath shows it', async () => {
  const app = await openNotes('Editor', {blocks: [createItem('figs')]});
  await pressButton('Read');
  await pressControl('checkbox', 'figs');
  expect(await getStoredBlocks(app)).toEqual([
    createItem('figs', {checked: true, completedAt: expect.any(Number)}),
  ]);
  await pressButton('Edit');
  expect(screen.getByRole('checkbox', {name: 'figs'})).toBeChecked();
});

test('a toggle that cannot be stored says so and stays unchecked', async () => {
  const {database} = await openNotes('Reader', {blocks: [createItem('figs')]});
  jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressControl('checkbox', 'figs');
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: 'figs'})).not.toBeChecked();
});

test('cleared items stay out', async () => {
  await openNotes('Reader', {
    blocks: [
      createItem('oats'),
      createItem('figs', {checked: true, cleared: true}),
    ],
  });
  expect(screen.getAllByRole('checkbox')).toEqual([
    screen.getByRole('checkbox', {name: 'oats'}),
  ]);
});

test('text typed just before Read is shown', async () => {
  await openNotes('Editor', {blocks: ['Oat']});
  fireEvent.changeText(screen.getByLabelText('Text'), 'Oat milk');
  await pressButton('Read');
  expect(screen.getByText('Oat milk')).toBeOnTheScreen();
});

test('a trashed document is read-only', async () => {
  await openNotes('Reader', {
    deletedAt: Date.now(),
    blocks: [createItem('figs')],
  });
  expect(screen.getByText('This document is in Trash')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: 'figs'})).toBeDisabled();
  expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
});

test('an empty document offers to start writing', async () => {
  await openNotes('Reader');
  await pressButton('Start writing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Notes');
});

test('a document that is purged while it is open says so', async () => {
  const {database} = await openNotes('Reader', {blocks: ['Text']});
  await act(() =>
    database.write(transaction => purgeDocuments(transaction, [DOCUMENT_ID])),
  );
  await advanceTime();
  expect(screen.getByText('This document is gone.')).toBeOnTheScreen();
});

test('a conflict copy is marked', async () => {
  await openNotes('Reader', {
    blocks: [
      {type: 'paragraph', content: {text: 'Pack tent', conflictOf: 'other'}},
    ],
  });
  expect(screen.getByText(/conflict copy/i)).toBeOnTheScreen();
});
