const assert = require('node:assert/strict');
const {test} = require('node:test');
const {withPreview} = require('./preview');

const LONG_PRESS_MS = 600;

const getRow = (page, title) =>
  page.getByRole('button', {name: new RegExp(`^${title},`)});

async function dragLocator(locator, {offsetX, holdMs = 0, releaseDelayMs = 0}) {
  const page = locator.page();
  const {x, y, width, height} = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2, {steps: 8});
  await page.waitForTimeout(releaseDelayMs);
  await page.mouse.up();
}

/** Resolves once the favorite at `index` has `title`, and rejects on the page's timeout. */
async function waitForFavorite(page, index, title) {
  await page
    .getByTestId('favorites')
    .getByRole('button')
    .nth(index)
    .filter({hasText: title})
    .waitFor();
}

test('swipes a document to Trash and undoes it', () =>
  withPreview({hasSamples: true}, async preview => {
    const {page} = preview;
    await preview.navigate('Tabs', {screen: 'Library'});
    await dragLocator(getRow(page, 'Groceries'), {offsetX: -110});
    await page.getByLabel('Delete Groceries').click();
    await page.getByRole('button', {name: 'Trash, 3 documents'}).waitFor();
    await preview.pressButton('Undo');
    await page.getByRole('button', {name: 'Trash, 2 documents'}).waitFor();
    assert.equal(await getRow(page, 'Groceries').count(), 1);
  }));

test('keeps the order of dragged favorites after a relaunch', () =>
  withPreview({hasSamples: true}, async preview => {
    const {page} = preview;
    await dragLocator(getRow(page.getByTestId('favorites'), 'Lisbon weekend'), {
      offsetX: 140,
      holdMs: LONG_PRESS_MS,
      releaseDelayMs: 200,
    });
    await waitForFavorite(page, 1, 'Lisbon weekend');
    await preview.load();
    await waitForFavorite(page, 0, 'Reading list');
  }));

test('scrolls the favorites while a card is held at the edge', () =>
  withPreview({hasSamples: true}, async ({page}) => {
    await dragLocator(getRow(page.getByTestId('favorites'), 'Lisbon weekend'), {
      offsetX: 298,
      holdMs: LONG_PRESS_MS,
      releaseDelayMs: 1500,
    });
    await waitForFavorite(page, 3, 'Lisbon weekend');
  }));

const createLargeFolder = page =>
  page.evaluate(async () => {
    const {store, createDocuments} = window.ribbonleaf;
    const {id} = await store.library.createFolder({name: 'Archive'});
    await createDocuments(
      Array.from({length: 2000}, (_, index) => ({
        id: `note${index + 1}`,
        title: `Note ${index + 1}`,
        folderId: id,
      })),
    );
  });

test('scrolls the sidebar to the last of 2,000 documents in one folder', () =>
  withPreview({width: 1180}, async preview => {
    const {page} = preview;
    await createLargeFolder(page);
    const sidebar = page.getByTestId('sidebar');
    await sidebar.getByRole('button', {name: 'Archive'}).click();
    await sidebar.getByRole('button', {name: 'Note 1', exact: true}).hover();
    await page.mouse.wheel(0, 200000);
    await sidebar.getByRole('button', {name: 'Note 2000'}).waitFor();
    assert.ok((await sidebar.getByRole('button').count()) < 100);
  }));

test('scrolls the sidebar to a document that was opened elsewhere', () =>
  withPreview({width: 1180}, async ({page, navigate}) => {
    await createLargeFolder(page);
    await navigate('Editor', {documentId: 'note1500'});
    const row = page
      .getByTestId('sidebar')
      .getByRole('button', {name: 'Note 1500'});
    // FlashList scrolls to a distant row in several steps.
    let y = null;
    let previousY;
    do {
      previousY = y;
      await page.waitForTimeout(500);
      ({y} = await row.boundingBox());
    } while (y !== previousY);
    assert.ok(y > 300 && y < 720, `The row is at y = ${y}`);
  }));
