import {normalizeUrl} from '../../utils/urls';
import {getWebCardKind} from '../../utils/web_cards';
import {
  CARD_COMMENT,
  DUE_DAY_SYMBOL,
  FORMULA_LANGUAGE,
  LIST_MARKERS,
} from './block_syntax';
import {parseDay} from './front_matter';
import {tokenizeInlineSource} from './tokenizer';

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

/** Returns the card for a paragraph of one link and CARD_COMMENT, else null. */
export function parseWebCard(source, {environment}) {
  if (!source.endsWith(CARD_COMMENT)) {
    return null;
  }
  const linkSource = source.slice(0, -CARD_COMMENT.length).trimEnd();
  const [opener, ...tokens] = tokenizeInlineSource(linkSource, environment);
  const isLink =
    opener?.type === 'link_open' &&
    tokens.findIndex(({type}) => type === 'link_close') === tokens.length - 1;
  const url = isLink && normalizeUrl(opener.attrGet('href'));
  if (!url) {
    return null;
  }
  const label = tokens.map(token => token.content).join('');
  const text = opener.markup === 'autolink' ? '' : label;
  return {
    type: 'webCard',
    content: {url, kind: getWebCardKind(url) ?? 'page', text},
  };
}
