import {mergeRecord} from '../../src/sync/merge_record';

const createBlock = (type, content, fields) => ({
  documentId: 'd',
  sortKey: 'a0',
  type,
  content,
  updatedAt: 1,
  ...fields,
});
const createDocument = fields => ({
  title: 'Trip',
  tags: [],
  isFavorite: false,
  deletedAt: null,
  updatedAt: 1,
  ...fields,
});

// `local` is the later edit.
const mergeEdits = (type, base, local, remote) =>
  mergeRecord(type, {
    base,
    local: {...base, ...local, updatedAt: 3},
    remote: {...base, ...remote, updatedAt: 2},
  });

describe('block', () => {
  const item = createBlock('checklist', {text: 'oats'});

  test('an edit on one side wins against a later clock', () => {
    const remote = {...item, content: {text: 'rice'}, updatedAt: 0};
    expect(mergeRecord('block', {base: item, local: item, remote})).toEqual({
      fields: remote,
      losingBody: null,
    });
  });

  test('the later of two texts wins, and the other is kept', () => {
    const result = mergeEdits(
      'block',
      item,
      {content: {text: 'rice'}},
      {content: {text: 'figs'}},
    );
    expect(result.fields.content).toEqual({text: 'rice'});
    expect(result.losingBody).toEqual({
      type: 'checklist',
      content: {text: 'figs'},
    });
  });

  test('the remote text wins a tie', () => {
    const [local, remote] = ['rice', 'figs'].map(text => ({
      ...item,
      content: {text},
    }));
    expect(
      mergeRecord('block', {base: item, local, remote}).fields.content.text,
    ).toBe('figs');
  });

  test.each([
    [
      'the same text',
      {content: {text: 'rice'}},
      {content: {text: 'rice'}},
      {content: {text: 'rice'}},
    ],
    [
      'emptied and edited text',
      {content: {text: ''}},
      {content: {text: 'rice'}},
      {content: {text: 'rice'}},
    ],
    [
      'a move and an edit',
      {sortKey: 'a5'},
      {content: {text: 'rice'}},
      {sortKey: 'a5', content: {text: 'rice'}},
    ],
    [
      'a check and an edit',
      {content: {text: 'oats', checked: true, completedAt: 3}},
      {content: {text: 'rice'}},
      {content: {text: 'rice', checked: true, completedAt: 3}},
    ],
    [
      'a type change and an edit',
      {type: 'heading', content: {text: 'oats', level: 2}},
      {content: {text: 'rice', indent: 1}},
      {type: 'heading', content: {text: 'rice', level: 2}},
    ],
  ])('%s merge without a conflict', (name, local, remote, expected) => {
    expect(mergeEdits('block', item, local, remote)).toEqual({
      fields: {...item, ...expected, updatedAt: 3},
      losingBody: null,
    });
  });

  test('text is not merged into a block that became an image', () => {
    const image = {type: 'image', content: {attachmentId: 'a', text: ''}};
    const result = mergeEdits(
      'block',
      createBlock('paragraph', {text: ''}),
      image,
      {content: {text: 'rice'}},
    );
    expect(result.fields).toMatchObject(image);
    expect(result.losingBody).toEqual({
      type: 'paragraph',
      content: {text: 'rice'},
    });
  });

  test('two redrawn drawings are both kept', () => {
    const [base, local, remote] = ['a', 'b', 'c'].map(attachmentId => ({
      attachmentId,
      strokes: [attachmentId],
    }));
    const result = mergeEdits(
      'block',
      createBlock('drawing', base),
      {content: local},
      {content: remote},
    );
    expect([result.fields.content, result.losingBody.content]).toEqual([
      local,
      remote,
    ]);
  });

  test('an edit restores a deleted block', () => {
    const remote = {...item, content: {text: 'rice'}};
    expect(
      mergeRecord('block', {base: item, local: null, remote}).fields,
    ).toEqual(remote);
  });

  test('a move does not restore a deleted block', () => {
    const local = {...item, sortKey: 'a5', updatedAt: 9};
    expect(
      mergeRecord('block', {base: item, local, remote: null}).fields,
    ).toBeNull();
  });
});

describe('document', () => {
  test('tags merge by additions and removals, in one spelling', () => {
    const base = createDocument({tags: ['home', 'old']});
    const {fields} = mergeEdits(
      'document',
      base,
      {tags: ['home', 'Work']},
      {tags: ['home', 'old', 'work', 'new']},
    );
    expect(fields.tags).toEqual(['home', 'Work', 'new']);
  });

  test('different fields merge', () => {
    const local = {isFavorite: true, favoriteSortKey: 'a0', deletedAt: 3};
    const remote = {title: 'Skye', dayDate: '2027-05-12', folderId: 'f'};
    expect(
      mergeEdits('document', createDocument(), local, remote).fields,
    ).toMatchObject({...local, ...remote});
  });

  test('a losing title becomes a paragraph of literal text', () => {
    const {fields, losingBody} = mergeEdits(
      'document',
      createDocument(),
      {title: 'Mull'},
      {title: '*Skye*'},
    );
    expect(fields.title).toBe('Mull');
    expect(losingBody).toEqual({
      type: 'paragraph',
      content: {text: '\\*Skye\\*'},
    });
  });
});

test('a status and a day set on a new link by two devices both stay', () => {
  const local = {status: 'toSee', dayDate: '2027-05-12', updatedAt: 3};
  const remote = {status: 'seen', dayDate: null, updatedAt: 2};
  expect(mergeRecord('link', {base: null, local, remote}).fields).toEqual({
    ...local,
    status: 'seen',
  });
});
