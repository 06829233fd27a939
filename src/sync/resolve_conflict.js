import {getDocument} from '../database/documents';
import {getRecord} from '../database/records';
import {getBlockPlainText} from '../utils/block_types';
import {MAX_TITLE_LENGTH, truncateText} from '../utils/limits';
import {saveDrafts} from './save_drafts';

function removeConflictFlag(block) {
  const content = {...block.content};
  delete content.conflictOf;
  return {...block, content};
}

/** Returns what `copy` lost to: `{title}`, `{block}`, or null when that no longer exists. */
export async function getConflictOriginal(reader, {documentId, content}) {
  if (content.conflictOf === documentId) {
    const document = await getDocument(reader, documentId);
    return document && {title: document.title};
  }
  const block = await getRecord(reader, 'block', content.conflictOf);
  return block?.documentId === documentId ? {block} : null;
}

function getTitleDraft(copy, {title}) {
  const text = getBlockPlainText(copy).replace(/\s+/g, ' ');
  return {base: title, draft: truncateText(text, MAX_TITLE_LENGTH)};
}

// Removing the flag is an edit, and an edit outlives a concurrent deletion. So
// two devices that choose differently cannot delete both versions.
async function getDrafts(reader, copy, choice) {
  const deletion = {base: copy, draft: null};
  const promotion = {base: copy, draft: removeConflictFlag(copy)};
  if (choice === 'original') {
    return {blocks: [deletion]};
  }
  const original =
    choice === 'copy' ? await getConflictOriginal(reader, copy) : null;
  if (!original) {
    return {blocks: [promotion]};
  }
  return original.block
    ? {blocks: [promotion, {base: original.block, draft: null}]}
    : {title: getTitleDraft(copy, original), blocks: [deletion]};
}

const invertDraft = ({base, draft}) => ({base: draft, draft: base});

/**
 * Resolves the conflict of the copy `blockId`. `choice` names what stays:
 * 'copy', 'original' or 'both'. Returns the argument of saveDrafts that undoes
 * it, or null when the conflict was already resolved.
 */
export async function resolveConflict(transaction, blockId, choice) {
  const copy = await getRecord(transaction, 'block', blockId);
  if (!copy?.content.conflictOf) {
    return null;
  }
  const {documentId} = copy;
  const {title, blocks} = await getDrafts(transaction, copy, choice);
  await saveDrafts(transaction, {documentId, title, blocks});
  return {
    documentId,
    title: title && invertDraft(title),
    blocks: blocks.map(invertDraft),
  };
}
