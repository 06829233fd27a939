const MEGABYTE = 1024 * 1024;

export const FREE_DOCUMENT_LIMIT = 5;
export const TRASH_RETENTION_DAYS = 30;

export const MAX_NAME_LENGTH = 40;
export const MAX_FOLDER_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 200;
export const MAX_FOLDER_DEPTH = 32;
export const MAX_LIST_INDENT = 6;

/** The count of links to see stops here, so that it costs the same in any library. */
export const MAX_COUNTED_LINKS = 999;

export const MAX_IMAGE_DIMENSION = 2048;
export const MAX_ATTACHMENT_BYTES = 50 * MEGABYTE;
export const MAX_TEXT_BYTES = 5 * MEGABYTE;
export const MAX_ARCHIVE_BYTES = 4096 * MEGABYTE;
export const MAX_ARCHIVE_ENTRIES = 100000;

/** Counts code points, so that an emoji outside the BMP is one character. */
export const countCharacters = text => Array.from(text).length;

/** Shortens `text` to `maxLength` code points without splitting a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text.length <= maxLength
    ? text
    : Array.from(text.slice(0, maxLength * 2))
        .slice(0, maxLength)
        .join('');
