// A bundle is a document with every record that belongs to it.
import {groupItems, indexById} from '../utils/collections';
import {getRecords, selectRecords} from './records';
import {JSON_LIST} from './sql';

async function selectChildren(reader, type, documentIds, order) {
  const records = await selectRecords(
    reader,
    type,
    `WHERE documentId IN ${JSON_LIST} ORDER BY documentId, ${order}`,
    [JSON.stringify(documentIds)],
  );
  return groupItems(records, record => record.documentId);
}

/** Returns {document, blocks, attachments, links} for each of `ids` that exists. */
export async function loadDocumentBundles(reader, ids) {
  const documents = await getRecords(reader, 'document', ids);
  const blocks = await selectChildren(reader, 'block', ids, 'sortKey, id');
  const attachments = await selectChildren(reader, 'attachment', ids, 'id');
  const links = await selectChildren(reader, 'link', ids, 'id');
  return documents.map(document => ({
    document,
    blocks: blocks.get(document.id) ?? [],
    attachments: attachments.get(document.id) ?? [],
    links: links.get(document.id) ?? [],
  }));
}

export const getLinkTargetIds = bundles =>
  bundles.flatMap(({blocks}) =>
    blocks
      .filter(block => block.type === 'docLink')
      .map(block => block.content.targetId),
  );

/** Maps each of `ids` that exists to {id, displayTitle, deletedAt}. */
export async function getDocumentTitles(reader, ids) {
  const rows = await reader.getAll(
    `SELECT id, displayTitle, deletedAt FROM documents WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return indexById(rows);
}
