import topLevelDomains from 'tlds';

export const MAX_URL_LENGTH = 8192;

// Character class bodies. Plain ranges: Hermes matches \p{L} far more slowly.
export const ALPHABETIC_CHARACTERS =
  'A-Za-z0-9\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u0605\\u0620-\\u0669' +
  '\\u066e-\\u06d3\\u06d5-\\u0963\\u0966-\\u0dff\\u10a0-\\u10ff\\u1e00-\\u1fff';
// Scripts whose words can touch a URL without a space: Thai, Lao, CJK.
export const UNSPACED_CHARACTERS =
  '\\u0e00-\\u0eff\\u1100-\\u11ff\\u3005\\u3041-\\u30fa\\u30fc-\\u30ff' +
  '\\u3400-\\u9fff\\uac00-\\ud7af';

const LABEL = `[${ALPHABETIC_CHARACTERS}${UNSPACED_CHARACTERS}_-]{1,63}`;
const IPV4_PATTERN = /^(?:(?:25[0-5]|2[0-4]\d|1?\d?\d)(?:\.(?!$)|$)){4}$/;
const MAX_PORT = 65535;

let urlPattern;
let topLevelDomainSet;

export function isTopLevelDomain(label) {
  topLevelDomainSet ??= new Set(topLevelDomains);
  const name = label.toLowerCase();
  return topLevelDomainSet.has(name) || /^xn--[a-z\d-]{2,}$/.test(name);
}

/**
 * Splits an http(s) or schemeless URL into {scheme, userInfo, host, port, path},
 * or returns null. Scheme and host are lower-cased, `path` includes the query
 * and fragment, and absent parts are ''.
 */
export function parseUrl(text) {
  if (text.length > MAX_URL_LENGTH) {
    return null;
  }
  urlPattern ??= new RegExp(
    '^(?:([Hh][Tt][Tt][Pp][Ss]?)://([^\\s/?#@\\\\]+@)?)?' +
      `(\\[[\\dA-Fa-f:.]{2,45}\\]|${LABEL}(?:\\.${LABEL}){0,20})` +
      '(?::(\\d{1,5}))?([/?#][^\\s\\0-\\x1f\\x7f]*)?$',
  );
  const match = urlPattern.exec(text);
  if (!match || Number(match[4]) > MAX_PORT) {
    return null;
  }
  const [, scheme = '', userInfo = '', host, port = '', path = ''] = match;
  return {
    scheme: scheme.toLowerCase(),
    userInfo,
    host: host.toLowerCase(),
    port,
    path,
  };
}

function isRecognizableHost(host) {
  const labels = host.split('.');
  const lastLabel = labels[labels.length - 1];
  return (
    (labels.length > 1 && isTopLevelDomain(lastLabel)) ||
    (labels.length > 2 &&
      labels[0] === 'www' &&
      /^[a-z]{2,}$/.test(lastLabel)) ||
    host === 'localhost' ||
    IPV4_PATTERN.test(host)
  );
}

/**
 * Returns the stored form of `input`, or null unless it is one http(s) or
 * schemeless URL. Path, query and fragment stay as typed.
 */
export function normalizeUrl(input) {
  const parts = parseUrl(input.trim());
  if (!parts || /^[-_]|\.-|-\.|-$/.test(parts.host)) {
    return null;
  }
  const {scheme, userInfo, host, port, path} = parts;
  if (!scheme && !isRecognizableHost(host)) {
    return null;
  }
  const authority = `${userInfo}${host}${port && `:${port}`}`;
  return `${scheme || 'https'}://${authority}${path === '/' ? '' : path}`;
}
