import {openTestDatabase} from '../../support/database';
import {
  getStoredLines,
  insertText,
  openSession,
  typeKeys,
} from '../../support/editor_session';

const LINES = Array.from({length: 1200}, (_, index) => `Line ${index}`);

/** Pastes LINES and flushes. `beforeWrite(session, writeIndex)` runs ahead of each batch, and may throw. */
async function pasteLines(beforeWrite) {
  const session = await openSession(await openTestDatabase(), ['head|tail']);
  const {write} = session.database;
  let writeCount = 0;
  jest.spyOn(session.database, 'write').mockImplementation(async (...args) => {
    writeCount += 1;
    await beforeWrite(session, writeCount - 1);
    return write(...args);
  });
  insertText(session, LINES.join('\n'));
  await session.saver.flush();
  return session;
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}));

test('a read runs between the batches', async () => {
  const lineCounts = [];
  await pasteLines(async session =>
    lineCounts.push((await getStoredLines(session)).length),
  );
  expect(lineCounts).toEqual([1, 501, 1001]);
});

test.each([1, 2])(
  'the earlier text survives when only %i of the batches commit',
  async commitCount => {
    const session = await pasteLines((_, writeIndex) => {
      if (writeIndex === commitCount) {
        throw new Error('disk is full');
      }
    });
    expect(await getStoredLines(session)).toContain('headtail');
  },
);

test('a keystroke is stored with the next batch', async () => {
  const lastLines = [];
  await pasteLines(async (session, writeIndex) => {
    lastLines.push((await getStoredLines(session)).at(-1));
    typeKeys(session, writeIndex === 0 ? '!' : '');
  });
  expect(lastLines).toEqual(['headtail', 'Line 1199tail', 'Line 1199!tail']);
});

test('an undo between the batches leaves only the earlier text', async () => {
  const session = await pasteLines(
    (current, writeIndex) => writeIndex === 1 && current.undo(),
  );
  expect(await getStoredLines(session)).toEqual(['headtail']);
});
