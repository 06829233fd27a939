const TEXT = '#1D2530';
const TEXT_SECONDARY = '#59616D';
const BORDER = '#D5CFC2';
const LINK = '#185CB8';
const DANGER = '#C62F2F';

// Room for a caption, and for the heading that is kept with an image.
const IMAGE_HEIGHT_SHARE = 0.72;

/** Returns the style sheet of a printed document. Sizes in `page` are in points. */
export function buildPrintStyles({height, margin, hasNativeMargins}) {
  const maxImageHeight = Math.round((height - 2 * margin) * IMAGE_HEIGHT_SHARE);
  const pageRule = `@page {
    margin: ${margin}pt;
    @bottom-center { content: counter(page); color: ${TEXT_SECONDARY}; font: 8.5pt Inter, sans-serif; }
  }`;
  return `
${hasNativeMargins ? '' : pageRule}
html { -webkit-text-size-adjust: 100%; color-scheme: only light; }
body {
  margin: 0; color: ${TEXT}; font: 10.5pt/1.6 Inter, sans-serif;
  overflow-wrap: anywhere; orphans: 2; widows: 2;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
header { margin-bottom: 16pt; padding-bottom: 10pt; border-bottom: 0.75pt solid ${BORDER}; }
header p { margin: 5pt 0 0; color: ${TEXT_SECONDARY}; font-size: 9pt; }
h1, h2, h3, h4 { font-weight: 600; line-height: 1.25; break-inside: avoid; break-after: avoid; page-break-after: avoid; }
h1 { margin: 0; font: 600 24pt/1.2 Literata, serif; }
h2 { margin: 20pt 0 6pt; font: 600 16pt/1.25 Literata, serif; }
h3 { margin: 16pt 0 4pt; font-size: 12.5pt; }
h4 { margin: 13pt 0 3pt; font-size: 10.5pt; }
p, blockquote, pre { margin: 0 0 7pt; white-space: pre-wrap; }
strong { font-weight: 600; }
a { color: ${LINK}; text-decoration-thickness: 0.5pt; text-underline-offset: 2pt; }
code, pre { font-family: 'JetBrains Mono', monospace; font-variant-ligatures: none; }
code { padding: 0 2pt; border-radius: 2pt; background: #F1EDE3; font-size: 0.9em; }
pre {
  margin: 9pt 0; padding: 8pt 10pt; border: 0.75pt solid ${BORDER}; border-radius: 5pt;
  background: #FAF8F3; font-size: 8.75pt; line-height: 1.5; tab-size: 4;
  -webkit-box-decoration-break: clone; box-decoration-break: clone;
}
pre.invalid { border-color: ${DANGER}; background: none; }
blockquote { margin: 9pt 0; padding-inline-start: 11pt; border-inline-start: 2pt solid ${BORDER}; color: ${TEXT_SECONDARY}; }
.item { display: flex; margin-bottom: 2.5pt; }
.item p { flex: 1; margin: 0; }
.item + p, .item + .formula { margin-top: 7pt; }
.marker { box-sizing: border-box; min-width: 1.6em; padding-inline-end: 0.4em; color: ${TEXT_SECONDARY}; white-space: nowrap; }
.marker svg { width: 1em; height: 1em; vertical-align: -0.14em; fill: none; stroke: currentColor; stroke-width: 1.4; stroke-linecap: round; stroke-linejoin: round; }
.checked p { color: ${TEXT_SECONDARY}; }
.note { display: inline-block; color: ${TEXT_SECONDARY}; font-size: 8.75pt; }
.item .note { margin-inline-start: 4pt; }
.label { margin: 0; color: ${TEXT_SECONDARY}; font-size: 7.5pt; letter-spacing: 0.05em; text-transform: uppercase; break-after: avoid; }
figure, .formula, .card { break-inside: avoid; page-break-inside: avoid; }
figure { margin: 12pt 0; text-align: center; }
img { max-width: 100%; max-height: ${maxImageHeight}pt; object-fit: contain; vertical-align: top; }
figcaption { margin-top: 5pt; color: ${TEXT_SECONDARY}; font-size: 9pt; }
.formula .katex-display { margin: 11pt 0; }
.formula .katex-display > .katex { white-space: normal; overflow-wrap: normal; }
.formula .katex .base { margin: 2pt 0; }
.card { margin: 7pt 0; padding: 5pt 10pt 7pt; border: 0.75pt solid ${BORDER}; border-radius: 5pt; line-height: 1.4; }
.card p { margin: 0; }
.card a { text-decoration: none; }
`;
}
