import {importFiles, importZip, readAttachments} from '../support/import_files';

describe('plain files', () => {
  test('the title comes from front matter, a heading, or the file name', async () => {
    const {library} = await importFiles(
      {fileName: 'a.md', content: '---\ntitle: Declared\n---\n'},
      {fileName: 'b.markdown', content: '# Heading'},
      {fileName: 'Named.TXT', content: '\ufefftext\r\n'},
    );
    expect(Object.keys(library)).toEqual(['Declared', 'Heading', 'Named']);
  });

  test('directories become folders, and system files are ignored', async () => {
    const {library, skipped} = await importZip({
      'School/Botany/Ferns.md': '',
      '__MACOSX/School/._Ferns.md': 'x',
      'School/.DS_Store': 'x',
    });
    expect(Object.values(library)).toMatchObject([
      {title: 'Ferns', folderPath: 'School/Botany'},
    ]);
    expect(skipped).toEqual([]);
  });

  test('paths resolve percent-decoded, raw, and in either Unicode form', async () => {
    const outcome = await importZip({
      ['Café.md'.normalize('NFD')]:
        '![](img/leaf%20cell.png)\n![](img/50%.png)\n![](img/a%20b.png)\n![](img/é.PNG)',
      'img/leaf cell.png': 'leaf',
      'img/50%.png': 'half',
      'img/a%20b.png': 'raw',
      ['img/é.png'.normalize('NFD')]: 'accent',
    });
    expect(
      await readAttachments(outcome, outcome.library['Café'].blocks),
    ).toEqual(['leaf', 'half', 'raw', 'accent']);
  });

  test('a path that leaves the archive is not read', async () => {
    const {library, skipped} = await importZip({
      'A.md': '![](../../../documents/secret.png)',
    });
    expect(library.A.blocks).toEqual([
      {type: 'paragraph', text: '![](../../../documents/secret.png)'},
    ]);
    expect(skipped).toEqual([
      {reason: 'missingTarget', name: 'secret.png', documentTitle: 'A'},
    ]);
  });

  test('an image picked beside its note is attached', async () => {
    const outcome = await importFiles(
      {fileName: 'A.md', content: '![](img/b.png)'},
      {fileName: 'b.png', content: 'bytes'},
    );
    expect(await readAttachments(outcome, outcome.library.A.blocks)).toEqual([
      'bytes',
    ]);
  });

  test('an image in a data URL is attached', async () => {
    const outcome = await importZip({
      'A.md': `![][1]\n\n[1]: <data:image/png;base64,${btoa('bytes')}>`,
    });
    expect(await readAttachments(outcome, outcome.library.A.blocks)).toEqual([
      'bytes',
    ]);
  });

  test('two documents that show one file each get a copy', async () => {
    const {library} = await importZip({
      'A.md': '![](c.png)',
      'B.md': '![](c.png)',
      'c.png': 'x',
    });
    expect(library.A.blocks[0].attachmentId).not.toBe(
      library.B.blocks[0].attachmentId,
    );
  });

  test('a Markdown attachment of our own export stays a file', async () => {
    const {library} = await importZip({
      'document.md': '# A\n[b.md](attachments/b.md)',
      'attachments/b.md': 'x',
    });
    expect(Object.values(library)).toMatchObject([
      {blocks: [{type: 'file', text: 'b.md'}]},
    ]);
  });
});

test('a stray NUL character is dropped', async () => {
  const {library} = await importFiles({
    fileName: 'A.txt',
    content: 'oats and figs\0',
  });
  expect(library.A.blocks).toEqual([
    {type: 'paragraph', text: 'oats and figs'},
  ]);
});
