import {fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '../../src/components/layout/navigation_ref';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../support/render_app';

const DOCUMENTS = [
  {
    title: 'Lisbon weekend',
    blocks: [
      'Take the tram',
      {
        id: 'breakfast',
        type: 'bullet',
        content: {text: 'Café below the castle'},
      },
    ],
  },
  {title: 'Groceries', blocks: ['Oat milk']},
];

async function openSearch() {
  const app = await renderApp({documents: DOCUMENTS});
  await openTab('Search');
  return app;
}

async function typeQuery(query) {
  fireEvent.changeText(
    screen.getByPlaceholderText('Titles, text and tags'),
    query,
  );
  await advanceTime();
}

test('shows a snippet of each match while typing', async () => {
  await openSearch();
  await typeQuery('cafe');
  expect(screen.getByText('1 document')).toBeOnTheScreen();
  expect(screen.getByText('Café below the castle')).toBeOnTheScreen();
});

test('says so when nothing matches', async () => {
  await openSearch();
  await typeQuery('zebra');
  expect(screen.getByText('Nothing found for “zebra”')).toBeOnTheScreen();
});

test('opens a result at the matching block', async () => {
  await openSearch();
  await typeQuery('cafe');
  await pressButton(/Lisbon weekend/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Editor',
    params: {blockId: 'breakfast'},
  });
});

test('keeps the later results when an earlier query finishes last', async () => {
  const {database} = await openSearch();
  const {read} = database;
  jest.spyOn(database, 'read').mockImplementationOnce(async callback => {
    await new Promise(resolve => setTimeout(resolve, 1200));
    return read(callback);
  });
  await typeQuery('cafe');
  await typeQuery('oat');
  await advanceTime(1000);
  expect(screen.getByRole('button', {name: /Groceries/})).toBeOnTheScreen();
  expect(screen.queryByText('Café below the castle')).not.toBeOnTheScreen();
});
