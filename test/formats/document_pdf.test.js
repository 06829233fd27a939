import fs from 'node:fs';
import {saveRecords} from '../../src/database/records';
import {MAX_PRINTED_IMAGE_BYTES} from '../../src/formats/print/document_pdf';
import {FONTS} from '../../src/theme/tokens';
import {getAttachmentPath} from '../../src/utils/attachment_paths';
import {createFakeLocale} from '../fakes/device';
import {
  addDocument,
  createAttachmentBlock,
  exportTestDocument,
  openTestLibrary,
} from '../support/archives';

const MARKUP = '"><img src=x onerror=alert(1)></script>';

let library;
beforeEach(async () => {
  library = await openTestLibrary();
});

const createBlock = (type, text, content) => ({
  type,
  content: {text, ...content},
});

async function printStoredDocument({id}) {
  await exportTestDocument(library, id, 'pdf');
  const job = library.services.pdf.printJobs.at(-1);
  return {...job, body: job.html.split('<body>')[1]};
}

const printDocument = async draft =>
  printStoredDocument(await addDocument(library, draft));

test.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('region %s prints on %d by %d points', async (regionCode, width, height) => {
  library.services.locale = createFakeLocale({regionCode});
  expect(await printDocument({})).toMatchObject({width, height});
});

test.each([true, false])(
  'with hasNativeMargins %s, exactly one side applies the margin',
  async hasNativeMargins => {
    library.services.pdf.hasNativeMargins = hasNativeMargins;
    const {html} = await printDocument({});
    expect(html.includes('@page')).toBe(!hasNativeMargins);
  },
);

test('all of 300 paragraphs are printed once, in order', async () => {
  const paragraphs = Array.from(
    {length: 300},
    (_, index) => `Paragraph ${index}`,
  );
  const {body} = await printDocument({blocks: paragraphs});
  expect(body.match(/Paragraph \d+/g)).toEqual(paragraphs);
});

test('markup in any field stays text', async () => {
  const textTypes = [
    'paragraph',
    'quote',
    'bullet',
    'dash',
    'numbered',
    'checklist',
    'task',
    'code',
    'formula',
  ];
  const image = createAttachmentBlock('image', 'a.png');
  const {html} = await printDocument({
    title: MARKUP,
    tags: [MARKUP],
    blocks: [
      ...textTypes.map(type => createBlock(type, MARKUP)),
      createBlock('heading', MARKUP, {level: 1}),
      createBlock('formula', `\\frac{${MARKUP}`),
      createBlock('docLink', MARKUP, {targetId: 'purged'}),
      createBlock('webCard', MARKUP, {
        url: `https://example.org/${MARKUP}`,
        kind: 'page',
      }),
      createAttachmentBlock('file', MARKUP),
      {...image, content: {...image.content, text: MARKUP}},
    ],
  });
  expect(html).not.toMatch(/<img src=x|<\/script/);
  expect(html).toContain('&#60;img src=x onerror=alert(1)&#62;');
});

test('inline Markdown is styled and its markers are hidden', async () => {
  const {body} = await printDocument({blocks: ['**a** *b* ~~c~~ `d`']});
  expect(body).toContain(
    '<strong>a</strong> <em>b</em> <s>c</s> <code>d</code>',
  );
});

test('written, labelled and card links are live', async () => {
  const {body} = await printDocument({
    blocks: [
      'see example.org and [this](https://example.com/a)',
      createBlock('webCard', '', {url: 'https://youtu.be/a', kind: 'video'}),
    ],
  });
  expect([...body.matchAll(/href="(.*?)"/g)].map(match => match[1])).toEqual([
    'https://example.org',
    'https://example.com/a',
    'https://youtu.be/a',
  ]);
});

test('a formula is typeset ahead of printing, with its fonts embedded', async () => {
  const {html, body} = await printDocument({
    blocks: [createBlock('formula', '\\sqrt{a^2+9}')],
  });
  expect(body).toContain('mord sqrt');
  expect(html).toContain('KaTeX_Main');
  expect(html).not.toMatch(/url\((?!'?data:)/);
});

test('an invalid formula is printed as its source', async () => {
  const {body} = await printDocument({
    blocks: [createBlock('formula', '\\frac{1')],
  });
  expect(body).toContain('<pre class="invalid">\\frac{1</pre>');
});

test('only the font faces in use are embedded', async () => {
  const {html} = await printDocument({blocks: ['*leaf*']});
  const embeddedFonts = Object.values(FONTS).filter(family =>
    html.includes(`base64,${btoa(family)})`),
  );
  expect(embeddedFonts).toEqual([FONTS.regular, FONTS.italic, FONTS.serif]);
});

test('numbered items count on across deeper items', async () => {
  const {body} = await printDocument({
    blocks: [
      createBlock('numbered', 'a'),
      createBlock('numbered', 'b', {indent: 1}),
      createBlock('numbered', 'c'),
    ],
  });
  expect(body.match(/(?<=marker">)\d\./g)).toEqual(['1.', '1.', '2.']);
});

test('a task shows its due day', async () => {
  const {body} = await printDocument({
    blocks: [createBlock('task', 'Hand in', {dueDay: '2027-05-12'})],
  });
  expect(body).toContain('Due 2027-05-12');
});

test('cleared items are left out', async () => {
  const {body} = await printDocument({
    blocks: [createBlock('checklist', 'figs', {checked: true, cleared: true})],
  });
  expect(body).not.toContain('figs');
});

test.each(['image', 'drawing'])(
  'the file of each %s is embedded',
  async type => {
    const {body} = await printDocument({
      blocks: [createAttachmentBlock(type, 'a.png', 'pixels')],
    });
    expect(body).toContain(`src="data:image/png;base64,${btoa('pixels')}"`);
  },
);

test('an image without its file prints a placeholder', async () => {
  const document = await addDocument(library, {
    blocks: [createAttachmentBlock('image', 'a.png')],
  });
  fs.rmSync(getAttachmentPath(library.services.files, document.attachments[0]));
  expect((await printStoredDocument(document)).body).toContain(
    'Image not available',
  );
});

test('images past the size limit are refused', async () => {
  const document = await addDocument(library, {
    blocks: [createAttachmentBlock('image', 'a.png')],
  });
  const attachment = {
    ...document.attachments[0],
    sizeBytes: MAX_PRINTED_IMAGE_BYTES + 1,
  };
  await library.database.write(transaction =>
    saveRecords(transaction, 'attachment', [attachment]),
  );
  await expect(printStoredDocument(document)).rejects.toMatchObject({
    name: 'PrintSizeError',
  });
});
