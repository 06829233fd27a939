import {MAX_TITLE_LENGTH, truncateText} from '../utils/limits';
import {normalizeUrl} from '../utils/link_detection';
import {getWebCardKind} from '../utils/web_cards';
import {
  createContinuation,
  createParagraph,
  isEmptyParagraph,
  isTextBlock,
} from './block_content';
import {TITLE_ID} from './block_sequence';
import {
  createCaret,
  insertBlocksAfter,
  removeBlock,
  updateBlock,
  updateText,
} from './changes';
import {getSelectionContext} from './text_commands';

/** Inserts `drafts` after `previousId`, followed by `tail`, with the caret between the two. */
function insertBeforeTail(state, previousId, drafts, tail) {
  const last = drafts.at(-1);
  const canHoldTail = last && isTextBlock(last) && last.type !== 'code';
  const {changes, inserted} = insertBlocksAfter(
    state,
    previousId,
    canHoldTail
      ? [
          ...drafts.slice(0, -1),
          updateText(last, last.content.text + tail).after,
        ]
      : [...drafts, createParagraph(tail)],
  );
  const {id, content} = inserted.at(-1);
  return {
    changes,
    selection: createCaret(id, content.text.length - tail.length),
  };
}

/** The first draft completes the title, and what exceeds MAX_TITLE_LENGTH continues in the first block. */
function pasteIntoTitle(state, {block, head, tail}, drafts) {
  const takesFirst = ['paragraph', 'heading'].includes(drafts[0]?.type);
  const text = head + (takesFirst ? drafts[0].content.text : '');
  const title = truncateText(text, MAX_TITLE_LENGTH);
  const overflow =
    title === text ? [] : [createParagraph(text.slice(title.length))];
  const {changes, selection} = insertBeforeTail(
    state,
    TITLE_ID,
    overflow.concat(drafts.slice(takesFirst ? 1 : 0)),
    tail,
  );
  const first = state.blocks.getNext(TITLE_ID);
  const replacesFirst =
    isEmptyParagraph(first) && !changes.some(({before}) => before === first);
  return {
    changes: [
      updateText(block, title),
      ...changes,
      ...(replacesFirst ? [removeBlock(first)] : []),
    ],
    selection,
  };
}

/**
 * Replaces the selection with `drafts` ([{type, content}]). A leading paragraph
 * joins the text before the caret, and plain lines pasted into a list become items.
 */
export function pasteBlocks(state, drafts) {
  const context = getSelectionContext(state);
  const {block, head, tail} = context;
  if (block.id === TITLE_ID) {
    return pasteIntoTitle(state, context, drafts);
  }
  const [first = createParagraph(), ...rest] = drafts;
  if (head === '' && first.type !== 'paragraph') {
    const {changes, selection} = insertBeforeTail(
      state,
      block.id,
      drafts,
      tail,
    );
    return {changes: [removeBlock(block), ...changes], selection};
  }
  const joinedText =
    head + (first.type === 'paragraph' ? first.content.text : '');
  const isPlainText = drafts.every(({type}) => type === 'paragraph');
  const following = isPlainText
    ? rest.map(({content}) => createContinuation(block, content.text))
    : drafts.slice(first.type === 'paragraph' ? 1 : 0);
  if (following.length === 0) {
    return {
      changes: [updateText(block, joinedText + tail)],
      selection: createCaret(block.id, joinedText.length),
    };
  }
  const {changes, selection} = insertBeforeTail(
    state,
    block.id,
    following,
    tail,
  );
  return {changes: [updateText(block, joinedText), ...changes], selection};
}

/**
 * Turns `pastedText`, which ends at the caret, into a web card when it is a
 * card URL: in place of an otherwise empty line, else below the block.
 */
export function convertToWebCard(state, pastedText) {
  const kind =
    !/\s/.test(pastedText.trim()) && getWebCardKind(pastedText.trim());
  const {block, head, tail} = getSelectionContext(state);
  const before = head.slice(0, -pastedText.length);
  // After "](" the URL is the destination of a Markdown link.
  if (!kind || before.endsWith('](')) {
    return null;
  }
  const card = {
    type: 'webCard',
    content: {url: normalizeUrl(pastedText.trim()), kind, text: ''},
  };
  if ((before + tail).trim() === '') {
    const {changes, selection} = insertBeforeTail(state, block.id, [], '');
    return {changes: [updateBlock(block, card), ...changes], selection};
  }
  return {
    changes: [
      updateText(block, before + tail),
      ...insertBlocksAfter(state, block.id, [card]).changes,
    ],
    selection: createCaret(block.id, before.length),
  };
}
