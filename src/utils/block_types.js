import {getPlainText} from './inline_markdown';

/** Consecutive blocks of one of these types form a list. */
export const LIST_TYPES = new Set(['checklist', 'bullet', 'dash', 'numbered']);

/** Types whose `content.text` is inline Markdown. */
export const INLINE_TEXT_TYPES = new Set([
  'paragraph',
  'heading',
  'quote',
  'task',
  ...LIST_TYPES,
]);

/** Returns the text of a block as Reader shows it, without Markdown markers. */
export const getBlockPlainText = ({type, content}) =>
  INLINE_TEXT_TYPES.has(type)
    ? getPlainText(content.text)
    : (content.text ?? '');

/** Orders blocks as the database does: by sortKey, with ties broken by id. */
export function compareBlocks(first, second) {
  const key = first.sortKey === second.sortKey ? 'id' : 'sortKey';
  return first[key] < second[key] ? -1 : 1;
}
