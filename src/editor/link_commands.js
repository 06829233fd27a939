import {tokenizeInline} from '../utils/inline_tokens';
import {createCaret, spliceText} from './changes';
import {canFormat, getTargetRange} from './format_commands';

/** Returns the {start, end, url, labelEnd?} of the link that holds the selection, or undefined. */
export function findSelectedLink({blocks, selection}) {
  const block = blocks.get(selection.blockId);
  if (!canFormat(block)) {
    return undefined;
  }
  const {links, urls} = tokenizeInline(block.content.text);
  return [...links, ...urls].find(
    ({start, end}) => start <= selection.start && selection.end <= end,
  );
}

/** Returns the {label, url} of the selected link, else the selection or the caret's word as a label. */
export function getLinkDraft(state) {
  const {text} = state.blocks.get(state.selection.blockId).content;
  const link = findSelectedLink(state);
  if (link) {
    const label = link.labelEnd
      ? text.slice(link.start + 1, link.labelEnd)
      : '';
    return {label, url: link.url};
  }
  const {start, end} = getTargetRange(text, state.selection);
  return {label: text.slice(start, end), url: ''};
}

/** Replaces what getLinkDraft describes with a labelled link, or with the bare `url` without a `label`. */
export function insertLink(state, {label, url}) {
  const block = state.blocks.get(state.selection.blockId);
  if (!canFormat(block)) {
    return null;
  }
  const range =
    findSelectedLink(state) ??
    getTargetRange(block.content.text, state.selection);
  const destination = url.replaceAll('(', '%28').replaceAll(')', '%29');
  const link = label
    ? `[${label.replace(/\\?([[\]])/g, '\\$1')}](${destination})`
    : url;
  return {
    changes: [spliceText(block, range, link)],
    selection: createCaret(block.id, range.start + link.length),
  };
}
