import {normalizeUrl} from '../../utils/link_detection';
import {getListOrdinals} from '../../utils/list_ordinals';
import {escapeHtml, renderInline, renderLink} from './html';

const INDENT_EM = 1.6;

// Outlines print everywhere; iOS before 16.4 drops CSS backgrounds.
const renderCheckbox = isChecked =>
  `<svg viewBox="0 0 16 16" role="img"><rect x="1" y="1" width="14" height="14" rx="3.5"/>${
    isChecked ? '<path d="M4.4 8.3l2.4 2.4 4.8-5.2"/>' : ''
  }</svg>`;

const renderNote = text => `<span class="note">${escapeHtml(text)}</span>`;

function renderItem({text, indent = 0, checked}, marker, suffix = '') {
  const style = indent
    ? ` style="margin-inline-start:${Number(indent) * INDENT_EM}em"`
    : '';
  return `<div class="item${checked ? ' checked' : ''}" dir="auto"${style}><span class="marker">${marker}</span><p>${renderInline(text)}${suffix}</p></div>`;
}

const renderCard = (label, html) =>
  `<div class="card"><span class="label">${escapeHtml(label)}</span><p dir="auto">${html}</p></div>`;

function renderPicture({type, content}, {imageUris, t}) {
  const {attachmentId, text = '', width} = content;
  const uri = imageUris.get(attachmentId);
  if (!uri) {
    return renderCard(t('exporter.print.missingImage'), escapeHtml(text));
  }
  // A drawing's PNG has more pixels than the drawing has points.
  const size = type === 'drawing' && width ? ` width="${Number(width)}"` : '';
  const caption =
    text && `<figcaption dir="auto">${escapeHtml(text)}</figcaption>`;
  return `<figure><img src="${escapeHtml(uri)}" alt="${escapeHtml(text)}"${size}>${caption}</figure>`;
}

function renderFormulaBlock({content: {text}}) {
  const {html} = require('../formula').renderFormula(text, {output: 'html'});
  return html
    ? `<div class="formula">${html}</div>`
    : `<pre class="invalid">${escapeHtml(text)}</pre>`;
}

function renderWebCard({content: {url, kind, text}}, {t}) {
  const href = normalizeUrl(url);
  const html = text
    ? `${escapeHtml(text)}<br>${renderNote(url)}`
    : escapeHtml(url);
  return renderCard(
    t(`blocks.webCard.kinds.${kind}`),
    href ? renderLink(href, html) : html,
  );
}

function renderTask({content}, {t, formatDay}) {
  const dueNote =
    content.dueDay &&
    renderNote(t('exporter.print.due', {day: formatDay(content.dueDay)}));
  return renderItem(
    content,
    renderCheckbox(content.checked),
    dueNote ? ` ${dueNote}` : '',
  );
}

const RENDERERS = {
  paragraph: ({content}) =>
    `<p dir="auto">${renderInline(content.text) || '<br>'}</p>`,
  heading({content: {level, text}}) {
    const tag = `h${Number(level) + 1}`;
    return `<${tag} dir="auto">${renderInline(text)}</${tag}>`;
  },
  quote: ({content}) =>
    `<blockquote dir="auto">${renderInline(content.text)}</blockquote>`,
  bullet: ({content}) => renderItem(content, '•'),
  dash: ({content}) => renderItem(content, '–'),
  numbered: ({id, content}, {ordinals}) =>
    renderItem(content, `${ordinals.get(id)}.`),
  checklist: ({content}) =>
    renderItem(content, renderCheckbox(content.checked)),
  task: renderTask,
  // The parser drops one newline after <pre>, so the text keeps its own.
  code: ({content}) => `<pre>\n${escapeHtml(content.text)}</pre>`,
  formula: renderFormulaBlock,
  image: renderPicture,
  drawing: renderPicture,
  file: ({content}, {t}) =>
    renderCard(t('exporter.print.file'), escapeHtml(content.text)),
  docLink: ({content}, {t}) =>
    renderCard(
      t('exporter.print.document'),
      escapeHtml(content.text || t('common.untitled')),
    ),
  webCard: renderWebCard,
};

/** `context` is {imageUris, t, formatDay}; `imageUris` maps an attachment id to a data URI. */
export function renderBlocks(blocks, context) {
  const fullContext = {...context, ordinals: getListOrdinals(blocks)};
  const conflictLabel = `<p class="label">${escapeHtml(context.t('sync.conflict.label'))}</p>`;
  return blocks
    .map(
      block =>
        (block.content.conflictOf ? conflictLabel : '') +
        RENDERERS[block.type](block, fullContext),
    )
    .join('\n');
}
