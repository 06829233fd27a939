import {act, renderHook} from '@testing-library/react-native';
import {useNearbyBlocks} from '../../src/components/blocks/use_nearby_blocks';

const BLOCK_IDS = Array.from({length: 2000}, (_, id) => id);

function renderScrolledList(index) {
  const hook = renderHook(useNearbyBlocks, {initialProps: BLOCK_IDS});
  act(() => hook.result.current.setVisibleRange(index, index));
  return hook;
}

test('scrolling replaces the nearby ids with the viewable rows and their neighbors', () => {
  const {result} = renderScrolledList(1000);
  expect([...result.current.nearbyBlockIds]).toEqual([
    996, 997, 998, 999, 1000, 1001, 1002, 1003, 1004,
  ]);
});

test('a row inserted on screen is nearby without a scroll', () => {
  const {result, rerender} = renderScrolledList(1000);
  rerender(BLOCK_IDS.toSpliced(1001, 0, 'inserted'));
  expect(result.current.nearbyBlockIds.has('inserted')).toBe(true);
});
