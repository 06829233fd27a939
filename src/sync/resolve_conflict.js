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

// The original keeps its id whichever text stays, so that two devices that
// choose differently cannot delete both blocks.
function getReplacementDrafts(copy, original) {
  const deletion = {base: copy, draft: null};
  if (!original.block) {
    const title = truncateText(
      getBlockPlainText(copy).replace(/\s+/g, ' '),
      MAX_TITLE_LENGTH,
    );
    return {title: {base: original.title, draft: title}, blocks: [deletion]};
  }
  const {type, content} = removeConflictFlag(copy);
  return {
    blocks: [
      {base: original.block, draft: {...original.block, type, content}},
      deletion,
    ],
  };
}

async function getDrafts(reader, copy, choice) {
  if (choice === 'original') {
    return {blocks: [{base: copy, draft: null}]};
  }
  const original =
    choice === 'copy' ? await getConflictOriginal(reader, copy) : null;
  return original
    ? getReplacementDrafts(copy, original)
    : {blocks: [{base: copy, draft: removeConflictFlag(copy)}]};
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
