import {generateKeyBetween} from 'fractional-indexing';
import {v5 as createNameBasedId} from 'uuid';
import {getNextSortKey} from '../database/draft_targets';
import {getRecord, saveRecords} from '../database/records';
import {EMBED_KEYS} from './merge_block';
import {hasSameFields} from './merge_fields';

const IDENTITY_KEYS = ['text', ...EMBED_KEYS];

// Two devices that keep the same losing version derive the same id.
const getCopyId = (originalId, {content}) =>
  createNameBasedId(
    JSON.stringify([originalId, ...IDENTITY_KEYS.map(key => content[key])]),
    createNameBasedId.URL,
  );

/**
 * Stores `losingBody` as a conflict copy of the block or title `originalId`:
 * directly below `sortKey`, or as the first block when `sortKey` is null.
 * Returns the copy. One that exists is written again, because another device
 * may be deleting it.
 */
export async function saveConflictCopy(
  transaction,
  {originalId, documentId, sortKey = null, losingBody},
) {
  const id = getCopyId(originalId, losingBody);
  const existingCopy = await getRecord(transaction, 'block', id);
  const isRepeated =
    existingCopy !== null &&
    hasSameFields(existingCopy.content, losingBody.content, IDENTITY_KEYS);
  const content = {...losingBody.content, conflictOf: originalId};
  // A cleared item is hidden, and a conflict must be visible.
  delete content.cleared;
  const copy = {
    id: existingCopy && !isRepeated ? transaction.createId() : id,
    documentId,
    sortKey: generateKeyBetween(
      sortKey,
      await getNextSortKey(transaction, documentId, sortKey ?? ''),
    ),
    type: losingBody.type,
    content,
    updatedAt: Math.max(transaction.now, (existingCopy?.updatedAt ?? 0) + 1),
  };
  await saveRecords(transaction, 'block', [copy]);
  return copy;
}
