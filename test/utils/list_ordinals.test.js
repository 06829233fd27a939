import {getListOrdinals} from '../../src/utils/list_ordinals';

function listOrdinals(...rows) {
  const blocks = rows.map(([type, indent], id) => ({
    id,
    type,
    content: {text: '', indent},
  }));
  const ordinals = getListOrdinals(blocks);
  return blocks.map(block => ordinals.get(block.id) ?? null);
}

test('numbering continues across deeper items, which restart under each parent', () => {
  expect(
    listOrdinals(
      ['numbered'],
      ['numbered', 1],
      ['numbered', 1],
      ['numbered'],
      ['numbered', 1],
    ),
  ).toEqual([1, 1, 2, 2, 1]);
});

test('a nested bullet does not interrupt numbering', () => {
  expect(listOrdinals(['numbered'], ['bullet', 1], ['numbered'])).toEqual([
    1,
    null,
    2,
  ]);
});

test.each(['paragraph', 'bullet', 'image'])(
  'numbering restarts after a top-level %s',
  type => {
    expect(listOrdinals(['numbered'], [type], ['numbered'])).toEqual([
      1,
      null,
      1,
    ]);
  },
);
