import fc from 'fast-check';
import {loadDocument} from '../../../src/database/documents';
import * as blockCommands from '../../../src/editor/block_commands';
import {isCheckable, isTextBlock} from '../../../src/editor/block_content';
import * as checklistCommands from '../../../src/editor/checklist_commands';
import {toggleStyle} from '../../../src/editor/format_commands';
import {continueAtEnd, joinBackward} from '../../../src/editor/text_commands';
import {openTestDatabase} from '../../support/database';
import {openSession} from '../../support/editor_session';

const LINES = [
  'title: Trip',
  'heading level=1: Plan',
  'one two',
  'checklist checked: oats',
  'checklist: figs',
  'formula: x',
  'code: let',
];
const TEXTS = [
  'a',
  'b ',
  '',
  '\n',
  '\n',
  '# ',
  '- ',
  '[] ',
  '바',
  'x\ny\nz',
  '# H\n* a\n```\nc\n```',
  'https://youtu.be/abc',
  'w'.repeat(210),
];
const TYPES = [
  'paragraph',
  'heading',
  'bullet',
  'numbered',
  'checklist',
  'task',
  'quote',
  'code',
];

const pickItem = (items, seed) => items[seed % items.length];

function moveCaret({view}, [blockSeed, startSeed, lengthSeed]) {
  const block = pickItem(
    [view.blocks.get('title'), ...view.blocks.getVisible().filter(isTextBlock)],
    blockSeed,
  );
  const start = startSeed % (block.content.text.length + 1);
  view.setSelection({
    blockId: block.id,
    start,
    end: Math.min(block.content.text.length, start + (lengthSeed % 2)),
  });
  return view.selection;
}

function pickRange({view}, [indexSeed, lengthSeed]) {
  const index = indexSeed % view.outline.ids.length;
  return view.outline.ids.slice(index, index + 1 + (lengthSeed % 8));
}

const runOnRange = (command, getArgument) => (session, seeds) =>
  session.runCommand(
    command,
    pickRange(session, seeds),
    getArgument?.(seeds[3], session),
  );

const STEPS = {
  insertText: (session, seeds) =>
    session.insertText(moveCaret(session, seeds), pickItem(TEXTS, seeds[3])),
  continueTyping: (session, seeds) =>
    session.view.selection &&
    session.insertText(session.view.selection, pickItem(TEXTS, seeds[3])),
  joinBackward: (session, [seed]) =>
    moveCaret(session, [seed, 0, 0]) && session.runCommand(joinBackward),
  toggleStyle: (session, seeds) =>
    moveCaret(session, seeds) &&
    session.runCommand(
      toggleStyle,
      pickItem(['bold', 'italic', 'code'], seeds[3]),
    ),
  convertBlocks: runOnRange(blockCommands.convertBlocks, seed => ({
    type: pickItem(TYPES, seed),
  })),
  indentBlocks: runOnRange(blockCommands.indentBlocks, seed =>
    pickItem([1, -1], seed),
  ),
  moveBlocks: runOnRange(blockCommands.moveBlocks, seed =>
    pickItem([1, -1], seed),
  ),
  dropBlocks: runOnRange(blockCommands.moveBlocksAfter, (seed, {view}) =>
    pickItem(['title', ...view.outline.ids], seed),
  ),
  duplicateBlocks: runOnRange(blockCommands.duplicateBlocks),
  deleteBlocks: runOnRange(blockCommands.deleteBlocks),
  clearCompleted: runOnRange(checklistCommands.clearCompleted),
  insertEmbed: (session, seeds) =>
    session.runCommand(
      blockCommands.insertBlock,
      {type: 'formula', content: {text: 'y'}},
      {anchorId: pickRange(session, seeds)[0]},
    ),
  toggleChecked(session, [seed]) {
    const block = pickItem(
      session.view.blocks.getVisible().filter(isCheckable),
      seed,
    );
    return (
      block && session.runCommand(checklistCommands.toggleChecked, block.id)
    );
  },
  restoreItems: session =>
    session.runCommand(
      checklistCommands.restoreItems,
      session.view.outline.clearedIds,
    ),
  uncheckAll: session => session.runCommand(checklistCommands.uncheckAll),
  continueAtEnd: session => session.runCommand(continueAtEnd),
  undo: session => session.undo(),
  redo: session => session.redo(),
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      ...Object.keys(STEPS),
      'insertText',
      'insertText',
      'continueTyping',
    ),
    seeds: fc.array(fc.nat(1000), {minLength: 4, maxLength: 4}),
    isSaved: fc.boolean(),
  }),
  {maxLength: 40, size: 'max'},
);

const toSnapshot = (title, blocks) => ({
  title,
  blocks: blocks.map(({id, sortKey, type, content}) => ({
    id,
    sortKey,
    type,
    content,
  })),
});

const getShown = ({view}) =>
  toSnapshot(view.blocks.get('title').content.text, view.blocks.getAll());

async function expectStoredToEqualShown(session) {
  await session.saver.flush();
  const {title, blocks} = await session.database.read(reader =>
    loadDocument(reader, session.documentId),
  );
  expect(toSnapshot(title, blocks)).toEqual(getShown(session));
}

async function assertProperty(checkSession) {
  const database = await openTestDatabase();
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const session = await openSession(database, LINES);
    await checkSession(session, steps);
    session.saver.stop();
  });
  await fc.assert(property, {seed: 20270110, numRuns: 120});
}

test(
  'any sequence of commands, fully undone, restores the document, and redone repeats it',
  () =>
    assertProperty(async (session, steps) => {
      const initial = getShown(session);
      steps.forEach(({name, seeds}) => STEPS[name](session, seeds));
      const edited = getShown(session);
      const entryCount = session.history.undoEntries.length;
      while (session.canUndo) {
        session.undo();
      }
      expect(getShown(session)).toEqual(initial);
      await expectStoredToEqualShown(session);
      Array.from({length: entryCount}).forEach(session.redo);
      expect(getShown(session)).toEqual(edited);
    }),
  60000,
);

test(
  'the stored document equals the one on screen after every save',
  () =>
    assertProperty(async (session, steps) => {
      for (const {name, seeds, isSaved} of steps) {
        STEPS[name](session, seeds);
        if (isSaved) {
          await expectStoredToEqualShown(session);
        }
      }
      await expectStoredToEqualShown(session);
    }),
  60000,
);

test(
  'row keys stay unique, and the caret stays inside a visible text',
  () =>
    assertProperty((session, steps) => {
      const {view} = session;
      for (const {name, seeds} of steps) {
        STEPS[name](session, seeds);
        expect(
          new Set(view.outline.ids.map(id => view.rowKeys.get(id))).size,
        ).toBe(view.blocks.visibleIds.length);
        const {blockId = 'title', end = 0} = view.selection ?? {};
        expect(['title', ...view.outline.ids]).toContain(blockId);
        expect(end).toBeLessThanOrEqual(
          view.blocks.get(blockId).content.text.length,
        );
      }
    }),
  60000,
);

test(
  'completedCount follows the checked items',
  () =>
    assertProperty((session, steps) => {
      const {view} = session;
      for (const {name, seeds} of steps) {
        STEPS[name](session, seeds);
        expect(view.completedCount).toBe(
          view.blocks.getAll().filter(checklistCommands.isCompletedItem).length,
        );
      }
    }),
  60000,
);
