import {getPlainText, parseInline} from '../../utils/inline_markdown';
import {normalizeUrl} from '../../utils/urls';
import {getWebCardKind} from '../../utils/web_cards';
import {
  CARD_COMMENT,
  DUE_DAY_SYMBOL,
  FORMULA_LANGUAGE,
  LIST_MARKERS,
} from './block_syntax';
import {parseDay} from './front_matter';
import {convertInline} from './parse_inline';

const CHECKBOX_PATTERN = /^\[([ xX])\](?:\s+|$)/;
const DUE_DAY_PATTERN = new RegExp(
  `${DUE_DAY_SYMBOL} ?(\\d{4}-\\d\\d-\\d\\d)$`,
);

export function parseFence({content, info, markup}) {
  const text = content.endsWith('\n') ? content.slice(0, -1) : content;
  const language = info.trim();
  if (language === FORMULA_LANGUAGE && markup[0] === '`') {
    return {type: 'formula', content: {text}};
  }
  return {type: 'code', content: language ? {text, language} : {text}};
}

/** Turns list `item` into a checklist item or task, and returns the remaining source. */
export function parseCheckbox(source, item, marker) {
  const checkbox = source[0] === '[' && CHECKBOX_PATTERN.exec(source);
  if (!checkbox) {
    return source;
  }
  const text = source.slice(checkbox[0].length);
  const canBeTask = !item.content.indent;
  const dueMatch = canBeTask && DUE_DAY_PATTERN.exec(text);
  const dueDay = dueMatch && parseDay(dueMatch[1]);
  item.type =
    dueDay || (canBeTask && marker === LIST_MARKERS.task)
      ? 'task'
      : 'checklist';
  if (checkbox[1] !== ' ') {
    item.content.checked = true;
  }
  if (!dueDay) {
    return text;
  }
  item.content.dueDay = dueDay;
  return text.slice(0, dueMatch.index).trimEnd();
}

const createWebCard = (url, text) => ({
  type: 'webCard',
  content: {url, kind: getWebCardKind(url) ?? 'page', text},
});

/** Returns the card for a paragraph of `<url>` or a commented link, else null. */
export function parseWebCard(source, context) {
  if (source[0] === '<' && /^<https?:\/\/[^<>]*>$/i.test(source)) {
    const url = normalizeUrl(source.slice(1, -1));
    return url && createWebCard(url, '');
  }
  if (source[0] !== '[' || !source.endsWith(`) ${CARD_COMMENT}`)) {
    return null;
  }
  const {parts} = convertInline(
    source.slice(0, -CARD_COMMENT.length),
    context,
    {},
  );
  const [text] = parts;
  const isText = parts.length === 1 && typeof text === 'string';
  const url = isText && parseInline(text).find(span => span.url)?.url;
  return url ? createWebCard(url, getPlainText(text)) : null;
}
