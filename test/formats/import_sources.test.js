import {
  createZipFile,
  importFiles,
  importZip,
  readAttachments,
} from '../support/import_files';

const NOTION_ID = '152bb52ee2b58053ad50ffb72303b147';

describe('Obsidian', () => {
  const importVault = contents =>
    importZip({'.obsidian/app.json': '{}', '.trash/Old.md': 'x', ...contents});

  test('each form of wiki link reaches its note', async () => {
    const {library} = await importVault({
      'A.md':
        '[[Ferns]]\n\n[[ferns|Ferns]]\n\n[[Ferns#Spores]]\n\n[[Plants/Ferns]]\n\n![[Ferns]]',
      'Plants/Ferns.md': '',
    });
    expect(Object.keys(library)).toEqual(['A', 'Ferns']);
    expect(library.A.blocks.map(block => block.targetId)).toEqual(
      Array(5).fill(library.Ferns.id),
    );
  });

  test('the label of a wiki link on its own line is kept', async () => {
    const {library} = await importVault({
      'A.md': '[[Ferns|read this first]]',
      'Ferns.md': '',
    });
    expect(library.A.blocks.map(block => block.text)).toEqual([
      'read this first',
      'Ferns',
    ]);
  });

  test('an embed is found anywhere by name, and a PDF is a file', async () => {
    const {library} = await importVault({
      'a/A.md': '![[b.png|100]]\n![[c.pdf]]',
      'x/y/b.png': 'x',
      'c.pdf': 'x',
    });
    expect(library.A.blocks).toMatchObject([
      {type: 'image', text: ''},
      {type: 'file', text: 'c.pdf'},
    ]);
  });

  test('tags come from front matter and prose', async () => {
    const {library} = await importVault({
      'A.md':
        '---\ntags: [One]\n---\n#one #two/three, #42 `#code` \\#escaped example.org/#anchor',
    });
    expect(library.A.tags).toEqual(['One', 'two/three']);
  });

  test('a daily note is placed on its day', async () => {
    const {library} = await importVault({
      '2027-05-12.md': 'x',
      '2027-13-40.md': 'x',
    });
    expect(Object.values(library).map(document => document.dayDate)).toEqual([
      '2027-05-12',
      null,
    ]);
  });
});

describe('Bear and TextBundle', () => {
  const createBundle = (name, text, info = {}) => ({
    [`Notes.bear2bk/${name}.textbundle/text.md`]: text,
    [`Notes.bear2bk/${name}.textbundle/info.json`]: JSON.stringify({
      'net.shinyfrog.bear': info,
    }),
  });
  const importBackup = contents =>
    importFiles(createZipFile('Notes.bear2bk', contents));

  test('dates, pins and tags are kept', async () => {
    const info = {
      creationDate: '2023-10-11T08:10:15Z',
      modificationDate: '2024-01-02T03:04:05Z',
      pinned: 1,
    };
    const {library} = await importBackup(
      createBundle('A', '# A\n#two words# #one #中文', info),
    );
    expect(library.A).toMatchObject({
      createdAt: Date.parse(info.creationDate),
      updatedAt: Date.parse(info.modificationDate),
      isFavorite: true,
      tags: ['two words', 'one', '中文'],
      folderId: null,
    });
  });

  test('trashed decides Trash, not trashedDate', async () => {
    const trashedDate = '2020-01-01T00:00:00Z';
    const {library, trashedIds} = await importBackup({
      ...createBundle('Gone', 'x', {trashed: 1, trashedDate}),
      ...createBundle('Back', 'x', {trashed: 0, trashedDate}),
    });
    expect(trashedIds).toEqual([library.Gone.id]);
    expect(library.Gone.deletedAt).toBeGreaterThan(Date.parse(trashedDate));
    expect(library.Back.deletedAt).toBeNull();
  });

  test('an encrypted note is reported', async () => {
    const {skipped} = await importBackup(
      createBundle('Secret', '', {encrypted: 1}),
    );
    expect(skipped).toEqual([{reason: 'encryptedNote', name: 'Secret'}]);
  });

  test('a link to a heading reaches its note', async () => {
    const {library} = await importBackup({
      ...createBundle('A', '[[B/C]]'),
      ...createBundle('B', ''),
      ...createBundle('C', ''),
    });
    expect(library.A.blocks.at(-1).targetId).toBe(library.B.id);
  });

  test('a textpack brings linked and unlinked assets, without image comments', async () => {
    const outcome = await importFiles(
      createZipFile('Trip.textpack', {
        'text.markdown': '![](assets/a.png)<!-- {"width":388} -->',
        'assets/a.png': 'a',
        'assets/b.txt': 'b',
      }),
    );
    expect(await readAttachments(outcome, outcome.library.Trip.blocks)).toEqual(
      ['a', 'b'],
    );
  });
});

describe('Notion', () => {
  const importExport = contents =>
    importZip({'Part-1.zip': createZipFile('', contents).content});

  test('ids leave titles and folders, and encoded links resolve', async () => {
    const {library} = await importExport({
      [`Home ${NOTION_ID}.md`]: `# Home\n\n[Sub page](Home%20${NOTION_ID}/Sub%20page%20${NOTION_ID}.md)`,
      [`Home ${NOTION_ID}/Sub page ${NOTION_ID}.md`]: 'text',
    });
    expect(library['Sub page'].folderPath).toBe('Home');
    expect(library.Home.blocks).toEqual([
      {type: 'docLink', text: 'Sub page', targetId: library['Sub page'].id},
    ]);
  });

  test('the children of a to-do are not code', async () => {
    const {library} = await importExport({
      [`A ${NOTION_ID}.md`]:
        '- [ ]  Pack\n    \n        - [x]  Tent\n    \n        Light one',
    });
    expect(library.A.blocks.map(block => block.type)).not.toContain('code');
    expect(library.A.blocks[1]).toMatchObject({
      type: 'checklist',
      text: 'Tent',
      indent: 1,
      checked: true,
    });
  });

  test('the CSV files of a database are reported', async () => {
    const {skipped} = await importExport({
      [`Log ${NOTION_ID}_all.csv`]: 'a',
      [`Log/Row ${NOTION_ID}.md`]: '',
    });
    expect(skipped).toEqual([{reason: 'notionTable', name: 'Log_all.csv'}]);
  });
});

test('Joplin keeps its dates, line breaks and resources, and [[toc]] is text', async () => {
  const {library, skipped} = await importZip({
    'Work/A.md':
      '---\ntitle: A\ncreated: 2026-04-03 21:15:00Z\n---\n[[toc]]\none\ntwo\n\n<img src="../_resources/b.png" width="20">',
    '_resources/b.png': 'x',
  });
  expect(library.A).toMatchObject({
    createdAt: Date.UTC(2026, 3, 3, 21, 15),
    blocks: [{text: '[[toc]]\none\ntwo'}, {type: 'image'}],
  });
  expect(skipped).toEqual([]);
});

test('Notesnook writes the day first, tags in one string, and its title twice', async () => {
  const {library} = await importZip({
    'Work/A.md':
      '---\ntitle: "A"\ncreated_at: 03-04-2026 09:15 PM\ntags: one, two\n---\n\n# A\n\ntext',
  });
  expect(library.A).toMatchObject({
    createdAt: new Date(2026, 3, 3, 21, 15).getTime(),
    tags: ['one', 'two'],
    blocks: [{text: 'text'}],
  });
});

test('Apple Notes repeats its title as a plain first line', async () => {
  const {library} = await importZip({
    'Groceries.md': 'Groceries\noats\n![](Attachments/a.HEIC)',
    'Attachments/a.HEIC': 'x',
  });
  expect(library.Groceries.blocks).toMatchObject([
    {text: 'oats'},
    {type: 'image'},
  ]);
});
