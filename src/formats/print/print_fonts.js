import {FONTS} from '../../theme/tokens';

// Each file adds about 400 KB, so a face is embedded only when `pattern` occurs in the body.
const FONT_FACES = [
  {asset: FONTS.regular, family: 'Inter', weight: 400, style: 'normal'},
  {
    asset: FONTS.bold,
    family: 'Inter',
    weight: 600,
    style: 'normal',
    pattern: /<(strong|h3|h4)\b/,
  },
  {
    asset: FONTS.italic,
    family: 'Inter',
    weight: 400,
    style: 'italic',
    pattern: /<em>/,
  },
  {
    asset: FONTS.boldItalic,
    family: 'Inter',
    weight: 600,
    style: 'italic',
    pattern: /<strong><em>|<h[34].*<em>/,
  },
  {asset: FONTS.serif, family: 'Literata', weight: 600, style: 'normal'},
  {
    asset: FONTS.serifItalic,
    family: 'Literata',
    weight: 600,
    style: 'italic',
    pattern: /<h2.*<em>/,
  },
  {
    asset: FONTS.monospace,
    family: 'JetBrains Mono',
    weight: 400,
    style: 'normal',
    pattern: /<(code|pre)\b/,
  },
];

/** Returns the CSS that embeds the text and formula fonts which `bodyHtml` uses. */
export async function buildFontStyles(fonts, bodyHtml) {
  const usedFaces = FONT_FACES.filter(
    face => face.pattern?.test(bodyHtml) ?? true,
  );
  const rules = await Promise.all(
    usedFaces.map(
      async ({asset, family, weight, style}) =>
        `@font-face { font-family: '${family}'; font-weight: ${weight}; font-style: ${style}; src: url(data:font/ttf;base64,${await fonts.readBase64(asset)}); }`,
    ),
  );
  if (bodyHtml.includes('<div class="formula">')) {
    // KaTeX's style sheet with its fonts as data URIs.
    rules.push(require('react-native-katex/build/katex-style').default);
  }
  return rules.join('\n');
}
