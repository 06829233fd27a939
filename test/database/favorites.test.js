import {
  listFavoriteDocuments,
  moveFavorite,
  toggleFavorite,
} from '../../src/database/favorites';
import {openTestDatabase, seedDocuments} from '../support/database';

async function openFavorites(sortKeys) {
  const database = await openTestDatabase();
  await seedDocuments(
    database,
    sortKeys.map((favoriteSortKey, index) => ({
      id: 'abc'[index],
      isFavorite: true,
      favoriteSortKey,
    })),
  );
  return database;
}

async function getOrder(database) {
  const rows = await database.read(reader =>
    listFavoriteDocuments(reader, {limit: 10}),
  );
  return rows.map(row => row.id).join('');
}

test('appends a new favorite', async () => {
  const database = await openFavorites(['a0', 'a1']);
  await seedDocuments(database, [{id: '0'}]);
  await database.write(transaction => toggleFavorite(transaction, '0'));
  expect(await getOrder(database)).toBe('ab0');
});

describe.each([
  ['distinct', ['a0', 'a1', 'a2']],
  ['tied', ['a0', 'a0', 'a0']],
  ['null', [null, null, null]],
])('with %s sort keys', (_, sortKeys) => {
  test.each([
    ['a', 1, 'bac'],
    ['a', 2, 'bca'],
    ['c', 0, 'cab'],
  ])('moves %s to index %i', async (id, index, expected) => {
    const database = await openFavorites(sortKeys);
    await database.write(transaction => moveFavorite(transaction, id, index));
    expect(await getOrder(database)).toBe(expected);
  });
});

test('writes only the moved favorite', async () => {
  const database = await openFavorites(['a0', 'a1', 'a2']);
  const listener = jest.fn();
  database.subscribe(listener);
  await database.write(transaction => moveFavorite(transaction, 'a', 1));
  expect([...listener.mock.calls[0][0].documentIds]).toEqual(['a']);
});
