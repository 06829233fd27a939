import {escapeInline, getPlainText} from '../../utils/inline_markdown';
import {isPaddedCode, MARKER_CHARACTERS} from '../../utils/inline_tokens';

/** Exporters escape far more than is needed, and the editor shows each backslash. */
function removeRedundantEscapes(text, unescapedText) {
  return text === unescapedText ||
    getPlainText(text) === getPlainText(unescapedText)
    ? unescapedText
    : text;
}

/** Builds the app's inline Markdown from CommonMark tokens. */
export class InlineWriter {
  text = '';
  unescapedText = '';
  backslashCount = 0;

  /** Appends inline Markdown. `escape` is the prefix that keeps it literal. */
  writeSource(source, escape = '') {
    if (source === '') {
      return;
    }
    const factor = MARKER_CHARACTERS.includes(source[0]) ? 2 : 1;
    const backslashes = '\\'.repeat(this.backslashCount * factor);
    this.text += backslashes + escape + source;
    this.unescapedText += backslashes + source;
    this.backslashCount = 0;
  }

  /** Appends characters that must not act as markers. */
  writeLiteral(characters) {
    for (const character of characters) {
      if (character === '\\') {
        this.backslashCount += 1;
      } else {
        this.writeSource(
          character,
          MARKER_CHARACTERS.includes(character) ? '\\' : '',
        );
      }
    }
  }

  writeCode(code, fence) {
    const needsPadding =
      code[0] === '`' || code.endsWith('`') || isPaddedCode(code);
    const padding = needsPadding ? ' ' : '';
    this.writeSource(fence + padding + code + padding + fence);
  }

  /** Returns the text written since the last call. */
  takeText() {
    const suffix = '\\'.repeat(this.backslashCount);
    const text = removeRedundantEscapes(
      this.text + suffix,
      this.unescapedText + suffix,
    );
    this.text = '';
    this.unescapedText = '';
    this.backslashCount = 0;
    return text;
  }
}

/** Returns inline Markdown that shows `text`, with escapes only if it needs some. */
export function quoteText(text) {
  return removeRedundantEscapes(escapeInline(text), text);
}
