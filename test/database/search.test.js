import fc from 'fast-check';
import {
  editDocument,
  purgeDocuments,
  updateDocuments,
} from '../../src/database/documents';
import {saveRecords} from '../../src/database/records';
import {addSnippets, searchDocuments} from '../../src/database/search';
import searchCases from '../cases/search.json';
import {openTestDatabase, seedDocuments} from '../support/database';
import {getBlocks} from '../support/stored_blocks';

const FURTHER_CASES = [
  {text: 'Ἀθῆναι και ΟΔΟΣ', query: 'αθηναι οδος', isMatch: true},
  {text: 'Tiếng Việt ở Đà Nẵng', query: 'tieng da nang', isMatch: true},
  {text: 'İzmir', query: 'izmir', isMatch: true},
  {text: 'Donau\u00addampfer', query: 'donaudampfer', isMatch: true},
  {text: 'don’t stop', query: "don't", isMatch: true},
  {text: 'un**believ**able', query: 'unbelievable', isMatch: true},
  {text: '**東**京へ行く', query: '東京', isMatch: true},
  {text: '한국어 공부'.normalize('NFD'), query: '공부', isMatch: true},
  {text: '2027年の予定', query: '2027年', isMatch: true},
  {text: 'हिन्दी भाषा', query: 'हिन्दी', isMatch: true},
  {text: 'near the door', query: 'NEAR AND', isMatch: false},
  {text: 'мой дом', query: 'мои', isMatch: false},
  {text: 'scatter', query: 'cat', isMatch: false},
];

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function findResults(query) {
  const documents = await searchDocuments(database, query, {limit: 50});
  return database.read(reader => addSnippets(reader, documents, query));
}

const findTitles = async query =>
  (await findResults(query)).map(result => result.displayTitle);
const getMatches = segments =>
  segments.filter(segment => segment.isMatch).map(segment => segment.text);
const createFillerBlocks = count =>
  Array.from({length: count}, (_, index) => `filler ${index}`);
const readBlocks = document =>
  database.read(reader => getBlocks(reader, document.id));

describe('matching', () => {
  test.each([...searchCases, ...FURTHER_CASES])(
    '$query in $text is $isMatch',
    async ({text, query, isMatch}) => {
      await seedDocuments(database, [{title: '', blocks: text.split('\n')}]);
      expect(await findResults(query)).toHaveLength(isMatch ? 1 : 0);
    },
  );

  test('finds terms spread over the title, a tag and distant blocks', async () => {
    await seedDocuments(database, [
      {
        title: 'Lisbon',
        tags: ['travel'],
        blocks: ['tram', ...createFillerBlocks(400), 'ferry'],
      },
    ]);
    expect(await findTitles('lisbon travel tram ferry')).toEqual(['Lisbon']);
  });

  test('does not match a CJK word across two blocks', async () => {
    await seedDocuments(database, [{title: 'A', blocks: ['関東', '京都']}]);
    expect(await findTitles('東京')).toEqual([]);
  });

  test('skips cleared items', async () => {
    await seedDocuments(database, [
      {
        title: 'A',
        blocks: [
          {
            type: 'checklist',
            content: {text: 'figs', checked: true, cleared: true},
          },
        ],
      },
    ]);
    expect(await findTitles('figs')).toEqual([]);
  });

  test('skips documents in Trash', async () => {
    await seedDocuments(database, [{title: 'Ferns', deletedAt: 1}]);
    expect(await findTitles('ferns')).toEqual([]);
  });

  test('accepts any query', async () => {
    await seedDocuments(database, [{title: 'A', blocks: ['a b 東京 é']}]);
    const characters = fc.oneof(
      fc.constantFrom(...'"*()-+^:{}[]?\\\' ab東é\u0000\ud83d'),
      fc.string({unit: 'binary', maxLength: 1}),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.string({unit: characters, maxLength: 40}),
        async query => {
          expect((await findResults(query)).length).toBeLessThanOrEqual(1);
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('ranking', () => {
  test('puts title matches first, then the most recently updated', async () => {
    await seedDocuments(database, [
      {title: 'Older', blocks: ['café'], updatedAt: 2},
      {title: 'Café list', updatedAt: 1},
      {title: 'Newer', blocks: ['café'], updatedAt: 3},
    ]);
    expect(await findTitles('cafe')).toEqual(['Café list', 'Newer', 'Older']);
  });
});

describe('index maintenance', () => {
  async function seedIndexedDocument(draft) {
    const [document] = await seedDocuments(database, [
      {title: 'Trip', ...draft},
    ]);
    await findTitles('trip');
    return document;
  }

  test('follows an edit to a block', async () => {
    const document = await seedIndexedDocument({blocks: ['tram']});
    const [block] = await readBlocks(document);
    await database.write(transaction =>
      editDocument(transaction, document.id, {
        savedBlocks: [{...block, content: {text: 'ferry'}}],
      }),
    );
    expect([await findTitles('tram'), await findTitles('ferry')]).toEqual([
      [],
      ['Trip'],
    ]);
  });

  test('forgets a deleted block', async () => {
    const document = await seedIndexedDocument({blocks: ['tram']});
    const [block] = await readBlocks(document);
    await database.write(transaction =>
      editDocument(transaction, document.id, {deletedBlockIds: [block.id]}),
    );
    expect(await findTitles('tram')).toEqual([]);
  });

  test('follows a change of tags', async () => {
    const document = await seedIndexedDocument();
    await database.write(transaction =>
      updateDocuments(transaction, [document.id], {tags: ['summer']}),
    );
    expect(await findTitles('summer')).toEqual(['Trip']);
  });

  test('does not attribute the text of a purged document to the next one', async () => {
    const document = await seedIndexedDocument({
      blocks: [...createFillerBlocks(200), 'tram'],
    });
    await database.write(transaction =>
      purgeDocuments(transaction, [document.id]),
    );
    await seedDocuments(database, [{title: 'Next'}]);
    expect(await findTitles('tram')).toEqual([]);
  });

  test('indexes a block that arrived before its document', async () => {
    const block = {
      id: 'block',
      documentId: 'late',
      sortKey: 'a0',
      type: 'paragraph',
      content: {text: 'tram'},
      updatedAt: 1,
    };
    await database.write(transaction =>
      saveRecords(transaction, 'block', [block]),
    );
    await findTitles('tram');
    await seedDocuments(database, [{id: 'late', title: 'Late'}]);
    expect(await findTitles('tram')).toEqual(['Late']);
  });

  test('catches up over several batches', async () => {
    await seedDocuments(
      database,
      createFillerBlocks(700).map(title => ({title})),
    );
    expect(await findTitles('699')).toEqual(['filler 699']);
  });
});

describe('snippets', () => {
  test.each(['NFC', 'NFD'])(
    'highlight the original characters of %s text',
    async form => {
      await seedDocuments(database, [
        {title: 'A', blocks: ['Żółta łódka'.normalize(form)]},
      ]);
      const [result] = await findResults('lodka');
      expect(getMatches(result.snippetSegments)).toEqual([
        'łódka'.normalize(form),
      ]);
    },
  );

  test.each([
    ['die Straße hier', 'strasse', 'Straße'],
    ['in the cafeteria', 'cafe', 'cafe'],
    ['明日東京で会議', '東京', '東京'],
    ['ｶﾞｲﾄﾞを読む', 'ガイド', 'ｶﾞｲﾄﾞ'],
    ['see example.org now', 'example.org', 'example.org'],
  ])('of %s for %s highlight %s', async (text, query, expectedMatch) => {
    await seedDocuments(database, [{title: 'A', blocks: ['first', text]}]);
    const [result] = await findResults(query);
    expect(getMatches(result.snippetSegments)).toEqual([expectedMatch]);
  });

  test('show a match deep inside a long paragraph', async () => {
    await seedDocuments(database, [
      {title: 'A', blocks: [`${'scatter '.repeat(2000)}the cat sat`]},
    ]);
    const [result] = await findResults('cat');
    expect(getMatches(result.snippetSegments)).toEqual(['cat']);
  });

  test('name the block with the most terms', async () => {
    const [document] = await seedDocuments(database, [
      {title: 'A', blocks: ['tram', 'tram tickets', 'tickets']},
    ]);
    const [result] = await findResults('tram tickets');
    expect(result.blockId).toBe((await readBlocks(document))[1].id);
  });
});
