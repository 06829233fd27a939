import {getPlainText} from '../../utils/inline_markdown';
import {resolveDestination} from '../../utils/inline_tokens';
import {normalizeUrl} from '../../utils/urls';
import {InlineWriter} from './inline_writer';
import {
  decodePath,
  encodeDestination,
  hasBalancedParentheses,
  hasScheme,
} from './references';
import {tokenizeInlineSource} from './tokenizer';

const CONVERSION_HINT_PATTERN = /[\\&<[\n]/;
const BREAK_TYPES = new Set(['softbreak', 'hardbreak']);

const isLineEdge = token => !token || BREAK_TYPES.has(token.type);

/** Returns an http(s) destination in the form that `[label](url)` can hold. */
function getLinkDestination(href) {
  const destination = encodeDestination(
    href.trim(),
    hasBalancedParentheses(href) ? /\s/g : /[\s()]/g,
  );
  return resolveDestination(destination) ? destination : null;
}

function getBaseName(href) {
  const path = decodePath(href);
  return path.slice(path.lastIndexOf('/') + 1);
}

/**
 * Converts the inline tokens of one CommonMark leaf block. `parts` holds texts
 * and the blocks that split them; `linkedBlocks` those linked inside a sentence.
 */
class InlineConverter {
  parts = [];
  linkedBlocks = [];
  writer = new InlineWriter();

  constructor(context, options) {
    this.context = context;
    this.options = options;
  }

  endText() {
    const text = this.writer.takeText().trimEnd();
    const isContinuation = this.parts.length > 0 && !this.options.splitsLines;
    if (text !== '') {
      this.parts.push(isContinuation ? text.trimStart() : text);
    }
  }

  convertLabel(tokens) {
    const converter = new InlineConverter(this.context, {isLabel: true});
    converter.writeTokens(tokens);
    converter.linkedBlocks.forEach(block => this.linkedBlocks.push(block));
    return converter.writer.takeText();
  }

  /** Returns false when the reference resolves to nothing. */
  writeReference({label, title, ...reference}, isOwnLine) {
    const block = this.context.resolveReference(reference);
    if (!block) {
      return false;
    }
    const defaultText =
      block.type === 'image' ? '' : getBaseName(reference.href);
    const caption = [getPlainText(label), title].filter(Boolean).join(' ');
    const text = caption || defaultText;
    const linkedBlock = {type: block.type, content: {text, ...block.content}};
    // A document link shows its target's title, so any other label stays as text.
    const hasOwnLabel = caption !== '' && caption !== linkedBlock.content.text;
    const isBlock =
      !hasOwnLabel &&
      (reference.isEmbed || (isOwnLine && this.options.splitsAtLinks));
    if (isBlock && !this.options.isLabel) {
      this.endText();
      this.parts.push(linkedBlock);
    } else {
      this.writer.writeSource(label);
      this.writer.writeLiteral(label ? '' : defaultText);
      this.linkedBlocks.push(linkedBlock);
    }
    return true;
  }

  writeLink(token, label, isOwnLine) {
    const isEmbed = token.type === 'image';
    const href = token.attrGet(isEmbed ? 'src' : 'href');
    const title = token
      .attrGet('title')
      ?.replace(/\s+/g, ' ')
      .replaceAll('"', "'");
    const titleSuffix = title ? ` "${title}"` : '';
    const destination =
      isEmbed && !hasScheme(href) ? null : getLinkDestination(href);
    this.context.usedHrefs.add(href);
    if (
      !destination &&
      this.writeReference({href, isEmbed, label, title}, isOwnLine)
    ) {
      return;
    }
    const isRedundant = destination
      ? this.options.isLabel || label === destination
      : getBaseName(href) === `${getPlainText(label)}.md`;
    if (isRedundant && label && !title) {
      this.writer.writeSource(label);
    } else if (destination && !label) {
      this.writer.writeSource(destination + titleSuffix);
    } else if (destination) {
      this.writer.writeSource('[');
      this.writer.writeSource(label);
      this.writer.writeSource(`](${destination}${titleSuffix})`);
    } else {
      this.writer.writeLiteral(isEmbed ? '![' : '[');
      this.writer.writeSource(label);
      this.writer.writeLiteral(`](${href}${titleSuffix})`);
    }
  }

  writeToken(token, isOwnLine) {
    if (token.type === 'text_special') {
      this.writer.writeLiteral(token.content);
    } else if (token.type === 'code_inline') {
      this.writer.writeCode(token.content, token.markup);
    } else if (token.type === 'softbreak' && this.options.splitsLines) {
      this.endText();
    } else if (BREAK_TYPES.has(token.type)) {
      this.writer.writeSource('\n');
    } else if (token.type === 'image') {
      this.writeLink(token, this.convertLabel(token.children), isOwnLine);
    } else if (token.type !== 'shorthand_reference') {
      this.writer.writeSource(token.content);
    } else if (
      !this.writeReference(
        {...token.meta, label: token.meta.label ?? ''},
        isOwnLine,
      )
    ) {
      this.writer.writeSource(token.content);
    }
  }

  writeTokens(tokens) {
    for (let index = 0; index < tokens.length; index += 1) {
      const startIndex = index;
      const token = tokens[index];
      while (
        token.type === 'link_open' &&
        !isMatchingClose(tokens[index], token)
      ) {
        index += 1;
      }
      const isOwnLine =
        isLineEdge(tokens[startIndex - 1]) && isLineEdge(tokens[index + 1]);
      if (token.type !== 'link_open') {
        this.writeToken(token, isOwnLine);
      } else if (token.markup === 'autolink') {
        this.writeAutolink(tokens[startIndex + 1].content);
      } else {
        this.writeLink(
          token,
          this.convertLabel(tokens.slice(startIndex + 1, index)),
          isOwnLine,
        );
      }
    }
  }

  writeAutolink(address) {
    if (normalizeUrl(address) && !/[\\`]/.test(address)) {
      this.writer.writeSource(address);
    } else {
      this.writer.writeLiteral(address);
    }
  }
}

function isMatchingClose(token, opener) {
  return token.type === 'link_close' && token.level === opener.level;
}

/**
 * Converts CommonMark inline `source` to the app's inline Markdown. Returns
 * {parts, linkedBlocks}, as described at InlineConverter. With `splitsLines`
 * each line is a part; with `splitsAtLinks` so is a reference on its own line.
 */
export function convertInline(source, context, options) {
  if (!CONVERSION_HINT_PATTERN.test(source)) {
    return {parts: source === '' ? [] : [source], linkedBlocks: []};
  }
  const converter = new InlineConverter(context, options);
  converter.writeTokens(tokenizeInlineSource(source, context.environment));
  converter.endText();
  return converter;
}
