// A document as lines of text: "type: text", with "|" for the caret and "«…»" for
// a selection. A line without a type is a paragraph. Flags follow the type, as in
// "checklist checked indent=1: oats". A leading "title:" line is the title.
import {generateNKeysBetween} from 'fractional-indexing';
import {BlockSequence, TITLE_ID} from '../../src/editor/block_sequence';
import {mapSelection} from '../../src/editor/selection';

const SHOWN_FLAGS = ['level', 'indent', 'checked', 'cleared', 'kind'];

function parseLine(line, id) {
  const [, prefix = 'paragraph', source] = /^(?:([\w =]+): )?(.*)$/s.exec(line);
  const [type, ...flags] = prefix.split(' ');
  const text = source.replace(/[|«»]/g, '');
  const fields = flags
    .map(flag => flag.split('='))
    .map(([key, value]) => [key, value ? Number(value) || value : true]);
  const start = source.search(/[|«]/);
  const end = source.includes('»') ? source.indexOf('»') - 1 : start;
  const blockId = type === TITLE_ID ? TITLE_ID : id;
  return {
    block: {id: blockId, type, content: {text, ...Object.fromEntries(fields)}},
    selection: start >= 0 ? {blockId, start, end} : null,
  };
}

/** Returns a command's state. The blocks have the ids b0, b1 and so on. */
export function createState(lines) {
  const hasTitle = lines[0].startsWith('title: ');
  const parsed = lines.map((line, index) =>
    parseLine(line, `b${index - Number(hasTitle)}`),
  );
  const blocks = parsed.slice(Number(hasTitle)).map(({block}) => block);
  const sortKeys = generateNKeysBetween(null, null, blocks.length);
  let idCount = 0;
  return {
    blocks: new BlockSequence(
      hasTitle ? parsed[0].block.content.text : '',
      blocks.map((block, index) => ({...block, sortKey: sortKeys[index]})),
    ),
    selection: parsed.find(({selection}) => selection)?.selection ?? null,
    createId: () => `new${(idCount += 1)}`,
    now: 1000,
  };
}

export function formatBlock({id, type, content}, selection) {
  let text = content.text ?? '';
  if (selection?.blockId === id) {
    const {start, end} = selection;
    text =
      text.slice(0, start) +
      (start === end ? '|' : `«${text.slice(start, end)}»`) +
      text.slice(end);
  }
  const flags = SHOWN_FLAGS.filter(key => content[key]).map(key =>
    content[key] === true ? key : `${key}=${content[key]}`,
  );
  return type === 'paragraph' ? text : `${[type, ...flags].join(' ')}: ${text}`;
}

export function formatState({blocks, selection}) {
  const title = blocks.get(TITLE_ID);
  const isTitleShown =
    title.content.text !== '' || selection?.blockId === TITLE_ID;
  return [...(isTitleShown ? [title] : []), ...blocks.getAll()].map(block =>
    formatBlock(block, selection),
  );
}

export function applyResult(state, {changes, selection}) {
  const {blocks} = state;
  const previousIds = blocks.visibleIds;
  blocks.apply(changes);
  state.selection =
    selection === undefined
      ? mapSelection(state.selection, {changes, previousIds, blocks})
      : selection;
}

/** Returns the lines after `command`, or null when it declines. */
export function runCommand(lines, command, ...args) {
  const state = createState(lines);
  const result = command(state, ...args);
  if (result) {
    applyResult(state, result);
  }
  return result && formatState(state);
}
