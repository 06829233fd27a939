import {LIST_TYPES} from '../utils/block_types';
import {
  countCharacters,
  MAX_TEXT_BYTES,
  MAX_TITLE_LENGTH,
} from '../utils/limits';
import {normalizeUrl} from '../utils/link_detection';
import {indentBlocks} from './block_commands';
import {createParagraph} from './block_content';
import {TITLE_ID} from './block_sequence';
import {canFormat} from './format_commands';
import {toHalfWidth} from './half_width';
import {getLinkDraft, insertLink} from './link_commands';
import {applyMarkdownShortcut} from './markdown_shortcuts';
import {convertToWebCard, pasteBlocks} from './paste_commands';
import {
  getSelectionContext,
  replaceSelection,
  splitBlock,
} from './text_commands';

// A longer insertion is a paste or a dictation, and gets its own undo entry.
const MAX_KEYSTROKE_LENGTH = 12;

// A UTF-16 unit takes at most 3 bytes, so ordinary input is never encoded.
const exceedsPasteLimit = text =>
  text.length * 3 > MAX_TEXT_BYTES &&
  new TextEncoder().encode(text).length > MAX_TEXT_BYTES;

const typeText = text => state => ({
  ...replaceSelection(state, text),
  typedText: text.length <= MAX_KEYSTROKE_LENGTH ? text : undefined,
});

function planTitleLine({head, tail}, text) {
  if (text === '' || countCharacters(head + text + tail) <= MAX_TITLE_LENGTH) {
    return {commands: [typeText(text)]};
  }
  return tail === ''
    ? {
        commands: [state => pasteBlocks(state, [createParagraph(text)])],
        notice: 'titleContinued',
      }
    : {commands: [], notice: 'titleTooLong'};
}

function planLine(state, text) {
  const context = getSelectionContext(state);
  const {block} = context;
  const {start, end} = state.selection;
  if (block.id === TITLE_ID) {
    return planTitleLine(context, text);
  }
  if (block.type === 'code' || text === '') {
    return {commands: [typeText(text)]};
  }
  if (text === '\t' && LIST_TYPES.has(block.type)) {
    return {commands: [current => indentBlocks(current, [block.id], 1)]};
  }
  const url = /^https?:\/\/\S+$/i.test(text) && normalizeUrl(text);
  const label =
    url && start < end && state.isUserSelection && getLinkDraft(state).label;
  if (label) {
    return {commands: [current => insertLink(current, {label, url})]};
  }
  return {
    commands: [
      typeText(text),
      current =>
        applyMarkdownShortcut(current, start) ??
        convertToWebCard(current, text),
    ],
  };
}

/** Markdown drops outer newlines, which must still part the lines from the text beside the caret. */
function planLines(state, text, parsedDrafts) {
  const {head, tail} = getSelectionContext(state);
  const createBreak = (neighborText, pattern) =>
    neighborText !== '' && pattern.test(text) ? [createParagraph()] : [];
  const drafts = createBreak(head, /^ *\n/).concat(
    parsedDrafts,
    createBreak(tail, /\n$/),
  );
  return {commands: [current => pasteBlocks(current, drafts)]};
}

/**
 * Decides what replacing the selection with `insertedText` means: typing, Enter
 * or a paste. Returns {commands, notice?}. Each command is one undo entry, so
 * that Undo after an automatic conversion gives back the text. `notice` names
 * the limit that applied. `clipboard` has `getCopiedBlocks(text)`, which may return
 * null, and `parseBlocks(text)`; both give [{type, content}].
 */
export function planTextInput(state, insertedText, clipboard) {
  if (exceedsPasteLimit(insertedText)) {
    return {commands: [], notice: 'pasteTooLarge'};
  }
  const text = insertedText.replace(/\r\n?/g, '\n');
  const newlineIndex = text.indexOf('\n');
  if (text === '\n') {
    return {commands: [splitBlock]};
  }
  if (getSelectionContext(state).block.type === 'code') {
    return planLine(state, text);
  }
  const copiedBlocks = clipboard.getCopiedBlocks(text);
  if (copiedBlocks) {
    return {commands: [current => pasteBlocks(current, copiedBlocks)]};
  }
  if (newlineIndex < 0) {
    return planLine(state, text);
  }
  if (newlineIndex === text.length - 1) {
    const plan = planLine(state, text.slice(0, -1));
    return {
      ...plan,
      commands: plan.commands.length > 0 ? [...plan.commands, splitBlock] : [],
    };
  }
  return planLines(state, text, clipboard.parseBlocks(text));
}

/** Names the chooser that the keystroke `text` before the caret asks for, or returns null. */
export function getTrigger(state, text) {
  const {block, head, tail} = getSelectionContext(state);
  if (!canFormat(block)) {
    return null;
  }
  const key = toHalfWidth(text.slice(-1));
  if (key === '/' && head + tail === text && text.length === 1) {
    return 'blockChooser';
  }
  return key === '[' && toHalfWidth(head.slice(-2)) === '[['
    ? 'documentLink'
    : null;
}
