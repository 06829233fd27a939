import {getListOrdinals} from '../../utils/list_ordinals';
import {
  CARD_COMMENT,
  DUE_DAY_SYMBOL,
  EMPTY_TEXT,
  FORMULA_LANGUAGE,
  LIST_MARKERS,
} from './block_syntax';
import {quoteText} from './inline_writer';
import {encodeDestination} from './references';
import {
  serializeLine,
  serializeLines,
  serializePlainText,
  serializeUrl,
} from './serialize_inline';

const LITERAL_DUE_DAY_PATTERN = new RegExp(
  `(${DUE_DAY_SYMBOL} ?\\d{4})(-\\d\\d-\\d\\d)$`,
);

const isItem = block =>
  block?.type === 'numbered' || block?.type in LIST_MARKERS;

function serializeFence(text, language, character) {
  let length = 3;
  for (const [run] of text.matchAll(character === '`' ? /`{3,}/g : /~{3,}/g)) {
    length = Math.max(length, run.length + 1);
  }
  const fence = character.repeat(length);
  return `${fence}${language}\n${text && `${text}\n`}${fence}`;
}

function serializeCode({text, language = ''}) {
  const needsTildes = language === FORMULA_LANGUAGE || language.includes('`');
  const info = language.replace(/\s+/g, ' ');
  return serializeFence(
    text,
    needsTildes ? ` ${info}` : info,
    needsTildes ? '~' : '`',
  );
}

function serializeFormula({text}) {
  const fitsDelimiters =
    text !== '' && text === text.trim() && !/\$\$|^[-:|\t ]*$/m.test(text);
  return fitsDelimiters
    ? `$$\n${text}\n$$`
    : serializeFence(text, FORMULA_LANGUAGE, '`');
}

function serializeWebCard({url, text}) {
  const link =
    text.trim() === ''
      ? `<${encodeDestination(url, /[<>]/g)}>`
      : `[${serializePlainText(text)}](${serializeUrl(url)})`;
  return `${link} ${CARD_COMMENT}`;
}

/** Without a `path`, as when copied, an attachment leaves only its caption or name. */
function serializeReference({type, content: {text = '', path}}) {
  if (!path) {
    return text && serializeLines(quoteText(text)).join('\n');
  }
  const prefix = type === 'image' || type === 'drawing' ? '!' : '';
  return `${prefix}[${serializePlainText(text)}](${encodeDestination(path)})`;
}

function serializeBlock(block) {
  const {type, content} = block;
  switch (type) {
    case 'paragraph':
      return serializeLines(content.text).join('\n');
    case 'heading':
      return `${'#'.repeat(content.level)} ${serializeLine(content.text) || EMPTY_TEXT}`;
    case 'quote':
      return `> ${serializeLines(content.text).join('\n> ')}`;
    case 'code':
      return serializeCode(content);
    case 'formula':
      return serializeFormula(content);
    case 'webCard':
      return serializeWebCard(content);
    default:
      return serializeReference(block);
  }
}

function serializeItemText({type, content}, margin) {
  const text = serializeLines(content.text).join(`\n${margin}`);
  if (type !== 'checklist' && type !== 'task') {
    return text;
  }
  return [
    content.checked ? '[x]' : '[ ]',
    text !== EMPTY_TEXT && text.replace(LITERAL_DUE_DAY_PATTERN, '$1\\$2'),
    content.dueDay && `${DUE_DAY_SYMBOL} ${content.dueDay}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Markdown nests one level at a time, so a skipped indent level is closed up. */
function nestItems(blocks) {
  let parentIndents = [];
  return blocks.map((block, id) => {
    const indent = isItem(block) ? (block.content.indent ?? 0) : 0;
    parentIndents = parentIndents.filter(parentIndent => parentIndent < indent);
    const content = {...block.content, indent: parentIndents.length};
    if (isItem(block)) {
      parentIndents.push(indent);
    }
    return {id, type: block.type, content};
  });
}

/** Returns the Markdown of `blocks`, without cleared items or a final newline. */
export function serializeBlocks(blocks) {
  const nestedBlocks = nestItems(
    blocks.filter(block => !block.content.cleared),
  );
  const ordinals = getListOrdinals(nestedBlocks);
  const margins = [''];
  let markdown = '';
  nestedBlocks.forEach((block, index) => {
    let source;
    if (isItem(block)) {
      const {indent} = block.content;
      const marker = LIST_MARKERS[block.type] ?? `${ordinals.get(block.id)}.`;
      const prefix = `${margins[indent]}${marker} `;
      margins[indent + 1] = ' '.repeat(prefix.length);
      source = prefix + serializeItemText(block, margins[indent + 1]);
    } else {
      source = serializeBlock(block);
    }
    const separator =
      isItem(block) && isItem(nestedBlocks[index - 1]) ? '\n' : '\n\n';
    markdown += markdown && source ? separator + source : source;
  });
  return markdown;
}
