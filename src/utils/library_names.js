// The rules for typed folder and tag names, shared by the forms and the writes.
import {countCharacters, MAX_FOLDER_NAME_LENGTH} from './limits';
import {deduplicateTags} from './tags';

export const MAX_TAG_LENGTH = 80;

/**
 * A refused Library change. `code` is the key of its message under
 * `library.errors`, and `values` fills that message's placeholders.
 */
export class LibraryError extends Error {
  constructor(code, values = {}) {
    super(
      `Library change refused with code ${code} and values ${JSON.stringify(values)}`,
    );
    this.name = 'LibraryError';
    this.code = code;
    this.values = values;
  }
}

const collapseWhitespace = text => text.replace(/\s+/g, ' ').trim();

function assertNameLength(name, maxLength) {
  if (name === '') {
    throw new LibraryError('nameEmpty');
  }
  if (countCharacters(name) > maxLength) {
    throw new LibraryError('nameTooLong', {count: maxLength});
  }
  return name;
}

/** Returns the folder name to store for `input`, or throws LibraryError. */
export const parseFolderName = input =>
  assertNameLength(collapseWhitespace(input), MAX_FOLDER_NAME_LENGTH);

/** Removes the leading number signs and the extra whitespace of a typed tag. */
export const normalizeTagName = input =>
  collapseWhitespace(input.replace(/^[\s#＃]+/, ''));

/** Returns the tag name to store for `input`, or throws LibraryError. */
export const parseTagName = input =>
  assertNameLength(normalizeTagName(input), MAX_TAG_LENGTH);

/** Parses tags separated by commas or written as "#one #two". Throws LibraryError. */
export const parseTagList = input =>
  deduplicateTags(
    input
      .split(/[,，、]|\s[#＃]/)
      .filter(normalizeTagName)
      .map(parseTagName),
  );
