import {editDocument} from '../database/documents';
import {getDraftTargets} from '../database/draft_targets';
import {indexById} from '../utils/collections';
import {saveConflictCopy} from './conflict_copies';
import {mergeTitle} from './merge_document';
import {hasSameFields} from './merge_fields';
import {mergeRecord} from './merge_record';
import {restorePurgedDocument} from './restore_purged_document';

const getBlockId = ({base, draft}) => (draft ?? base).id;

const isSameBlock = (first, second) =>
  first && second
    ? hasSameFields(first, second, ['sortKey', 'type', 'content'])
    : first === second;

function mergeBlockDraft({base, draft}, storedBlocks) {
  const id = getBlockId({base, draft});
  const stored = storedBlocks.get(id) ?? null;
  if (isSameBlock(base, stored)) {
    return {id, fields: draft, isMerged: false};
  }
  const versions = {base, local: draft, remote: stored, isLocalPreferred: true};
  return {id, ...mergeRecord('block', versions), isMerged: true};
}

function mergeTitleDraft(title, storedTitle) {
  if (!title || storedTitle === null || storedTitle === title.base) {
    return {title: title?.draft ?? storedTitle ?? '', isMerged: false};
  }
  const versions = {
    base: {title: title.base},
    winner: {title: title.draft},
    loser: {title: storedTitle},
  };
  return {...mergeTitle(versions), isMerged: true};
}

/**
 * Saves the editor's drafts. Each `base` is the version that the editor last
 * read or saved: null for an inserted block, as `draft` is null for a deleted
 * one. Where sync changed a row since, the two merge; in a conflict the draft
 * keeps its block, and the stored text becomes a conflict copy. A document that
 * sync purged is recreated under its id.
 *
 * Returns the stored `title` and `savedBlocks`, and `isMerged`, which is true
 * when the stored document can differ from the drafts and needs a reload.
 */
export async function saveDrafts(
  transaction,
  {documentId, title: titleDraft, blocks: blockDrafts = []},
) {
  const stored = await getDraftTargets(
    transaction,
    documentId,
    blockDrafts.map(getBlockId),
  );
  const storedBlocks = indexById(stored.blocks);
  const blockResults = blockDrafts.map(blockDraft =>
    mergeBlockDraft(blockDraft, storedBlocks),
  );
  const titleResult = mergeTitleDraft(titleDraft, stored.title);
  const {title} = titleResult;
  const savedBlocks = blockResults
    .filter(result => result.fields)
    .map(({id, fields}) => ({
      ...fields,
      id,
      documentId,
      updatedAt: transaction.now,
    }));

  const isPurged = stored.title === null;
  if (isPurged) {
    if (savedBlocks.length === 0 && titleDraft?.base === titleDraft?.draft) {
      return {title, savedBlocks, isMerged: true};
    }
    await restorePurgedDocument(transaction, documentId);
  }
  await editDocument(transaction, documentId, {
    title: title === stored.title ? undefined : title,
    savedBlocks,
    deletedBlockIds: blockResults
      .filter(result => !result.fields)
      .map(result => result.id),
  });

  const results = [{id: documentId, ...titleResult}, ...blockResults];
  for (const {id, fields, losingBody} of results.filter(
    result => result.losingBody,
  )) {
    await saveConflictCopy(transaction, {
      originalId: id,
      documentId,
      sortKey: fields?.sortKey,
      losingBody,
    });
  }
  return {
    title,
    savedBlocks,
    isMerged: isPurged || results.some(result => result.isMerged),
  };
}
