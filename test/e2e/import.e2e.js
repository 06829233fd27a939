const {Buffer} = require('node:buffer');
const {test} = require('node:test');
const {strToU8, zipSync} = require('fflate');
const {withPreview} = require('./preview');

const ARCHIVE = zipSync({
  'Botany/Ferns.md': strToU8('See [[Mosses]].\n\n![](missing.png)'),
  'Botany/Mosses.md': strToU8('They have no roots.'),
});

test('a ZIP of notes is counted, imported, and still there after a relaunch', () =>
  withPreview({}, async preview => {
    const {page} = preview;
    await preview.navigate('Import');
    const chooser = page.waitForEvent('filechooser');
    await preview.pressButton('Choose files');
    await (
      await chooser
    ).setFiles({
      name: 'notes.zip',
      mimeType: 'application/zip',
      buffer: Buffer.from(ARCHIVE),
    });
    await preview.pressButton('Import 2 documents');
    await page.getByText('missing.png', {exact: true}).waitFor();
    await preview.load();
    await page.getByText('They have no roots.').first().waitFor();
  }));
