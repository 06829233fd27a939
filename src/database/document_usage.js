import {countActiveDocuments} from './document_limit';
import {trashDocuments} from './trash';

async function getUneditedExampleIds(reader) {
  const rows = await reader.getAll(
    'SELECT id FROM documents WHERE version = 0 AND isExample = 1 AND deletedAt IS NULL',
  );
  return rows.map(row => row.id);
}

/** Counts the documents that use the free limit, and the unedited examples among them. */
export async function getDocumentUsage(reader) {
  return {
    documentCount: await countActiveDocuments(reader),
    exampleCount: (await getUneditedExampleIds(reader)).length,
  };
}

/** Edited examples are the user's writing, and stay. */
export async function trashUneditedExamples(transaction) {
  const ids = await getUneditedExampleIds(transaction);
  await trashDocuments(transaction, ids);
}
