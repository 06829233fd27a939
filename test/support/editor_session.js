import {loadDocument} from '../../src/database/documents';
import {BlockSequence} from '../../src/editor/block_sequence';
import {BlockClipboard} from '../../src/stores/editor/block_clipboard';
import {EditorSession} from '../../src/stores/editor/editor_session';
import {registerCleanup} from './cleanup';
import {seedDocuments} from './database';
import {createState, formatState} from './editor_notation';

/** Stores the document that `lines` describe (see editor_notation.js) and opens it, with its caret focused. */
export async function openSession(
  database,
  lines,
  clipboard = new BlockClipboard({database}),
) {
  const {blocks, selection} = createState(lines);
  const [{id: documentId}] = await seedDocuments(database, [
    {
      title: blocks.get('title').content.text,
      blocks: blocks.getAll().map(({type, content}) => ({type, content})),
    },
  ]);
  const session = new EditorSession({
    database,
    documentId,
    clipboard,
    onSave() {},
  });
  registerCleanup(() => session.saver.stop());
  await session.load();
  if (selection) {
    const blockId =
      session.view.blocks.ids[blocks.ids.indexOf(selection.blockId)] ??
      selection.blockId;
    session.view.setSelection({...selection, blockId});
  }
  return session;
}

/** Opens `lines` without a database, and never saves them. */
export function createUnsavedSession(lines) {
  const {blocks, selection, createId} = createState(lines);
  const database = {createId, getTime: Date.now};
  const session = new EditorSession({
    database,
    clipboard: new BlockClipboard({database}),
  });
  session.showDocument({
    title: blocks.get('title').content.text,
    blocks: blocks.getAll(),
  });
  session.view.setSelection(selection);
  session.saver.stop();
  return session;
}

export const insertText = (session, text) =>
  session.insertText(session.view.selection, text);

export const typeKeys = (session, keys) =>
  [...keys].forEach(key => insertText(session, key));

export const getShownLines = session => formatState(session.view);

export async function getStoredLines({database, documentId}) {
  const {title, blocks} = await database.read(reader =>
    loadDocument(reader, documentId),
  );
  return formatState({blocks: new BlockSequence(title, blocks)});
}
