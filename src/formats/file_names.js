import {getFileExtension} from '../utils/attachment_paths';

// File systems allow 255 bytes. The rest is room for an extension and a counter.
const MAX_STEM_BYTES = 180;
// APFS refuses a name with an unassigned code point (Cn).
const RESERVED_CHARACTER_PATTERN =
  /[/\\:*?"<>|\p{Cc}\p{Cn}\p{Cs}\u202a-\u202e\u2066-\u2069]+/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

// Apple's file systems can store a name decomposed, which makes it longer.
export const countStoredBytes = text =>
  new TextEncoder().encode(text.normalize('NFD')).length;

function truncateToBytes(text, maxBytes) {
  const characters = Array.from(text.slice(0, maxBytes * 2)).slice(0, maxBytes);
  while (countStoredBytes(characters.join('')) > maxBytes) {
    characters.pop();
  }
  return characters.join('');
}

/** Turns any text into one path segment that is valid on iOS, Android and desktop systems. */
export function sanitizeFileStem(text, fallback) {
  const cleanText = text
    .normalize('NFC')
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = truncateToBytes(cleanText, MAX_STEM_BYTES).replace(/[. ]+$/, '');
  return stem.replace(WINDOWS_DEVICE_PATTERN, '$1_') || fallback;
}

/** Splits `fileName` into a sanitized stem and its extension, with the dot and as typed. */
export function splitFileName(fileName, fallbackStem) {
  const extensionLength = getFileExtension(fileName).length;
  const stemLength = fileName.length - (extensionLength && extensionLength + 1);
  return {
    stem: sanitizeFileStem(fileName.slice(0, stemLength), fallbackStem),
    extension: fileName.slice(stemLength),
  };
}

/**
 * Returns `allocatePath(pathStem, extension)`, which appends " (2)", " (3)" and
 * so on until the path differs from every earlier one, ignoring case.
 */
export function createPathAllocator() {
  const countsByKey = new Map();
  const getKey = path => path.toUpperCase().toLowerCase();
  return function allocatePath(pathStem, extension = '') {
    let path = pathStem + extension;
    const firstKey = getKey(path);
    let count = countsByKey.get(firstKey) ?? 1;
    while (countsByKey.has(getKey(path))) {
      count += 1;
      path = `${pathStem} (${count})${extension}`;
    }
    countsByKey.set(getKey(path), 1);
    countsByKey.set(firstKey, count);
    return path;
  };
}
