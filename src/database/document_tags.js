import {getTagKey} from '../utils/tags';
import {insertRows, JSON_LIST} from './sql';

/** Rewrites the derived documentTags rows from each document's `tags`. */
export async function replaceDocumentTags(transaction, documents) {
  if (documents.length === 0) {
    return;
  }
  await transaction.run(
    `DELETE FROM documentTags WHERE documentId IN ${JSON_LIST}`,
    [JSON.stringify(documents.map(document => document.id))],
  );
  await insertRows(transaction, {
    table: 'documentTags',
    columns: ['tagKey', 'documentId', 'name'],
    rows: documents.flatMap(({id, tags}) =>
      tags.map(name => [getTagKey(name), id, name]),
    ),
    onConflict: 'ON CONFLICT DO NOTHING',
  });
  transaction.topics.add('tag');
}
