// Normalization for an FTS5 table with tokenize='ascii'. SQLite's own
// tokenizers neither fold letters such as ß and ł nor find words inside CJK text.

// Letters that Unicode does not decompose into a base letter and a mark.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};
const UNDECOMPOSED_LETTER = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);
const NON_ASCII = /[\u0080-\uffff]/;
// A run includes spaces, so that a Russian or Korean phrase is folded in one call.
const NON_ASCII_RUN = /[\u0080-\uffff][ \u0080-\uffff]*/g;
// Removed before NFKD, which would turn ™ into letters of the preceding word.
const SYMBOL = /\p{So}/gu;
const ACCENT_OR_INVISIBLE =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u2060]|\u200c|\u200d/g;
const NON_ASCII_SEPARATOR = /[^\p{L}\p{N}\p{M}]/gu;
const ASCII_SEPARATORS = /[^a-z0-9\u0080-\uffff]+/;
const CJK_CHARACTER =
  /[\u3005-\u3007\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3\u{20000}-\u{323af}]/gu;

const MAX_QUERY_LENGTH = 500;
const MAX_TERM_COUNT = 32;

function foldNonAscii(run) {
  return (
    run
      .replace(SYMBOL, ' ')
      .normalize('NFKD')
      .toLowerCase()
      // Cyrillic й is a letter of its own, and so are voiced kana.
      .replaceAll('и\u0306', 'й')
      .replace(ACCENT_OR_INVISIBLE, '')
      .normalize('NFC')
      .replace(UNDECOMPOSED_LETTER, letter => BASE_LETTERS[letter])
      .replace(NON_ASCII_SEPARATOR, ' ')
  );
}

export const isAscii = text => !NON_ASCII.test(text);

/** Removes case, accents and width. Non-ASCII punctuation becomes a space. */
export const foldText = text =>
  text.replace(NON_ASCII_RUN, foldNonAscii).toLowerCase();

/** Folds `text` and makes each CJK character a word of its own. */
export const buildSearchText = text =>
  isAscii(text)
    ? text
    : foldText(text).replace(CJK_CHARACTER, ' $& ').replace(/ {2,}/g, ' ');

/** Returns the tokens that the index holds for `text`. */
export const splitIntoTokens = text =>
  buildSearchText(text).toLowerCase().split(ASCII_SEPARATORS).filter(Boolean);

/**
 * Splits a query into terms. A term is a run of adjacent tokens, the last of
 * which matches as a prefix. Tokens hold no FTS5 syntax character.
 */
export function parseQuery(query) {
  const phrases = query
    .slice(0, MAX_QUERY_LENGTH)
    .split(/\s+/)
    .map(word => splitIntoTokens(word).join(' '))
    .filter(Boolean);
  return [...new Set(phrases)]
    .slice(0, MAX_TERM_COUNT)
    .map(phrase => phrase.split(' '));
}

/** Returns a key that ignores case and accents and sorts "Week 2" before "Week 10". */
export const buildTitleSortKey = title =>
  foldText(title)
    .trim()
    .replace(/\d+/g, digits => digits.padStart(12, '0'));
