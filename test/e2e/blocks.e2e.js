const assert = require('node:assert/strict');
const {test} = require('node:test');
const {withPreview} = require('./preview');

const createFormula = text => ({type: 'formula', content: {text}});

async function openDocument(preview, routeName, blocks) {
  await preview.createDocuments([{id: 'notes', title: 'Notes', blocks}]);
  await preview.navigate(routeName, {documentId: 'notes'});
}

test('a drawing is saved with a PNG that the viewer decodes', () =>
  withPreview({}, async preview => {
    const {page} = preview;
    await openDocument(preview, 'Editor', []);
    await preview.pressButton('Add a block');
    await preview.pressButton('Drawing');
    await page.getByLabel('Drawing canvas').hover({position: {x: 40, y: 100}});
    await page.mouse.down();
    await page.mouse.move(300, 400, {steps: 10});
    await page.mouse.up();
    await preview.pressButton('Done');
    await preview.pressButton('Read');
    await page.getByRole('heading', {name: 'Notes'}).waitFor();
    await preview.pressButton('Drawing');
    const picture = page.getByRole('img', {name: 'Image'}).locator('img');
    assert.ok(
      await picture.evaluate(image =>
        image.decode().then(() => image.naturalWidth > 600),
      ),
    );
  }));

test('markup in a formula is typeset as text', () =>
  withPreview({}, async preview => {
    const markup = '</script><img src=x onerror=alert(1)>';
    await openDocument(preview, 'Reader', [createFormula(`\\text{${markup}}`)]);
    const formula = preview.page.locator('.katex-html');
    assert.equal((await formula.textContent()).replace(/\s/g, ' '), markup);
    assert.equal(await preview.page.locator('.katex img').count(), 0);
  }));

test('Reader typesets only the formulas near the screen in 2,000 blocks', () =>
  withPreview({}, async preview => {
    const {page} = preview;
    const blocks = Array.from({length: 2000}, (_, index) =>
      index % 40 === 39
        ? createFormula(`x_{${index}}`)
        : {type: 'paragraph', content: {text: `Line ${index}`}},
    );
    await openDocument(preview, 'Reader', blocks);
    await page.getByText('Line 0', {exact: true}).hover();
    assert.equal(await page.locator('.katex').count(), 0);
    await page.mouse.wheel(0, 1100);
    await page.getByLabel('Formula: x_{39}').locator('.katex').waitFor();
    assert.equal(await page.locator('.katex').count(), 1);
  }));

test('an unfinished formula is still there after the page is killed', () =>
  withPreview({}, async preview => {
    const {page} = preview;
    await openDocument(preview, 'Editor', [createFormula('x')]);
    await preview.pressButton('Formula: x');
    await page.getByLabel('LaTeX').fill('x^2');
    await page.evaluate(() =>
      window.ribbonleaf.store.blocks.getComposerDraft('notes'),
    );
    await preview.load();
    await page.waitForFunction(() => window.ribbonleaf.navigation.isReady());
    await preview.navigate('Editor', {documentId: 'notes'});
    assert.equal(await page.getByLabel('LaTeX').inputValue(), 'x^2');
  }));
