// Each action takes {device, document, block, random, ledger}; `block` is one of `document.blocks`.
import {generateKeyBetween} from 'fractional-indexing';
import {
  getConflictOriginal,
  resolveConflict,
} from '../../../src/sync/resolve_conflict';
import {saveDrafts} from '../../../src/sync/save_drafts';

const saveBlock = ({device, document}, base, draft) =>
  device.write(transaction =>
    saveDrafts(transaction, {documentId: document.id, blocks: [{base, draft}]}),
  );

const saveContent = (context, content) =>
  saveBlock(context, context.block, {...context.block, content});

function pickSortKey({document, random}) {
  const sortKeys = [...new Set(document.blocks.map(block => block.sortKey))];
  const index = random.getInteger(sortKeys.length + 1);
  return generateKeyBetween(
    sortKeys[index - 1] ?? null,
    sortKeys[index] ?? null,
  );
}

function insertBody(context, type, content) {
  const id = context.device.database.createId();
  return saveBlock(context, null, {
    id,
    sortKey: pickSortKey(context),
    type,
    content,
  });
}

export const insertBlock = context =>
  insertBody(context, context.random.pickItem(['paragraph', 'checklist']), {
    text: context.ledger.createWord(),
  });

export async function insertImage(context) {
  const text = context.ledger.createWord();
  const attachment = await context.device.addAttachment(
    context.document.id,
    text,
  );
  await insertBody(context, 'image', {attachmentId: attachment.id, text});
}

export function appendWord(context) {
  const {content} = context.block;
  return saveContent(context, {
    ...content,
    text: `${content.text} ${context.ledger.createWord()}`,
  });
}

export function replaceText(context) {
  const {block, ledger} = context;
  ledger.markDeleted(block.content.text);
  return saveContent(context, {...block.content, text: ledger.createWord()});
}

/** Leaves a block open in the editor. Its draft is saved later, against a base that may be stale. */
export function openDraft(context) {
  context.device.focusedIds[0] = context.block.id;
  context.device.saveOpenDraft = async () => {
    // A draft brings back the caption of a purged image, but cannot bring back its file.
    const {attachmentId} = context.block.content;
    const attachments = await context.device.listRecords('attachment');
    if (!attachments.some(({id}) => id === attachmentId)) {
      context.ledger.purgedAttachmentIds.add(attachmentId);
    }
    await appendWord(context);
  };
}

export async function saveOpenDraft({device}) {
  const save = device.saveOpenDraft;
  device.saveOpenDraft = null;
  await save?.();
}

export async function toggleCheck(context) {
  const {checked, completedAt, ...content} = context.block.content;
  if (context.block.type === 'checklist') {
    await saveContent(
      context,
      checked
        ? content
        : {...content, checked: true, completedAt: (completedAt ?? 0) + 1},
    );
  }
}

export async function changeType(context) {
  const {block, random} = context;
  if (block.type !== 'image') {
    const {text, conflictOf} = block.content;
    const type = random.pickItem(['paragraph', 'checklist', 'quote']);
    await saveBlock(context, block, {
      ...block,
      type,
      content: {text, conflictOf},
    });
  }
}

export const moveBlock = context =>
  saveBlock(context, context.block, {
    ...context.block,
    sortKey: pickSortKey(context),
  });

export function deleteBlock(context) {
  context.ledger.markDeleted(context.block.content.text);
  return saveBlock(context, context.block, null);
}

export async function resolveCopy({device, document, random, ledger}) {
  const copy = document.blocks.find(block => block.content.conflictOf);
  if (copy) {
    const choice = random.pickItem(['copy', 'original', 'both']);
    const original = await device.database.read(reader =>
      getConflictOriginal(reader, copy),
    );
    const discardedTexts = {
      original: copy.content.text,
      copy: original?.title ?? original?.block.content.text,
    };
    ledger.markDeleted(discardedTexts[choice]);
    await device.write(transaction =>
      resolveConflict(transaction, copy.id, choice),
    );
  }
}
