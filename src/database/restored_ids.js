// A purged document has a tombstone that other devices obey, so it can return
// only under a new id. New ids are derived from the old ones: restoring the same
// backup twice, or on two devices, then gives one document.
import {v5 as createNameBasedId} from 'uuid';
import {getAttachmentLocalPath} from '../utils/attachment_paths';
import {getLinkId} from './links';
import {JSON_LIST} from './sql';

const deriveId = (...names) =>
  createNameBasedId(
    JSON.stringify(['restored', ...names]),
    createNameBasedId.URL,
  );

async function selectPurgedIds(reader, ids) {
  const rows = await reader.getAll(
    `SELECT id FROM syncRecords WHERE id IN ${JSON_LIST} AND type = 'document'
     AND NOT EXISTS (SELECT 1 FROM documents WHERE documents.id = syncRecords.id)`,
    [JSON.stringify(ids)],
  );
  return rows.map(row => row.id);
}

/** Maps each purged id among `ids`, and each purged successor of one, to the id that replaces it. */
export async function findReplacementIds(reader, ids) {
  const purgedIds = await selectPurgedIds(reader, ids);
  if (purgedIds.length === 0) {
    return new Map();
  }
  const successorIds = purgedIds.map(id => deriveId(id));
  const replacementIds = await findReplacementIds(reader, successorIds);
  purgedIds.forEach((id, index) => {
    const successorId = successorIds[index];
    replacementIds.set(id, replacementIds.get(successorId) ?? successorId);
  });
  return replacementIds;
}

/** Returns `bundle` with the ids and file paths that it has on this device. */
export function remapBundle(
  {document, blocks, attachments, links},
  replacementIds,
) {
  const documentId = replacementIds.get(document.id) ?? document.id;
  const mapChildId = id =>
    documentId === document.id ? id : deriveId(documentId, id);
  const mapContent = ({attachmentId, targetId, ...content}) => ({
    ...content,
    ...(attachmentId && {attachmentId: mapChildId(attachmentId)}),
    ...(targetId && {targetId: replacementIds.get(targetId) ?? targetId}),
    ...(content.conflictOf && {
      conflictOf:
        content.conflictOf === document.id
          ? documentId
          : mapChildId(content.conflictOf),
    }),
  });
  return {
    document: {...document, id: documentId, importId: null},
    blocks: blocks.map(block => ({
      ...block,
      id: mapChildId(block.id),
      documentId,
      content: mapContent(block.content),
    })),
    attachments: attachments.map(attachment => {
      const id = mapChildId(attachment.id);
      return {
        ...attachment,
        id,
        documentId,
        localPath: getAttachmentLocalPath(id, attachment.fileName),
      };
    }),
    links: links.map(link => ({
      ...link,
      id: getLinkId({documentId, url: link.url}),
      documentId,
    })),
  };
}
