const EQUIVALENTS = {'【': '[', '】': ']', '》': '>', '・': '*'};
// The full-width backtick is left out: its shortcut would fire during a composition.
const WIDE_CHARACTER = /[【】》・\u3000\uFF01-\uFF3F]/g;

/** Maps what Japanese and Chinese keyboards type for a shortcut to ASCII, at the same length. */
export const toHalfWidth = text =>
  text.replace(
    WIDE_CHARACTER,
    character => EQUIVALENTS[character] ?? character.normalize('NFKC'),
  );
