import {ListScroller} from '../../src/components/editor/list_scroller';

const ROW_HEIGHT = 40;
const VIEWPORT_HEIGHT = 800;
const DISTANT_OFFSET = 20000;

function createScroller() {
  const ids = Array.from({length: 1000}, (_, index) => `block${index}`);
  const scroller = new ListScroller({
    view: {rowKeys: {get: id => id}},
    viewportHeight: VIEWPORT_HEIGHT,
  });
  scroller.geometry.setRows(ids);
  ids.forEach(id => scroller.handleRowLayout(id, ROW_HEIGHT));
  scroller.onScroll = () => {};
  return scroller;
}

beforeEach(() => jest.useFakeTimers());

test('a shrinking viewport keeps the focused row in view', () => {
  const scroller = createScroller();

  scroller.resizeViewport(400, 'block15');
  jest.runAllTimers();

  expect(scroller.isRowInViewport('block15', scroller.scrollTop)).toBe(true);
});

test('a shrinking viewport does not return to a row that was scrolled away', () => {
  const scroller = createScroller();
  scroller.handleScroll(DISTANT_OFFSET);

  scroller.resizeViewport(400, 'block1');
  jest.runAllTimers();

  expect(scroller.scrollTop).toBe(DISTANT_OFFSET);
});

test('a scroll without a drag event ends a pending reveal', () => {
  const scroller = createScroller();
  scroller.revealRow('block1');

  scroller.handleScroll(DISTANT_OFFSET);
  scroller.handleRowLayout('block500', ROW_HEIGHT);
  jest.runAllTimers();

  expect(scroller.scrollTop).toBe(DISTANT_OFFSET);
});

test('a reveal continues after the scroll view stops short of the row', () => {
  const scroller = createScroller();
  scroller.revealRow('block900');
  jest.advanceTimersByTime(20);

  scroller.handleScroll(DISTANT_OFFSET);
  scroller.scheduleReveal();
  jest.runAllTimers();

  expect(scroller.isRowInViewport('block900', scroller.scrollTop)).toBe(true);
});

test('a held row keeps its position on screen while the rows above it grow', () => {
  const scroller = createScroller();
  scroller.holdRow(['block10']);

  scroller.handleRowLayout('block2', ROW_HEIGHT + 30);
  scroller.resizeViewport(VIEWPORT_HEIGHT - 50, 'block10');
  jest.runAllTimers();

  expect(scroller.scrollTop).toBe(30);
});

test('holding a row does not replace a pending reveal', () => {
  const scroller = createScroller();
  scroller.revealRow('block900');

  scroller.holdRow(['block10']);
  jest.runAllTimers();

  expect(scroller.isRowInViewport('block900', scroller.scrollTop)).toBe(true);
});

test('a held row moves when the page is too short to scroll', () => {
  const scroller = createScroller();
  scroller.holdRow(['block10']);

  scroller.handleRowLayout('block2', ROW_HEIGHT + 30);
  scroller.handleContentSize(390, VIEWPORT_HEIGHT);
  jest.runAllTimers();

  expect(scroller.scrollTop).toBe(0);
});
