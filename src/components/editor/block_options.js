import {isTextBlock} from '../../editor/block_content';
import {getBlockPlainText} from '../../utils/block_types';
import {buildSearchText} from '../../utils/search_text';

const MAX_DESCRIPTION_LENGTH = 200;

/** The chooser's entries. `id` names the label, and `tint` indexes the theme's card tints. */
export const BLOCK_OPTIONS = [
  {id: 'heading', type: 'heading', level: 1, icon: 'heading', tint: 0},
  {id: 'paragraph', type: 'paragraph', icon: 'pilcrow', tint: 0},
  {id: 'checklist', type: 'checklist', icon: 'list-checks', tint: 1},
  {id: 'bullet', type: 'bullet', icon: 'list', tint: 1},
  {id: 'dash', type: 'dash', icon: 'minus', tint: 2},
  {id: 'task', type: 'task', icon: 'circle-check', tint: 2},
  {id: 'image', type: 'image', icon: 'image', tint: 3},
  {id: 'drawing', type: 'drawing', icon: 'pen-line', tint: 3},
  {id: 'formula', type: 'formula', icon: 'sigma', tint: 4},
  {id: 'file', type: 'file', icon: 'paperclip', tint: 4},
  {id: 'docLink', type: 'docLink', icon: 'file-symlink', tint: 5},
  {id: 'webCard', type: 'webCard', icon: 'globe', tint: 5},
  {id: 'numbered', type: 'numbered', icon: 'list-ordered', tint: 1},
  {id: 'quote', type: 'quote', icon: 'text-quote', tint: 2},
  {id: 'code', type: 'code', icon: 'square-code', tint: 3},
  {id: 'heading2', type: 'heading', level: 2, icon: 'heading-2', tint: 0},
  {id: 'heading3', type: 'heading', level: 3, icon: 'heading-3', tint: 0},
];

/** The text formats, with the heading levels side by side. */
export const TEXT_OPTIONS = ['paragraph', 'heading']
  .flatMap(type => BLOCK_OPTIONS.filter(option => option.type === type))
  .concat(
    BLOCK_OPTIONS.filter(
      option =>
        isTextBlock(option) && !['paragraph', 'heading'].includes(option.type),
    ),
  );

export const getOptionLabel = (t, id) => t(`editor.blockTypes.${id}`);

/** Returns the options that match `query` in a label or keyword, label prefixes first. */
export function filterBlockOptions(t, query) {
  const normalizeText = text => buildSearchText(text).toLowerCase().trim();
  const term = normalizeText(query);
  if (term === '') {
    return query.trim() === '' ? BLOCK_OPTIONS : [];
  }
  const getLabel = option => normalizeText(getOptionLabel(t, option.id));
  const matches = BLOCK_OPTIONS.filter(option =>
    ` ${getLabel(option)} ${normalizeText(t(`editor.blockKeywords.${option.id}`))}`.includes(
      ` ${term}`,
    ),
  );
  const isPrefix = option => getLabel(option).startsWith(term);
  return [
    ...matches.filter(isPrefix),
    ...matches.filter(option => !isPrefix(option)),
  ];
}

/** Names a block by its text, or else by its type. */
export const describeBlock = (t, block) =>
  getBlockPlainText(block).slice(0, MAX_DESCRIPTION_LENGTH).trim() ||
  getOptionLabel(t, block.type);
