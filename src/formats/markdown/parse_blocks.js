import {MAX_LIST_INDENT} from '../../utils/limits';
import {EMPTY_TEXT, LIST_MARKERS} from './block_syntax';
import {quoteText} from './inline_writer';
import {convertInline} from './parse_inline';
import {parseCheckbox, parseFence, parseWebCard} from './parse_leaves';
import {createEnvironment, tokenizeBlocks} from './tokenizer';

const MAX_HEADING_LEVEL = 3;
// A longer paragraph is split at its line breaks, since a block is one text input.
const MAX_PARAGRAPH_LENGTH = 4000;

const createParagraph = text => ({type: 'paragraph', content: {text}});

function getListType({markup, info}) {
  if (info !== '') {
    return 'numbered';
  }
  return markup === LIST_MARKERS.dash ? 'dash' : 'bullet';
}

/** Flattens markdown-it's nested block tokens into the app's blocks. */
class BlockBuilder {
  blocks = [];
  // Each open list is {nextNumber, item, marker, hasText}.
  lists = [];
  linkedBlocks = [];
  quoteDepth = 0;
  headingLevel = 0;

  constructor(context) {
    this.context = context;
  }

  openItem(token) {
    const list = this.lists[this.lists.length - 1];
    const indent = Math.min(this.lists.length - 1, MAX_LIST_INDENT);
    const type = getListType(token);
    list.item = {type, content: indent > 0 ? {text: '', indent} : {text: ''}};
    list.marker = token.markup;
    list.hasText = false;
    if (type === 'numbered') {
      this.context.itemNumbers.set(list.item, {
        number: list.nextNumber,
        writtenNumber: token.info,
      });
      list.nextNumber += 1;
    }
    this.blocks.push(list.item);
  }

  /** Links inside a list follow the whole list, so that they do not split it. */
  addLinkedBlocks() {
    if (this.lists.length > 0 || this.linkedBlocks.length === 0) {
      return;
    }
    const keys = new Set();
    for (const block of this.linkedBlocks) {
      const {targetId, attachmentId, path} = block.content;
      const key = targetId ?? attachmentId ?? path;
      if (!keys.has(key)) {
        keys.add(key);
        this.blocks.push(block);
      }
    }
    this.linkedBlocks = [];
  }

  createTextBlock(text) {
    if (this.headingLevel > 0) {
      return {type: 'heading', content: {text, level: this.headingLevel}};
    }
    return {type: this.quoteDepth > 0 ? 'quote' : 'paragraph', content: {text}};
  }

  convertParts(source, options) {
    const {parts, linkedBlocks} = convertInline(source, this.context, options);
    linkedBlocks.forEach(block => this.linkedBlocks.push(block));
    return parts;
  }

  addParts(parts) {
    for (const part of parts) {
      this.blocks.push(
        typeof part === 'string' ? this.createTextBlock(part) : part,
      );
    }
  }

  addItemText(source, list) {
    const {item, hasText} = list;
    const remainder = hasText
      ? source
      : parseCheckbox(source, item, list.marker);
    const isBullet = item.type === 'bullet' || item.type === 'dash';
    const parts = this.convertParts(remainder, {
      splitsAtLinks: isBullet || hasText,
    });
    list.hasText = true;
    if (typeof parts[0] === 'string') {
      item.content.text += (item.content.text && '\n\n') + parts.shift();
    } else if (parts.length > 0 && isBullet && !hasText) {
      this.blocks.pop();
    }
    this.addParts(parts);
  }

  addInline(source) {
    const list = this.lists[this.lists.length - 1];
    const isHeading = this.headingLevel > 0;
    if (
      list &&
      list.item === this.blocks[this.blocks.length - 1] &&
      !isHeading
    ) {
      this.addItemText(source, list);
      return;
    }
    const card =
      !isHeading && this.quoteDepth === 0 && parseWebCard(source, this.context);
    if (card || source === EMPTY_TEXT) {
      this.blocks.push(card || this.createTextBlock(''));
      return;
    }
    const splitsLines =
      !isHeading &&
      (this.context.splitsLines || source.length > MAX_PARAGRAPH_LENGTH);
    this.addParts(
      this.convertParts(source, {splitsLines, splitsAtLinks: !isHeading}),
    );
    this.addLinkedBlocks();
  }

  /** Notion indents the children of a to-do so far that CommonMark reads code. */
  addIndentedCode(token) {
    const parentType = this.lists[this.lists.length - 1]?.item.type;
    if (parentType === 'checklist' && this.lists.length <= MAX_LIST_INDENT) {
      this.addMarkdown(token.content);
    } else {
      this.blocks.push(parseFence(token));
    }
  }

  addToken(token) {
    switch (token.type) {
      case 'inline':
        return this.addInline(token.content);
      case 'heading_open':
        this.headingLevel = Math.min(Number(token.tag[1]), MAX_HEADING_LEVEL);
        return;
      case 'heading_close':
        this.headingLevel = 0;
        return;
      case 'bullet_list_open':
      case 'ordered_list_open':
        return this.lists.push({
          nextNumber: Number(token.attrGet('start') ?? 1),
        });
      case 'bullet_list_close':
      case 'ordered_list_close':
        this.lists.pop();
        return this.addLinkedBlocks();
      case 'list_item_open':
        return this.openItem(token);
      case 'blockquote_open':
      case 'blockquote_close':
        this.quoteDepth += token.nesting;
        return;
      case 'fence':
        return this.blocks.push(parseFence(token));
      case 'code_block':
        return this.addIndentedCode(token);
      case 'formula':
        return this.blocks.push({
          type: 'formula',
          content: {text: token.content},
        });
      case 'hr':
        return this.blocks.push(createParagraph('---'));
      case 'definition':
        this.blocks.push(createParagraph(quoteText(token.content)));
        return this.context.definitionHrefs.set(
          this.blocks[this.blocks.length - 1],
          token.meta.href,
        );
    }
  }

  addMarkdown(markdown) {
    let lines;
    let isInTable = false;
    for (const token of tokenizeBlocks(markdown, this.context.environment)) {
      if (token.type === 'table_open') {
        lines ??= markdown.split(/\r\n?|\n/);
        const text = lines.slice(token.map[0], token.map[1]).join('\n');
        this.blocks.push({type: 'code', content: {text}});
      }
      if (token.tag === 'table') {
        isInTable = token.nesting === 1;
      } else if (!isInTable) {
        this.addToken(token);
      }
    }
  }
}

/**
 * The app numbers each run of items from 1. An item whose written number would
 * change, as after a code block, becomes a paragraph that keeps the number.
 */
function preserveItemNumbers(blocks, {itemNumbers, splitsLines}) {
  let counts = [];
  return blocks.flatMap(block => {
    const indent = block.content.indent ?? 0;
    const count = (counts[indent] ?? 0) + 1;
    counts = counts.slice(0, indent);
    if (block.type !== 'numbered') {
      return block;
    }
    const {number, writtenNumber} = itemNumbers.get(block);
    if (number === count) {
      counts[indent] = count;
      return block;
    }
    counts = [];
    const text = `${writtenNumber}. ${block.content.text}`;
    return (splitsLines ? text.split(/\n+/) : [text]).map(createParagraph);
  });
}

/**
 * Returns [{type, content}]. `resolveReference(reference)` returns the block that
 * a reference (see references.js) becomes, or null to keep it as text.
 */
export function parseBlocks(markdown, {resolveReference, splitsLines = false}) {
  const context = {
    resolveReference,
    splitsLines,
    environment: createEnvironment(markdown),
    usedHrefs: new Set(),
    definitionHrefs: new Map(),
    itemNumbers: new Map(),
  };
  const builder = new BlockBuilder(context);
  builder.addMarkdown(markdown);
  const {definitionHrefs, usedHrefs, itemNumbers} = context;
  const blocks = builder.blocks.filter(
    block => !usedHrefs.has(definitionHrefs.get(block)),
  );
  return itemNumbers.size > 0 ? preserveItemNumbers(blocks, context) : blocks;
}
