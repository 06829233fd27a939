import {matchUrlPath} from './url_path_matching';
import {
  ALPHABETIC_CHARACTERS,
  UNSPACED_CHARACTERS,
  isTopLevelDomain,
  normalizeUrl,
} from './urls';

// Top-level domains that are more often a file extension, a property or a word.
const AMBIGUOUS_DOMAINS = new Set(
  (
    'cab call data date got here how id java map md mk mov name next now open ' +
    'properties ps py read rs run save search sh style target tf you zip'
  ).split(' '),
);
// Labels that identify a host even when text follows them without a space.
const GENERIC_DOMAIN_PATTERN = /^(?:com|org|edu|gov)$/;
const REGISTRY_LABEL_PATTERN = /^(?:ac|co|com|edu|go|gov|net|or|org)$/i;
const URL_HINT_PATTERN = /\.[A-Za-z\u00c0-\ud7af]{2}|:\/\//;
const EMAIL_REMAINDER_PATTERN = /[\w.+-]{0,64}@/y;
const PORT_PATTERN = /:\d{1,5}(?!\w)/y;
const WORD_REMAINDER_PATTERN = /[!-~]*/y;

let patterns;

function compilePatterns() {
  const alphabetic = `[${ALPHABETIC_CHARACTERS}-]{1,63}`;
  const unspaced = `[${UNSPACED_CHARACTERS}]{1,63}`;
  const label = `(?:${alphabetic}|${unspaced})`;
  const hostCharacter = `[${ALPHABETIC_CHARACTERS}${UNSPACED_CHARACTERS}_-]`;
  const finalLabel = `(?:[${ALPHABETIC_CHARACTERS}-]{1,63}|${unspaced})`;
  return {
    // Anchored on "://" or a period, so that ordinary words cost one comparison.
    anchor: new RegExp(
      `://(?<=([A-Za-z\\d]{1,20})://)|\\.(?<=(${label})\\.)(${label}(?:\\.${label}){0,10})`,
      'g',
    ),
    authority: new RegExp(
      '(?:[\\w.~%:+-]{1,128}@)?(?:\\[[\\dA-Fa-f:.]{2,45}\\]|' +
        `(?:(?:[${ALPHABETIC_CHARACTERS}_-]{1,63}|[${UNSPACED_CHARACTERS}]${hostCharacter}{0,62})\\.){0,10}${finalLabel})`,
      'y',
    ),
    // A host inside a file path, an e-mail address or a longer identifier.
    embeddedPrefix: new RegExp(
      `(?:[@/\\\\]|[${ALPHABETIC_CHARACTERS}](?:\\\\?_)*|(?:^|[^.])\\.)$`,
    ),
    unspacedStart: new RegExp(`^[${UNSPACED_CHARACTERS}]`),
  };
}

function matchAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0] ?? '';
}

function isCapitalized(label) {
  return label[0] !== label[0].toLowerCase() && label !== label.toUpperCase();
}

/** Removes prose that touches a host: `a.org.Next`, `a.org-based`, `a.org--b`. */
function trimHost(host) {
  const labels = host.split('.');
  const lastLabel = labels.pop();
  const previousLabel = labels[labels.length - 1];
  const isNextSentence =
    labels.length > 1 &&
    ((isCapitalized(lastLabel) && GENERIC_DOMAIN_PATTERN.test(previousLabel)) ||
      (patterns.unspacedStart.test(lastLabel) && !isTopLevelDomain(lastLabel)));
  if (isNextSentence) {
    return labels.join('.');
  }
  const [firstWord] = lastLabel.split('-');
  const hasSuffix =
    GENERIC_DOMAIN_PATTERN.test(firstWord) ||
    (!lastLabel.startsWith('xn--') && /--|-$/.test(lastLabel));
  return hasSuffix ? [...labels, firstWord].join('.') : host;
}

/** Decides a host that has no scheme and no path. */
function isLikelyHost(host) {
  const labels = host.split('.');
  const domain = labels.pop();
  if (labels[0].toLowerCase() === 'www') {
    return true;
  }
  if (isCapitalized(domain) || labels.every(label => /^\d\d?$/.test(label))) {
    return false;
  }
  return (
    !AMBIGUOUS_DOMAINS.has(domain.toLowerCase()) ||
    (labels.length > 1 &&
      REGISTRY_LABEL_PATTERN.test(labels[labels.length - 1]))
  );
}

function matchUrlEnd(text, start, hostEnd) {
  const pathStart = hostEnd + matchAt(PORT_PATTERN, text, hostEnd).length;
  const {end, resumeIndex} = matchUrlPath(text, pathStart);
  const url = normalizeUrl(text.slice(start, end).replaceAll('\\', ''));
  return {url, start, end, resumeIndex, hasPath: text[pathStart] === '/'};
}

function matchSchemeUrl(text, anchor) {
  const hostStart = anchor.index + anchor[0].length;
  const scheme = /https?$/i.exec(anchor[1])?.[0];
  if (!scheme) {
    const remainder = matchAt(WORD_REMAINDER_PATTERN, text, hostStart);
    return {url: null, resumeIndex: hostStart + remainder.length};
  }
  const authority = matchAt(patterns.authority, text, hostStart);
  if (!authority) {
    return null;
  }
  const hostEnd = hostStart + trimHost(authority).length;
  return matchUrlEnd(text, anchor.index - scheme.length, hostEnd);
}

function matchSchemelessUrl(text, anchor) {
  const firstLabel = anchor[2].replace(/^.*--(?<!^xn--)|^-/, '');
  const start = anchor.index - firstLabel.length;
  const host = trimHost(`${firstLabel}.${anchor[3]}`);
  const hostEnd = start + host.length;
  const isEmbedded =
    !(
      isTopLevelDomain(host.slice(host.lastIndexOf('.') + 1)) ||
      /^www\./i.test(host)
    ) ||
    (firstLabel === anchor[2] &&
      patterns.embeddedPrefix.test(
        text.slice(Math.max(0, start - 4), start),
      )) ||
    matchAt(EMAIL_REMAINDER_PATTERN, text, hostEnd) !== '' ||
    /^(?:\\?_[A-Za-z\d]|\(\))/.test(text.slice(hostEnd, hostEnd + 3));
  if (isEmbedded) {
    return null;
  }
  const match = matchUrlEnd(text, start, hostEnd);
  return match.hasPath || isLikelyHost(host)
    ? match
    : {url: null, resumeIndex: match.resumeIndex};
}

/** A cheap test that is false for almost all text without a URL. */
export function hasUrlHint(text) {
  return URL_HINT_PATTERN.test(text);
}

/** Returns [{url, start, end}] for the URLs written out in `text`, in order. */
export function findUrls(text) {
  const urls = [];
  if (!hasUrlHint(text)) {
    return urls;
  }
  patterns ??= compilePatterns();
  const anchorPattern = patterns.anchor;
  anchorPattern.lastIndex = 0;
  let previousEnd = 0;
  let anchor;
  while ((anchor = anchorPattern.exec(text))) {
    const match = anchor[1]
      ? matchSchemeUrl(text, anchor)
      : matchSchemelessUrl(text, anchor);
    if (match?.url && match.start >= previousEnd) {
      urls.push({url: match.url, start: match.start, end: match.end});
      previousEnd = match.end;
    }
    if (match?.resumeIndex > anchorPattern.lastIndex) {
      anchorPattern.lastIndex = match.resumeIndex;
    }
  }
  return urls;
}
