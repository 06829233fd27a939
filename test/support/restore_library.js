import {editDocument, loadDocument} from '../../src/database/documents';
import {listLinks} from '../../src/database/links';
import {createTestBackup, openTestLibrary, restoreTestBackup} from './archives';

export const readDocument = ({database}, id) =>
  database.read(reader => loadDocument(reader, id));

export const readTexts = async (library, id) =>
  (await readDocument(library, id)).blocks.map(block => block.content.text);

export const readLinks = ({database}) =>
  database.read(reader => listLinks(reader, {limit: 10}));

export function writeAfterTick({clock, database}, callback) {
  clock.time += 1000;
  return database.write(callback);
}

export async function replaceText(library, id, index, text) {
  const {blocks} = await readDocument(library, id);
  await writeAfterTick(library, transaction =>
    editDocument(transaction, id, {
      savedBlocks: [{...blocks[index], content: {text}}],
    }),
  );
}

export async function cloneLibrary(library) {
  const clone = await openTestLibrary();
  await restoreTestBackup(clone, await createTestBackup(library));
  return clone;
}
