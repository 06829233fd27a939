import {LIST_TYPES} from '../utils/block_types';
import {setChecked} from '../utils/check_state';
import {convertBlock} from './block_content';
import {createCaret, updateBlock} from './changes';
import {toHalfWidth} from './half_width';

const MAX_PREFIX_LENGTH = 6;

const SHORTCUTS = [
  {pattern: /^# /, type: 'heading', level: 1},
  {pattern: /^## /, type: 'heading', level: 2},
  {pattern: /^### /, type: 'heading', level: 3},
  {pattern: /^(- )?\[ ?\] /, type: 'checklist'},
  {pattern: /^(- )?\[x\] /i, type: 'checklist', isChecked: true},
  {pattern: /^- /, type: 'dash'},
  {pattern: /^[*+•] /, type: 'bullet'},
  {pattern: /^\d{1,3}[.)] /, type: 'numbered'},
  {pattern: /^> /, type: 'quote'},
  {pattern: /^```/, type: 'code'},
];

// In a list item only a checkbox converts, which completes a typed "- [ ] ".
const canConvert = (block, shortcut) =>
  block.type === 'paragraph' ||
  (LIST_TYPES.has(block.type) &&
    block.type !== 'checklist' &&
    shortcut.type === 'checklist');

/**
 * Converts the caret's block when the text inserted from `insertionStart` to
 * the caret completed a Markdown prefix.
 */
export function applyMarkdownShortcut(
  {blocks, selection, now},
  insertionStart,
) {
  const block = blocks.get(selection.blockId);
  const {text} = block.content;
  const head = toHalfWidth(
    text.slice(0, Math.min(selection.end, MAX_PREFIX_LENGTH)),
  );
  const shortcut = SHORTCUTS.find(({pattern}) => pattern.test(head));
  if (!shortcut || !canConvert(block, shortcut)) {
    return null;
  }
  const prefixLength = head.match(shortcut.pattern)[0].length;
  if (insertionStart >= prefixLength) {
    return null;
  }
  const {type, content} = convertBlock(
    {content: {...block.content, text: text.slice(prefixLength)}},
    shortcut,
  );
  return {
    changes: [
      updateBlock(block, {
        type,
        content: shortcut.isChecked ? setChecked(content, true, now) : content,
      }),
    ],
    selection: createCaret(block.id, selection.end - prefixLength),
  };
}
