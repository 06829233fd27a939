import {isTextBlock} from './block_content';
import {TITLE_ID} from './block_sequence';
import {createCaretAtEnd} from './changes';
import {diffText} from './input_edits';

export const isSameSelection = (first, second) =>
  first?.blockId === second?.blockId &&
  first?.start === second?.start &&
  first?.end === second?.end;

function mapOffset(offset, {start, end, text}) {
  return offset <= start
    ? offset
    : Math.max(offset, end) - end + start + text.length;
}

/**
 * Returns where `selection` belongs once `changes` are applied to `blocks`: the
 * same object when its text is unchanged, and the end of the nearest text block
 * among `previousIds` when its own block is gone. Null when there is none.
 */
export function mapSelection(selection, {changes, previousIds, blocks}) {
  const change =
    selection && changes.find(({before}) => before?.id === selection.blockId);
  if (!change) {
    return selection;
  }
  const {before, after} = change;
  const isEditable = id =>
    blocks.getIndex(id) >= 0 && isTextBlock(blocks.get(id));
  if (before.id !== TITLE_ID && !isEditable(before.id)) {
    const precedingIds = previousIds.slice(0, previousIds.indexOf(before.id));
    const id =
      precedingIds.findLast(isEditable) ?? blocks.visibleIds.find(isEditable);
    return id ? createCaretAtEnd(blocks.get(id)) : null;
  }
  if (before.content.text === after.content.text) {
    return selection;
  }
  const edit = diffText(before.content.text, after.content.text, selection);
  return {
    ...selection,
    start: mapOffset(selection.start, edit),
    end: mapOffset(selection.end, edit),
  };
}
