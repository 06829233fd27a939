import {INLINE_TEXT_TYPES, LIST_TYPES} from '../utils/block_types';

/** True for the types that are edited in a text input; the others are embeds. */
export const isTextBlock = ({type}) =>
  INLINE_TEXT_TYPES.has(type) || type === 'code';

export const isCheckable = ({type}) => type === 'checklist' || type === 'task';

export const isEmptyParagraph = block =>
  block?.type === 'paragraph' && block.content.text === '';

export const createParagraph = (text = '') => ({
  type: 'paragraph',
  content: {text},
});

/** Merges `fields` into `content` and omits the optional keys that are falsy. */
export const mergeContent = (content, fields) =>
  Object.fromEntries(
    Object.entries({...content, ...fields}).filter(
      ([key, value]) => key === 'text' || value,
    ),
  );

/** Returns {type, content} for a text block turned into `type`, keeping what both types share. */
export function convertBlock({content}, {type, level = 1}) {
  const {text, conflictOf, indent, checked, completedAt, dueDay, language} =
    content;
  return {
    type,
    content: mergeContent(
      {text, conflictOf},
      {
        level: type === 'heading' && level,
        indent: LIST_TYPES.has(type) && indent,
        dueDay: type === 'task' && dueDay,
        language: type === 'code' && language,
        ...(isCheckable({type}) && {checked, completedAt}),
      },
    ),
  };
}

/** Returns the {type, content} that Enter starts after `block`. */
export function createContinuation({type, content}, text) {
  return LIST_TYPES.has(type) || type === 'task' || type === 'quote'
    ? {type, content: mergeContent({text}, {indent: content.indent})}
    : createParagraph(text);
}

/** True when `block` has the `type`, and for a heading the `level`, of `format`. */
export const hasFormat = (block, {type, level = 1}) =>
  block.type === type && (type !== 'heading' || block.content.level === level);
