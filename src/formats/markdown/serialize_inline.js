import {escapeInline, parseInline} from '../../utils/inline_markdown';
import {resolveDestination} from '../../utils/inline_tokens';
import {EMPTY_TEXT} from './block_syntax';
import {hasBalancedParentheses} from './references';

// Characters that are plain text in the app but syntax in CommonMark: backticks,
// the start of an HTML tag, autolink or entity, and backslashes.
const TEXT_SYNTAX_PATTERN = /[`[\]]|<(?=[^\s=-]|$)|&|\\(?![A-Za-z\d])/g;
const MAX_ENTITY_LENGTH = 40;
const BRACKET_SYNTAX_PATTERN = /\][(\]:]|^\[[ xX]\]/;
const BLOCK_SYNTAX_PATTERN =
  /^(?:#{1,6}(?=\s|$)|[>|]|[-+*](?=\s|$)|[-=:][-=:|\s]*$|\*[*\s]*$|_[_\s]*$|~~~|\$\$)/;

const encodeEntity = character => `&#${character.charCodeAt(0)};`;

/** Escapes the URL or title between the parentheses of a link. */
export function serializeUrl(url) {
  const pattern = hasBalancedParentheses(url)
    ? /\\|&(?=#?\w+;)/g
    : /[\\()]|&(?=#?\w+;)/g;
  return url.replace(pattern, '\\$&');
}

function serializeMarker(marker) {
  const tail = /^\]\((\S+)( ".*")?\)$/.exec(marker);
  if (!tail) {
    return marker;
  }
  // Other readers take a destination without a scheme for a relative path.
  const url = /^https?:/i.test(tail[1]) ? tail[1] : resolveDestination(tail[1]);
  return `](${serializeUrl(url)}${serializeUrl(tail[2] ?? '')})`;
}

function isSyntax(text, index, hasBracketSyntax) {
  if (text[index] === '&') {
    return /^&#?\w+;/.test(text.slice(index, index + MAX_ENTITY_LENGTH));
  }
  return hasBracketSyntax || !'[]'.includes(text[index]);
}

function escapeSpans(text) {
  const hasBracketSyntax = BRACKET_SYNTAX_PATTERN.test(text);
  const spans = parseInline(text);
  return spans
    .map((span, index) => {
      if (span.isMarker || span.code) {
        return span.isMarker ? serializeMarker(span.text) : span.text;
      }
      const isEscaped =
        spans[index - 1]?.isMarker && spans[index - 1].text === '\\';
      const source = span.text.replace(
        TEXT_SYNTAX_PATTERN,
        (character, offset) =>
          (offset > 0 || !isEscaped) &&
          isSyntax(text, span.start + offset, hasBracketSyntax)
            ? `\\${character}`
            : character,
      );
      const precedesLink =
        spans[index + 1]?.isMarker && spans[index + 1].text === '[';
      return precedesLink ? source.replace(/!$/, '\\!') : source;
    })
    .join('');
}

function escapeLineStart(line) {
  if (BLOCK_SYNTAX_PATTERN.test(line)) {
    return `\\${line}`;
  }
  return line
    .replace(/^(\d{1,9})([.)](?:\s|$))/, '$1\\$2')
    .replace(/^\s/, encodeEntity);
}

/**
 * Returns the CommonMark lines that read back as inline Markdown `text`, without
 * its trailing whitespace. Each line but the last ends in a hard break.
 */
export function serializeLines(text) {
  const lines = escapeSpans(text.trimEnd()).split(/\r\n?|\n/);
  return lines.map((line, index) => {
    const source = escapeLineStart(line.trimEnd());
    if (index === lines.length - 1) {
      return source || EMPTY_TEXT;
    }
    return source === '' ? '\\' : `${source}  `;
  });
}

/** As serializeLines, for a heading or a label, which cannot span lines. */
export function serializeLine(text) {
  return escapeSpans(text.trimEnd())
    .replace(/^\s|[\r\n]/g, encodeEntity)
    .replace(/(^|\s)(#+)$/, '$1\\$2');
}

/** Returns plain `text` as one line of CommonMark. */
export const serializePlainText = text => serializeLine(escapeInline(text));
