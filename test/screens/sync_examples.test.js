import {act} from '@testing-library/react-native';
import {updateDocuments} from '../../src/database/documents';
import {i18n} from '../../src/i18n/i18n';
import {addExampleDocuments} from '../../src/stores/example_documents';
import {renderSyncedApp, waitForSync} from '../sync/support/synced_app';

test('every block type and attachment of the edited examples arrives', async () => {
  const {store, database, tablet} = await renderSyncedApp();
  const examples = await act(() => addExampleDocuments(store, i18n.t));
  const ids = examples.map(example => example.id);
  await act(() =>
    database.write(transaction =>
      updateDocuments(transaction, ids, {tags: ['mine']}),
    ),
  );
  await waitForSync();
  await tablet.sync();

  const listIds = (source, table) =>
    source.read(reader => reader.getAll(`SELECT id FROM ${table} ORDER BY id`));
  for (const table of ['documents', 'blocks', 'attachments']) {
    expect(await listIds(tablet.database, table)).toEqual(
      await listIds(database, table),
    );
  }
  expect(tablet.files.listPaths()).toHaveLength(
    (await listIds(database, 'attachments')).length,
  );
});
