import {escapeHtml} from './html';
import {renderBlocks} from './print_blocks';
import {buildFontStyles} from './print_fonts';
import {buildPrintStyles} from './print_styles';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

function renderHeader({title, tags, dayDate}, {formatDay}) {
  const details = [
    dayDate && formatDay(dayDate),
    tags.map(tag => `#${tag}`).join('  '),
  ].filter(Boolean);
  const html = [
    title.trim() && `<h1 dir="auto">${escapeHtml(title)}</h1>`,
    details.length > 0 && `<p>${escapeHtml(details.join('  ·  '))}</p>`,
  ]
    .filter(Boolean)
    .join('');
  return html && `<header>${html}</header>`;
}

// Trailing empty paragraphs could print an empty last page.
function trimTrailingBlanks(blocks) {
  const lastIndex = blocks.findLastIndex(
    ({type, content}) => type !== 'paragraph' || content.text.trim() !== '',
  );
  return blocks.slice(0, lastIndex + 1);
}

/**
 * Returns a self-contained page that loads and runs nothing. `context` is
 * {page, fonts, imageUris, language, t, formatDay}.
 */
export async function buildPrintHtml(document, context) {
  const bodyHtml =
    renderHeader(document, context) +
    renderBlocks(trimTrailingBlanks(document.blocks), context);
  return `<!doctype html>
<html lang="${escapeHtml(context.language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(document.title)}</title>
<style>${await buildFontStyles(context.fonts, bodyHtml)}${buildPrintStyles(context.page)}</style>
</head>
<body>
${bodyHtml}
</body>
</html>`;
}
