// How block types that CommonMark lacks are written. Other editors show each as
// an ordinary list item, link or blank line.
export const LIST_MARKERS = {bullet: '*', dash: '-', checklist: '-', task: '+'};
export const DUE_DAY_SYMBOL = '📅';
export const CARD_COMMENT = '<!-- card -->';
export const EMPTY_TEXT = '&nbsp;';
export const FORMULA_LANGUAGE = 'math';
