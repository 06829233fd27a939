import fc from 'fast-check';
import {BlockSequence} from '../../src/editor/block_sequence';
import {getChecklistSummaries} from '../../src/editor/checklist_commands';
import {Outline} from '../../src/editor/outline';
import {splitBlock} from '../../src/editor/text_commands';
import {compareBlocks} from '../../src/utils/block_types';
import {getListOrdinals} from '../../src/utils/list_ordinals';
import {applyResult, createState} from '../support/editor_notation';

// Few ids and sort keys, so that replacements and ties are frequent.
const blockArbitrary = fc.record({
  id: fc.constantFrom(...'abcdefghijkl'),
  sortKey: fc.constantFrom(...'123456'),
  type: fc.constantFrom('paragraph', 'bullet', 'numbered', 'checklist'),
  content: fc.record({
    indent: fc.nat(2),
    checked: fc.boolean(),
    cleared: fc.constantFrom(false, false, true),
  }),
});
const batchesArbitrary = fc.array(
  fc.uniqueArray(fc.record({block: blockArbitrary, isRemoved: fc.boolean()}), {
    selector: ({block}) => block.id,
  }),
);

/** Calls `checkSequence(sequence, sortedBlocks)` after each batch of arbitrary changes. */
function assertProperty(checkSequence) {
  const property = fc.property(batchesArbitrary, batches => {
    const sequence = new BlockSequence('', []);
    const blocksById = {};
    for (const batch of batches) {
      const changes = batch.map(({block, isRemoved}) => {
        const before = sequence.get(block.id);
        blocksById[block.id] = before && isRemoved ? null : block;
        return {before, after: blocksById[block.id]};
      });
      sequence.apply(changes);
      checkSequence(
        sequence,
        Object.values(blocksById).filter(Boolean).sort(compareBlocks),
      );
    }
  });
  fc.assert(property, {seed: 20270110, numRuns: 300});
}

const listVisible = blocks => blocks.filter(block => !block.content.cleared);

test('any changes leave the blocks in sort order', () =>
  assertProperty((sequence, blocks) => {
    expect(sequence.getAll()).toEqual(blocks);
    expect(sequence.getVisible()).toEqual(listVisible(blocks));
  }));

test('getIndex gives the position among the visible blocks', () =>
  assertProperty((sequence, blocks) =>
    expect(blocks.map(({id}) => sequence.getIndex(id))).toEqual(
      blocks.map(block => listVisible(blocks).indexOf(block)),
    ),
  ));

test('an outline numbers each list as the whole document does', () =>
  assertProperty((sequence, blocks) => {
    const outline = new Outline(sequence);
    const ordinals = getListOrdinals(listVisible(blocks));
    expect(outline.ids.map(id => outline.getOrdinal(id))).toEqual(
      outline.ids.map(id => ordinals.get(id)),
    );
  }));

test('an outline summarizes each checklist as the whole document does', () =>
  assertProperty((sequence, blocks) => {
    const outline = new Outline(sequence);
    const summaries = getChecklistSummaries(blocks);
    expect(outline.ids.map(id => outline.getSummary(id))).toEqual(
      outline.ids.map(id => summaries.get(id)),
    );
  }));

test('Enter in 2,000 blocks looks up fewer than 100', () => {
  const state = createState(Array(2000).fill('text').with(1000, 'te|xt'));
  const getBlock = jest.spyOn(state.blocks, 'get');
  applyResult(state, splitBlock(state));
  expect(getBlock.mock.calls.length).toBeLessThan(100);
});
