import fs from 'node:fs';
import path from 'node:path';
import {openDatabase} from '../../src/database/database';
import {countActiveDocuments} from '../../src/database/document_limit';
import {createDocuments} from '../../src/database/documents';
import {NewerSchemaError, SCHEMA_VERSION} from '../../src/database/migrate';
import {openSqliteDriver} from '../fakes/sqlite_driver';
import {createTemporaryDirectory} from '../support/cleanup';
import {openTestDatabase, seedDocuments} from '../support/database';

const createFilePath = () =>
  path.join(createTemporaryDirectory(), 'test.sqlite');
const openFile = async filePath =>
  openDatabase(await openSqliteDriver(filePath), {});

function failAfterCreating(database) {
  return database
    .write(async transaction => {
      await createDocuments(transaction, [{title: 'Lost'}], {
        isSubscribed: true,
      });
      throw new Error('Injected failure');
    })
    .catch(error => error);
}

test('refuses a database of a newer version and leaves its file unchanged', async () => {
  const filePath = createFilePath();
  const driver = await openSqliteDriver(filePath);
  await driver.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await driver.closeAsync();
  const originalBytes = fs.readFileSync(filePath);

  await expect(openFile(filePath)).rejects.toThrow(NewerSchemaError);
  expect(fs.readFileSync(filePath)).toEqual(originalBytes);
});

test('leaves a damaged file unchanged', async () => {
  const filePath = createFilePath();
  const damagedText = 'not a database '.repeat(500);
  fs.writeFileSync(filePath, damagedText);

  await expect(openFile(filePath)).rejects.toThrow(/not a database/);
  expect(fs.readFileSync(filePath, 'utf8')).toBe(damagedText);
});

test('hides a failed transaction from a read that was queued during it', async () => {
  const database = await openTestDatabase();
  const [, count] = await Promise.all([
    failAfterCreating(database),
    database.read(countActiveDocuments),
  ]);
  expect(count).toBe(0);
});

test('commits a write that was queued behind a failed one', async () => {
  const database = await openTestDatabase();
  await Promise.all([
    failAfterCreating(database),
    seedDocuments(database, [{title: 'Kept'}]),
  ]);
  expect(await database.read(countActiveDocuments)).toBe(1);
});

test('reports the changed documents after a commit', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);
  const [document] = await seedDocuments(database, [{title: 'Trip'}]);
  expect(listener.mock.calls).toEqual([
    [
      {
        topics: new Set(['document', 'filing']),
        documentIds: new Set([document.id]),
      },
    ],
  ]);
});

test('reports nothing after a rollback', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);
  await failAfterCreating(database);
  expect(listener).not.toHaveBeenCalled();
});
