import {RowGeometry} from '../../src/editor/row_geometry';

function createGeometry() {
  const geometry = new RowGeometry({
    getKey: id => id,
    estimateHeight: () => 10,
  });
  geometry.setRows([...'abcdefgh']);
  return geometry;
}

test('spacers stand for the rows outside the window', () => {
  const geometry = createGeometry();
  geometry.setHeight('a', 30);
  expect(geometry.getItems({top: 40, bottom: 55, pinnedIndexes: []})).toEqual([
    {spacerHeight: 40},
    {id: 'c'},
    {id: 'd'},
    {spacerHeight: 40},
  ]);
});

test('a pinned row is rendered far from the window', () => {
  expect(
    createGeometry().getItems({top: 0, bottom: 5, pinnedIndexes: [7, -1]}),
  ).toEqual([{id: 'a'}, {spacerHeight: 60}, {id: 'h'}]);
});

test.each([
  [-50, 0],
  [14, 1],
  [16, 2],
  [500, 8],
])('the boundary nearest to offset %d is %d', (offset, expected) => {
  expect(createGeometry().findBoundary(offset)).toBe(expected);
});

test("a row that holds another row's id as its key keeps its own height", () => {
  const keys = {first: 'row-1', second: 'first'};
  const geometry = new RowGeometry({getKey: id => keys[id]});
  geometry.setHeight('second', 36);
  geometry.setHeight('first', 400);
  expect(geometry.getHeight('second')).toBe(36);
});

test('a new height moves only the rows below it', () => {
  const geometry = createGeometry();
  geometry.getOffset(8);
  geometry.setHeight('c', 25);
  expect([2, 3, 8].map(index => geometry.getOffset(index))).toEqual([
    20, 45, 95,
  ]);
});

test('a new height looks up no other row again', () => {
  const geometry = createGeometry();
  geometry.getOffset(8);
  const getHeight = jest.spyOn(geometry, 'getHeight');
  geometry.setHeight('a', 25);
  geometry.getOffset(8);
  expect(getHeight).not.toHaveBeenCalled();
});
