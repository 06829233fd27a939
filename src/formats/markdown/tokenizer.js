import MarkdownIt from 'markdown-it';

// markdown-it discards whatever is nested more deeply than its limit of 100.
const MAX_BLOCK_LEVEL = 90;
const MIN_REFERENCE_BUDGET = 100000;
const WIKI_LINK_PATTERN = /(!?)\[\[([^[\]\n]{1,500})\]\](?!\()/y;
const IMAGE_TAG_PATTERN = /<img\s[^<>]{1,2000}>/iy;
const BREAK_TAG_PATTERN = /<br ?\/?>/iy;

let parser;

function getLine(state, line) {
  return state.src.slice(
    state.bMarks[line] + state.tShift[line],
    state.eMarks[line],
  );
}

function startsWith(state, line, prefix) {
  return state.src.startsWith(prefix, state.bMarks[line] + state.tShift[line]);
}

function pushBlock(state, type, content, endLine) {
  const token = state.push(type, '', 0);
  token.content = content;
  state.line = endLine;
  return token;
}

function parseDeepLine(state, line) {
  return (
    state.level >= MAX_BLOCK_LEVEL &&
    Boolean(pushBlock(state, 'inline', getLine(state, line), line + 1))
  );
}

function parseFormula(state, startLine, endLine, isSilent) {
  if (!startsWith(state, startLine, '$$')) {
    return false;
  }
  let line = startLine;
  let text = getLine(state, line).slice(2);
  while (!text.includes('$$')) {
    line += 1;
    if (
      line >= endLine ||
      state.isEmpty(line) ||
      state.sCount[line] < state.blkIndent
    ) {
      return false;
    }
    text = getLine(state, line);
  }
  if (text.indexOf('$$') !== text.trimEnd().length - 2) {
    return false;
  }
  if (!isSilent) {
    const source = state.getLines(startLine, line + 1, state.blkIndent, false);
    pushBlock(state, 'formula', source.trim().slice(2, -2).trim(), line + 1);
  }
  return true;
}

/** markdown-it keeps no token for `[label]: url`, and reads footnotes as such. */
function createDefinitionRule() {
  const [parseReference] = new MarkdownIt('zero')
    .enable('reference')
    .block.ruler.getRules('');
  return function parseDefinition(state, startLine, endLine) {
    if (
      !startsWith(state, startLine, '[') ||
      startsWith(state, startLine, '[^')
    ) {
      return false;
    }
    const {references} = state.env;
    state.env.references = Object.create(null);
    const isDefinition = parseReference(state, startLine, endLine, false);
    const [entry] = Object.entries(state.env.references);
    state.env.references = references;
    if (isDefinition) {
      const [label, reference] = entry;
      state.env.references ??= Object.create(null);
      state.env.references[label] ??= reference;
      const source = state.getLines(
        startLine,
        state.line,
        state.blkIndent,
        false,
      );
      pushBlock(state, 'definition', source.trim(), state.line).meta =
        reference;
    }
    return isDefinition;
  };
}

function createInlineRule(pattern, fillToken) {
  return function parsePattern(state, isSilent) {
    pattern.lastIndex = state.pos;
    const match = pattern.exec(state.src);
    if (!match || pattern.lastIndex > state.posMax) {
      return false;
    }
    if (!isSilent) {
      Object.assign(
        state.push('text', '', 0),
        {content: match[0]},
        fillToken(match),
      );
    }
    state.pos += match[0].length;
    return true;
  };
}

function describeWikiLink([, embedMarker, body]) {
  const [href, label] = body.split(/\\?\|(.*)/);
  const isEmbed = embedMarker === '!';
  // After an embed, "|100" or "|100x50" is a display size.
  const isSize = isEmbed && /^\d+(?:x\d+)?$/.test(label);
  return {
    type: 'shorthand_reference',
    meta: {
      href: href.trim(),
      label: isSize ? '' : label,
      isEmbed,
      isWiki: true,
    },
  };
}

function describeImageTag([tag]) {
  const href = /\ssrc=(["'])(.*?)\1/i.exec(tag)?.[2];
  const label = /\salt=(["'])(.*?)\1/i.exec(tag)?.[2];
  return (
    href && {type: 'shorthand_reference', meta: {href, label, isEmbed: true}}
  );
}

function createParser() {
  // Emphasis is left in the text, where the app's inline Markdown reads it.
  const markdownIt = new MarkdownIt().disable(['emphasis', 'strikethrough']);
  markdownIt.core.ruler.enableOnly(['normalize', 'block']);
  // Destinations are read as written; only http(s) ones become links later.
  markdownIt.validateLink = () => true;
  markdownIt.normalizeLink = href => href;
  markdownIt.normalizeLinkText = text => text;
  const {block, inline} = markdownIt;
  block.ruler.before('table', 'deep_line', parseDeepLine);
  block.ruler.after('code', 'formula', parseFormula, {
    alt: ['paragraph', 'blockquote', 'list'],
  });
  block.ruler.at('reference', createDefinitionRule());
  inline.ruler.before(
    'link',
    'wiki_link',
    createInlineRule(WIKI_LINK_PATTERN, describeWikiLink),
  );
  inline.ruler.push(
    'image_tag',
    createInlineRule(IMAGE_TAG_PATTERN, describeImageTag),
  );
  inline.ruler.push(
    'break_tag',
    createInlineRule(BREAK_TAG_PATTERN, () => ({type: 'hardbreak'})),
  );
  return markdownIt;
}

/** Returns the state that one document's calls share: its link definitions. */
export function createEnvironment(markdown) {
  return {referenceBudget: Math.max(MIN_REFERENCE_BUDGET, markdown.length)};
}

/** Returns block tokens. Their inline content stays unparsed, as most needs no parse. */
export function tokenizeBlocks(markdown, environment) {
  parser ??= createParser();
  return parser.parse(markdown, environment);
}

export function tokenizeInlineSource(source, environment) {
  const tokens = [];
  parser.inline.parse(source, parser, environment, tokens);
  return tokens;
}
