import {parseInline} from '../../utils/inline_markdown';

const TAGS_BY_STYLE = {code: 'code', strike: 's', italic: 'em', bold: 'strong'};

/** Escapes `text` for element content and for a quoted attribute. */
export const escapeHtml = text =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

export const renderLink = (url, html) =>
  `<a href="${escapeHtml(url)}">${html}</a>`;

function renderSpan(span) {
  const html = Object.entries(TAGS_BY_STYLE).reduce(
    (inner, [style, tag]) =>
      span[style] ? `<${tag}>${inner}</${tag}>` : inner,
    escapeHtml(span.text),
  );
  return span.url ? renderLink(span.url, html) : html;
}

/** Renders inline Markdown as Reader shows it. */
export const renderInline = text =>
  parseInline(text)
    .filter(span => !span.isMarker)
    .map(renderSpan)
    .join('');
