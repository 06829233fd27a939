import {buildSearchText, isAscii} from './search_text';

// A character with the marks that fold together with it, or a Hangul syllable in jamo.
const CLUSTER = /[\u1100-\u115f][\u1160-\u11ff]*|[\s\S][\p{M}\uff9e\uff9f]*/gu;
const TOKEN_CHARACTERS = 'a-z0-9\\u0080-\\uffff';
const WINDOW_LENGTH = 600;
const LEADING_CONTEXT_LENGTH = 32;
// Shorter than a document's stored preview, so that a cut preview ends in an ellipsis too.
const SNIPPET_LENGTH = 110;
const MAX_DROPPED_WORD_LENGTH = 20;

const foldForMatching = text => buildSearchText(text).toLowerCase();

// A language has few distinct clusters, and folding one takes a dozen passes.
const foldedClusters = new Map();

function foldCluster(cluster) {
  if (!foldedClusters.has(cluster)) {
    foldedClusters.set(cluster, foldForMatching(cluster));
  }
  return foldedClusters.get(cluster);
}

/** Builds the pattern that finds any term of parseQuery in folded text. */
export function buildTermPattern(terms) {
  const phrases = terms
    .map(tokens => tokens.join(`[^${TOKEN_CHARACTERS}]+`))
    .sort((first, second) => second.length - first.length);
  return new RegExp(`(?<![${TOKEN_CHARACTERS}])(?:${phrases.join('|')})`, 'g');
}

// Folding changes the length of non-ASCII text, so each folded code unit records its source cluster.
function findMatchRanges(text, pattern) {
  if (isAscii(text)) {
    return Array.from(
      text.toLowerCase().matchAll(pattern),
      ({0: match, index}) => ({start: index, end: index + match.length}),
    );
  }
  let foldedText = '';
  const sources = [];
  let start = 0;
  for (const cluster of text.match(CLUSTER)) {
    const end = start + cluster.length;
    foldedText += foldCluster(cluster);
    while (sources.length < foldedText.length) {
      sources.push({start, end});
    }
    start = end;
  }
  return Array.from(foldedText.matchAll(pattern), ({0: match, index}) => ({
    start: sources[index].start,
    end: sources[index + match.length - 1].end,
  }));
}

/** Splits `text` into [{text, isMatch}], marking the original characters that match. */
export function highlightMatches(text, pattern) {
  const segments = [];
  let offset = 0;
  for (const {start, end} of findMatchRanges(text, pattern)) {
    segments.push(
      {text: text.slice(offset, start), isMatch: false},
      {text: text.slice(Math.max(start, offset), end), isMatch: true},
    );
    offset = end;
  }
  segments.push({text: text.slice(offset), isMatch: false});
  return segments.filter(segment => segment.text !== '');
}

// Windows overlap, so that a match across a window's end lies inside the next one.
function findFirstMatchOffset(text, pattern) {
  for (let start = 0; start < text.length; start += WINDOW_LENGTH / 2) {
    const window = text.slice(start, start + WINDOW_LENGTH);
    if (foldForMatching(window).search(pattern) !== -1) {
      // A window may start inside a word, which is no word start.
      const range = findMatchRanges(window, pattern).find(
        match => start === 0 || match.start > 0,
      );
      if (range) {
        return start + range.start;
      }
    }
  }
  return 0;
}

// The excerpt ends at a space where one is near. Chinese and Japanese have none.
function findExcerptEnd(text, start) {
  const end = start + SNIPPET_LENGTH;
  const spaceOffset = text.lastIndexOf(' ', end);
  return end < text.length && spaceOffset >= end - MAX_DROPPED_WORD_LENGTH
    ? spaceOffset
    : end;
}

/** Returns the highlighted segments of a short excerpt around the first match. */
export function buildSnippet(text, pattern) {
  const matchOffset = findFirstMatchOffset(text, pattern);
  const contextStart = Math.max(matchOffset - LEADING_CONTEXT_LENGTH, 0);
  const wordOffset = text.slice(contextStart, matchOffset).indexOf(' ') + 1;
  const start = contextStart > 0 ? contextStart + wordOffset : 0;
  const end = findExcerptEnd(text, start);
  const excerpt = text
    .slice(start, end)
    .replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '')
    .replace(/\s+/g, ' ');
  const prefix = start > 0 ? '… ' : '';
  const suffix = end < text.length ? ' …' : '';
  return highlightMatches(prefix + excerpt + suffix, pattern);
}
