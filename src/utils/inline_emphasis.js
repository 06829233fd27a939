import {compareStarts} from './inline_tokens';

const DELIMITER_RUN_PATTERN = /\*+|_+|~+/g;
const WHITESPACE_PATTERN = /\s/;
const PUNCTUATION_PATTERN =
  /[!-/:-@[-`{-~\u00a1-\u00a9\u00ab-\u00b1\u00bb\u00bf\u2010-\u2bff\u3001-\u303f\ud83c-\ud83e\udc00-\udfff\uff01-\uff0f\uff1a-\uff20]/;
// CommonMark rejects `**語。**です`, since CJK has no spaces. Here it is bold.
const CJK_PATTERN = /[\u3040-\u9fff\uac00-\ud7af]/;

function isFlanking(inner, outer) {
  return (
    !WHITESPACE_PATTERN.test(inner) &&
    (!PUNCTUATION_PATTERN.test(inner) ||
      WHITESPACE_PATTERN.test(outer) ||
      PUNCTUATION_PATTERN.test(outer) ||
      CJK_PATTERN.test(outer))
  );
}

function createDelimiter(text, start, end) {
  const character = text[start];
  const before = text[start - 1] ?? ' ';
  const after = text[end] ?? ' ';
  const isLeft = isFlanking(after, before);
  const isRight = isFlanking(before, after);
  const isUnderscore = character === '_';
  return {
    character,
    start,
    end,
    runLength: end - start,
    canOpen:
      isLeft && (!isUnderscore || !isRight || PUNCTUATION_PATTERN.test(before)),
    canClose:
      isRight && (!isUnderscore || !isLeft || PUNCTUATION_PATTERN.test(after)),
  };
}

function findDelimiters(text, {escapes, codeSpans, links, urls}) {
  const linkTails = links.map(link => ({start: link.labelEnd, end: link.end}));
  const literalRanges = escapes
    .concat(codeSpans, urls, linkTails)
    .sort(compareStarts);
  const delimiters = [];
  let rangeIndex = 0;
  let run;
  DELIMITER_RUN_PATTERN.lastIndex = 0;
  while ((run = DELIMITER_RUN_PATTERN.exec(text))) {
    while (literalRanges[rangeIndex]?.end <= run.index) {
      rangeIndex += 1;
    }
    if (literalRanges[rangeIndex]?.start <= run.index) {
      DELIMITER_RUN_PATTERN.lastIndex = literalRanges[rangeIndex].end;
    } else if (run[0] !== '~') {
      delimiters.push(
        createDelimiter(text, run.index, run.index + run[0].length),
      );
    }
  }
  return delimiters;
}

function canPair(opener, closer) {
  if (opener.character !== closer.character) {
    return false;
  }
  // CommonMark's multiple-of-3 rule, which decides `*a**b**c*`.
  return (
    !(opener.canClose || closer.canOpen) ||
    (opener.runLength + closer.runLength) % 3 !== 0 ||
    closer.runLength % 3 === 0
  );
}

function hasRemainingMarker({character, start, end}) {
  return end - start >= (character === '~' ? 2 : 1);
}

function consumePair(opener, closer) {
  const markerLength = Math.min(
    2,
    opener.end - opener.start,
    closer.end - closer.start,
  );
  const emphasisStyle = markerLength === 2 ? 'bold' : 'italic';
  opener.end -= markerLength;
  closer.start += markerLength;
  return {
    style: opener.character === '~' ? 'strike' : emphasisStyle,
    start: opener.end,
    end: closer.start,
    markerLength,
  };
}

/** CommonMark's "process emphasis"; `lowerBounds` keeps it linear. */
function pairDelimiters(delimiters, ranges) {
  const openers = [];
  const lowerBounds = {};
  for (const delimiter of delimiters) {
    const key = `${delimiter.character}${delimiter.runLength % 3}${delimiter.canOpen}`;
    let index = openers.length - 1;
    while (delimiter.canClose && hasRemainingMarker(delimiter)) {
      const opener = openers[index];
      if (!opener || opener.start < lowerBounds[key]) {
        lowerBounds[key] = delimiter.start;
        break;
      }
      if (canPair(opener, delimiter)) {
        ranges.push(consumePair(opener, delimiter));
        openers.length = hasRemainingMarker(opener) ? index + 1 : index;
        index = openers.length;
      }
      index -= 1;
    }
    if (delimiter.canOpen && hasRemainingMarker(delimiter)) {
      openers.push(delimiter);
    }
  }
}

/**
 * Returns [{style, start, end, markerLength}] for bold, italic and strike, with
 * markers inside the range. `tokens` is the result of tokenizeInline(text).
 */
export function findEmphasis(text, tokens) {
  const {links} = tokens;
  // Delimiters in a link's label pair only with each other.
  const labelGroups = links.map(() => []);
  const outerGroup = [];
  let linkIndex = 0;
  for (const delimiter of findDelimiters(text, tokens)) {
    while (links[linkIndex]?.end <= delimiter.start) {
      linkIndex += 1;
    }
    const isInLabel = links[linkIndex]?.start < delimiter.start;
    (isInLabel ? labelGroups[linkIndex] : outerGroup).push(delimiter);
  }
  const ranges = [];
  pairDelimiters(outerGroup, ranges);
  labelGroups.forEach(group => pairDelimiters(group, ranges));
  return ranges;
}
