// Markdown in and out. Loading this module loads markdown-it: require it inline.
import {getPlainText} from '../utils/inline_markdown';
import {tokenizeInline} from '../utils/inline_tokens';
import {deduplicateTags} from '../utils/tags';
import {parseFrontMatter, serializeFrontMatter} from './markdown/front_matter';
import {parseBlocks} from './markdown/parse_blocks';
import {resolveByPath} from './markdown/references';
import {serializeBlocks} from './markdown/serialize_blocks';
import {serializePlainText} from './markdown/serialize_inline';

const normalizeSource = text =>
  text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');

const collapseSpaces = text => text.replace(/\s+/g, ' ').trim();

/** Removes the first line of `blocks` if it only repeats `title`. */
function removeRepeatedTitle(blocks, title) {
  const {type, content} = blocks[0] ?? {};
  if (type !== 'heading' && type !== 'paragraph') {
    return;
  }
  const line =
    type === 'heading' ? content.text : content.text.split('\n', 1)[0];
  const plainLine = collapseSpaces(getPlainText(line)).normalize('NFC');
  // A title is plain text, so a line with a labelled link stays for its URL.
  if (
    plainLine === '' ||
    plainLine !== collapseSpaces(title).normalize('NFC') ||
    tokenizeInline(line).links.length > 0
  ) {
    return;
  }
  content.text = content.text.slice(line.length + 1);
  if (content.text === '') {
    blocks.shift();
  }
}

function getHeadingTitle([block]) {
  return block?.content.level === 1
    ? collapseSpaces(getPlainText(block.content.text))
    : '';
}

/**
 * Returns {title, tags, dayDate, createdAt, updatedAt, blocks: [{type, content}]};
 * an absent day or time is null. The title comes from front matter, a leading
 * `# ` line, else `defaultTitle`. Unless `resolveReference` decides otherwise
 * (see markdown/references.js), an image, file or docLink has `content.path`.
 */
export function parseMarkdownDocument(
  markdown,
  {defaultTitle = '', resolveReference = resolveByPath} = {},
) {
  const {fields, unreadText, body} = parseFrontMatter(
    normalizeSource(markdown),
  );
  const blocks = parseBlocks(body, {resolveReference});
  const title = fields.title ?? (getHeadingTitle(blocks) || defaultTitle);
  removeRepeatedTitle(blocks, title);
  if (unreadText) {
    blocks.push({type: 'code', content: {text: unreadText, language: 'yaml'}});
  }
  return {
    title,
    tags: deduplicateTags(fields.tags ?? []),
    dayDate: fields.dayDate ?? null,
    createdAt: fields.createdAt ?? null,
    updatedAt: fields.updatedAt ?? null,
    blocks,
  };
}

/**
 * The inverse of parseMarkdownDocument. An image, drawing, file or docLink needs
 * an unencoded relative `content.path`; without one only its text is written.
 */
export function serializeMarkdownDocument(document) {
  const heading = serializePlainText(collapseSpaces(document.title ?? ''));
  const sections = [
    serializeFrontMatter(document),
    heading && `# ${heading}`,
    serializeBlocks(document.blocks),
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}

/**
 * Parses pasted text into [{type, content}], one paragraph for each line. A
 * reference to a file stays text, so no block has a `path`. A space at either end
 * stays, because it separates the text from the words around the caret.
 */
export function parseMarkdownBlocks(text) {
  const blocks = parseBlocks(normalizeSource(text), {
    resolveReference: () => null,
    splitsLines: true,
  });
  if (text.startsWith(' ') && blocks[0]?.type === 'paragraph') {
    blocks[0].content.text = ` ${blocks[0].content.text}`;
  }
  if (text.endsWith(' ') && blocks.at(-1)?.type === 'paragraph') {
    blocks.at(-1).content.text += ' ';
  }
  return blocks;
}

/** Returns the Markdown of copied blocks. */
export function serializeMarkdownBlocks(blocks) {
  return serializeBlocks(
    blocks.filter(
      ({type, content}) => type !== 'paragraph' || content.text.trim() !== '',
    ),
  );
}
