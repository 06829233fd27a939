import {getDocument} from './documents';
import {selectRecords} from './records';

/** Returns the document with its first `blockCount` blocks, or null when it does not exist. */
export async function loadPartialDocument(reader, id, blockCount) {
  const document = await getDocument(reader, id);
  const clause = 'WHERE documentId = ? ORDER BY sortKey, id LIMIT ?';
  return (
    document && {
      ...document,
      blocks: await selectRecords(reader, 'block', clause, [id, blockCount]),
    }
  );
}
