// A reference is a link or embed that points at a file or another document:
// {href, isEmbed, isWiki}, with `href` as written.
import {getFileExtension} from '../../utils/attachment_paths';

export const EXPORTED_ATTACHMENT_DIRECTORY = 'attachments/';

const DOCUMENT_EXTENSIONS = new Set(['md', 'markdown', 'txt']);

export const isDocumentPath = path =>
  DOCUMENT_EXTENSIONS.has(getFileExtension(path));

export const hasScheme = href => /^[A-Za-z][A-Za-z\d+.-]+:/.test(href);

export const hasBalancedParentheses = href =>
  !/[()]/.test(href.replace(/\([^()]*\)/, ''));

/** Percent-decodes `href`. A stray percent sign, as in `50%.png`, stays. */
export function decodePath(href) {
  return href.replace(/(?:%[\dA-Fa-f]{2}){1,1000}/g, sequence => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return sequence;
    }
  });
}

/** Percent-encodes the characters that end or alter a link destination. */
export function encodeDestination(
  destination,
  pattern = /[\s"#%&():<>?[\\\]`]/g,
) {
  return destination.replace(pattern, character =>
    /[()]/.test(character)
      ? `%${character.charCodeAt(0).toString(16)}`
      : encodeURIComponent(character),
  );
}

/** Resolves a reference by its syntax alone, to a block with `content.path`. */
export function resolveByPath({href, isEmbed, isWiki}) {
  const path = isWiki ? href : decodePath(href.split('#')[0]);
  const hasExtension = getFileExtension(path) !== '';
  if (path === '' || (!isWiki && hasScheme(href))) {
    return null;
  }
  if (isWiki && !hasExtension) {
    return href === 'toc'
      ? null
      : {type: 'docLink', content: {path: `${path}.md`}};
  }
  if (
    path.startsWith(EXPORTED_ATTACHMENT_DIRECTORY) ||
    (hasExtension && !isDocumentPath(path))
  ) {
    return {type: isEmbed ? 'image' : 'file', content: {path}};
  }
  return hasExtension ? {type: 'docLink', content: {path}} : null;
}
