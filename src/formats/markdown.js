// Markdown in and out. Loading this module loads markdown-it: require it inline.
import {getPlainText} from '../utils/inline_markdown';
import {deduplicateTags} from '../utils/tags';
import {parseFrontMatter, serializeFrontMatter} from './markdown/front_matter';
import {parseBlocks} from './markdown/parse_blocks';
import {resolveByPath} from './markdown/references';
import {serializeBlocks} from './markdown/serialize_blocks';
import {serializePlainText} from './markdown/serialize_inline';

const normalizeSource = text =>
  text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');

const collapseSpaces = text => text.replace(/\s+/g, ' ').trim();

/** Returns the title, and removes the first block of `blocks` if it repeats it. */
function takeTitle(blocks, {declaredTitle, defaultTitle}) {
  const {type, content} = blocks[0] ?? {};
  const isText = type === 'heading' || type === 'paragraph';
  const firstLine = isText ? collapseSpaces(getPlainText(content.text)) : '';
  const title =
    declaredTitle ?? ((content?.level === 1 && firstLine) || defaultTitle);
  // A title is plain text, so a heading with a labelled link stays for its URL.
  const isRepeated =
    firstLine !== '' &&
    firstLine.normalize('NFC') === collapseSpaces(title).normalize('NFC') &&
    !/\]\(https?:/i.test(content.text.replaceAll('\\]', ''));
  if (isRepeated) {
    blocks.shift();
  }
  return title;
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
  const title = takeTitle(blocks, {declaredTitle: fields.title, defaultTitle});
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
 * reference to a file stays text, so no block has a `path`.
 */
export function parseMarkdownBlocks(text) {
  return parseBlocks(normalizeSource(text), {
    resolveReference: () => null,
    splitsLines: true,
  });
}

/** Returns the Markdown of copied blocks. */
export function serializeMarkdownBlocks(blocks) {
  return serializeBlocks(
    blocks.filter(
      ({type, content}) => type !== 'paragraph' || content.text.trim() !== '',
    ),
  );
}
