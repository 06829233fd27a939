const assert = require('node:assert/strict');
const fs = require('node:fs');
const {test} = require('node:test');
const {readZip} = require('../support/zip_reader');
const {withPreview} = require('./preview');

async function downloadFile(preview, buttonName) {
  const [download] = await Promise.all([
    preview.page.waitForEvent('download'),
    preview.pressButton(buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    buffer: fs.readFileSync(await download.path()),
  };
}

test('a document downloads as a ZIP with its attachments', () =>
  withPreview({hasSamples: true}, async preview => {
    await preview.navigate('Editor', {
      documentId: preview.sampleIds['Lisbon weekend'],
    });
    await preview.pressButton('More');
    await preview.page.getByRole('menuitem', {name: 'Export'}).click();
    const {name, buffer} = await downloadFile(preview, 'ZIP');

    const entries = readZip(buffer);
    const [, imagePath] = /!\[.*\]\((.+)\)/.exec(entries['document.md']);
    assert.equal(name, 'Lisbon weekend.zip');
    assert.equal(
      entries[decodeURIComponent(imagePath)].toString('latin1', 1, 4),
      'PNG',
    );
  }));

test('the print page shows its image, fonts and formula without a request', () =>
  withPreview({hasSamples: true}, async ({page, sampleIds}) => {
    const html = await page.evaluate(async documentId => {
      const {store, services} = window.ribbonleaf;
      const {path} = await store.exporter.exportDocument({
        documentId,
        format: 'pdf',
      });
      return services.files.readText(path);
    }, sampleIds['Lisbon weekend']);
    await page.goto('about:blank');
    await page.context().setOffline(true);
    await page.setContent(html);

    const {imageWidth, families} = await page.evaluate(async () => ({
      imageWidth: document.images[0].naturalWidth,
      families: [...(await document.fonts.ready)]
        .filter(face => face.status === 'loaded')
        .map(face => face.family),
    }));
    assert.ok(imageWidth > 0);
    assert.deepEqual([...new Set(families)].sort(), [
      'Inter',
      'KaTeX_Main',
      'Literata',
    ]);
  }));

test('a backup from one install restores into another and survives a reload', async () => {
  let backupFile;
  await withPreview({hasSamples: true}, async preview => {
    await preview.pressButton('Settings');
    await preview.page
      .getByRole('button', {name: 'Back up and import'})
      .click();
    backupFile = await downloadFile(preview, 'Back up now');
    await preview.page.getByText('Backup saved').waitFor();
  });

  await withPreview({}, async preview => {
    const {page} = preview;
    await preview.navigate('Backup');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      page.getByRole('button', {name: 'Restore a backup'}).click(),
    ]);
    await chooser.setFiles({...backupFile, mimeType: 'application/zip'});
    await preview.pressButton('Restore');
    await page.getByText('Backup restored').waitFor();

    await preview.load();
    await page.getByRole('button', {name: 'Lisbon weekend'}).first().click();
    await page.waitForFunction(() =>
      [...document.images].some(
        image => image.src.startsWith('blob:') && image.naturalWidth > 0,
      ),
    );
  });
});
