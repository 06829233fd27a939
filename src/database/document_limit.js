import {FREE_DOCUMENT_LIMIT} from '../utils/limits';

export class DocumentLimitError extends Error {
  constructor(addedCount, remainingCount) {
    super(
      `addedCount ${addedCount} exceeds remainingCount ${remainingCount} of the free limit`,
    );
    this.name = 'DocumentLimitError';
    this.addedCount = addedCount;
    this.remainingCount = remainingCount;
  }
}

/** Counts what the free limit counts: every document outside Trash, importing or not. */
export async function countActiveDocuments(reader) {
  const {count} = await reader.getFirst(
    `SELECT (SELECT coalesce(sum(documentCount), 0) FROM folderCounts) + count(*) AS count
     FROM documents WHERE importId IS NOT NULL AND deletedAt IS NULL`,
  );
  return count;
}

/**
 * Decides the free limit. Call it in the transaction that adds or restores
 * `addedCount` documents, so that a double tap cannot exceed the limit.
 */
export async function assertDocumentCapacity(
  transaction,
  {addedCount, isSubscribed},
) {
  if (isSubscribed) {
    return;
  }
  const activeCount = await countActiveDocuments(transaction);
  const remainingCount = Math.max(FREE_DOCUMENT_LIMIT - activeCount, 0);
  if (addedCount > remainingCount) {
    throw new DocumentLimitError(addedCount, remainingCount);
  }
}
