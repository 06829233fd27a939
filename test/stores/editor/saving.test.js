import {when} from 'mobx';
import {editDocument, purgeDocuments} from '../../../src/database/documents';
import {BlockClipboard} from '../../../src/stores/editor/block_clipboard';
import {EditorSession} from '../../../src/stores/editor/editor_session';
import {openTestDatabase, seedDocuments} from '../../support/database';
import {
  getShownLines,
  getStoredLines,
  openSession,
  typeKeys,
} from '../../support/editor_session';
import {getBlocks} from '../../support/stored_blocks';

const openLines = async lines => openSession(await openTestDatabase(), lines);

/** Stores a change to the block at `index` as another device would; null `fields` deletes it. */
function editRemotely({database, documentId}, index, fields) {
  return database.write(
    async transaction => {
      const block = (await getBlocks(transaction, documentId))[index];
      const savedBlocks = [{...block, content: {...block.content, ...fields}}];
      await editDocument(
        transaction,
        documentId,
        fields ? {savedBlocks} : {deletedBlockIds: [block.id]},
      );
    },
    {origin: 'sync'},
  );
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}));

test('continuous typing is stored within 300 ms', async () => {
  const session = await openLines(['|']);
  for (const key of 'abcdef') {
    typeKeys(session, key);
    await jest.advanceTimersByTimeAsync(50);
  }
  expect((await getStoredLines(session))[0]).toMatch(/^abcd/);
});

test('a keystroke during a write is stored by the next', async () => {
  const session = await openLines(['|']);
  const {write} = session.database;
  jest.spyOn(session.database, 'write').mockImplementationOnce((...args) => {
    typeKeys(session, 'b');
    return write(...args);
  });
  typeKeys(session, 'a');
  await jest.advanceTimersByTimeAsync(600);
  expect(await getStoredLines(session)).toEqual(['ab']);
});

test('a failed write is retried without another edit', async () => {
  const session = await openLines(['|']);
  jest
    .spyOn(session.database, 'write')
    .mockRejectedValueOnce(new Error('disk is full'));
  typeKeys(session, 'a');
  expect(await session.saver.flush()).toBe(false);
  await jest.advanceTimersByTimeAsync(3000);
  expect([await getStoredLines(session), session.saver.error]).toEqual([
    ['a'],
    null,
  ]);
});

test("the next save keeps another device's edit to another block", async () => {
  const session = await openLines(['a|', 'b']);
  typeKeys(session, '1');
  await editRemotely(session, 1, {text: 'b2'});
  typeKeys(session, '3');
  await session.saver.flush();
  expect([getShownLines(session), await getStoredLines(session)]).toEqual([
    ['a13|', 'b2'],
    ['a13', 'b2'],
  ]);
});

test('a stored change to the focused block keeps the caret with its text', async () => {
  const session = await openLines(['pack te|nt']);
  await editRemotely(session, 0, {text: 'first pack tent'});
  await session.saver.flush();
  expect(getShownLines(session)).toEqual(['first pack te|nt']);
});

test('a draft that conflicts keeps its block and caret, and the other text is shown', async () => {
  const session = await openLines(['tent|']);
  typeKeys(session, ', stove');
  await editRemotely(session, 0, {text: 'tent, map'});
  await session.saver.flush();
  expect(getShownLines(session)).toEqual(['tent, stove|', 'tent, map']);
});

test('undo does not revert a stored change', async () => {
  const session = await openLines(['a|']);
  typeKeys(session, 'b');
  await session.saver.flush();
  await editRemotely(session, 0, {text: 'abc'});
  await session.saver.flush();
  session.undo();
  expect(getShownLines(session)).toEqual(['ab|c']);
});

test('the caret leaves a block that was deleted elsewhere', async () => {
  const session = await openLines(['a', 'b|']);
  await editRemotely(session, 1, null);
  await session.saver.flush();
  expect(getShownLines(session)).toEqual(['a|']);
});

test('the empty line of a document without blocks is not stored by a title edit', async () => {
  const session = await openLines(['title: |']);
  typeKeys(session, 'Trip');
  await session.saver.flush();
  expect([getShownLines(session), await getStoredLines(session)]).toEqual([
    ['title: Trip|', ''],
    ['title: Trip'],
  ]);
});

test('a long document shows its first blocks, then the rest without losing an edit', async () => {
  const database = await openTestDatabase();
  const lines = Array.from({length: 250}, (_, index) => `Line ${index}`);
  const [{id: documentId}] = await seedDocuments(database, [{blocks: lines}]);
  const clipboard = new BlockClipboard({database});
  const session = new EditorSession({
    database,
    documentId,
    clipboard,
    onSave() {},
  });

  const loading = session.load({isPartial: true});
  await when(() => session.status === 'ready');
  const {ids} = session.view.outline;
  session.insertText({blockId: ids[0], start: 0, end: 0}, '!');
  await loading;
  await session.saver.flush();

  expect(ids).toHaveLength(100);
  expect(getShownLines(session)).toEqual(['!|Line 0', ...lines.slice(1)]);
  expect(await getStoredLines(session)).toEqual(['!Line 0', ...lines.slice(1)]);
});

test('a draft survives the purge of its document', async () => {
  const session = await openLines(['a|']);
  typeKeys(session, 'b');
  await session.database.write(transaction =>
    purgeDocuments(transaction, [session.documentId]),
  );
  await session.saver.flush();
  expect([session.status, await getStoredLines(session)]).toEqual([
    'ready',
    ['ab'],
  ]);
});

test("another document's change causes no reload", async () => {
  const session = await openLines(['a|']);
  const read = jest.spyOn(session.database, 'read');
  await seedDocuments(session.database, [{title: 'Other'}]);
  await session.saver.flush();
  expect(read).not.toHaveBeenCalled();
});
