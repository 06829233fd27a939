import {normalizeUrl, parseUrl} from './urls';

const VIDEO_FILE_PATTERN = /^[^?#]*\.(?:m4v|mkv|mov|mp4|ogv|webm)(?:[?#]|$)/i;

// [kind, host pattern, path pattern]. A host is compared without "www.".
const CARD_RULES = [
  [
    'doc',
    /^docs\.google\.com$/,
    /^(?:\/a\/[^/]+)?\/document\/(?:u\/\d+\/)?d\/[\w-]/,
  ],
  [
    'sheet',
    /^docs\.google\.com$/,
    /^(?:\/a\/[^/]+)?\/spreadsheets\/(?:u\/\d+\/)?d\/[\w-]/,
  ],
  [
    'driveFolder',
    /^drive\.google\.com$/,
    /^\/(?:drive\/(?:u\/\d+\/)?(?:mobile\/)?folders\/|folderview\?id=)[\w-]/,
  ],
  [
    'video',
    /^(?:m\.|music\.)?youtube(?:-nocookie)?\.com$/,
    /^\/(?:watch\/?\?(?:[^#]*&)?v=|playlist\?list=|(?:clip|embed|live|shorts|v)\/)[\w-]/,
  ],
  ['video', /^youtu\.be$/, /^\/[\w-]/],
  ['video', /^(?:player\.)?vimeo\.com$/, /^[^?#]*\/\d+(?:[/?#]|$)/],
  ['video', /^loom\.com$/, /^\/(?:embed|share)\/\w/],
];

/**
 * Returns 'doc', 'sheet', 'driveFolder' or 'video' when pasting `url` makes a
 * web card, else null.
 */
export function getWebCardKind(url) {
  const normalizedUrl = normalizeUrl(url);
  const parts = normalizedUrl && parseUrl(normalizedUrl);
  if (!parts) {
    return null;
  }
  const host = parts.host.replace(/^www\./, '');
  const rule = CARD_RULES.find(
    ([, hostPattern, pathPattern]) =>
      hostPattern.test(host) && pathPattern.test(parts.path),
  );
  return rule?.[0] ?? (VIDEO_FILE_PATTERN.test(parts.path) ? 'video' : null);
}
