const assert = require('node:assert/strict');
const {test} = require('node:test');
const {withPreview} = require('./preview');

const createParagraph = text => ({type: 'paragraph', content: {text}});

const getInputs = page =>
  page.getByRole('textbox', {name: 'Text', exact: true});

const findInput = (page, text) =>
  getInputs(page).filter({hasText: new RegExp(`^${text}$`)});

const readInputTexts = page =>
  getInputs(page).evaluateAll(inputs => inputs.map(input => input.value));

async function openDocument(preview, texts) {
  const [{id}] = await preview.createDocuments([
    {title: 'Notes', blocks: texts.map(createParagraph)},
  ]);
  await preview.navigate('Editor', {documentId: id});
  return id;
}

async function relaunchInto(preview, documentId) {
  await preview.page.evaluate(() =>
    window.ribbonleaf.store.editor.flushDrafts(),
  );
  await preview.load();
  await preview.page.waitForFunction(() =>
    window.ribbonleaf.navigation.isReady(),
  );
  await preview.navigate('Editor', {documentId});
  await getInputs(preview.page).first().waitFor();
}

test('text typed after scrolling away and back lands in the focused block', () =>
  withPreview({}, async preview => {
    const {page} = preview;
    const texts = Array.from(
      {length: 2000},
      (_, index) => `Paragraph ${index}`,
    );
    const documentId = await openDocument(preview, texts);
    await findInput(page, 'Paragraph 1').click();

    await page.mouse.wheel(0, 20000);
    await findInput(page, 'Paragraph 2').waitFor({state: 'detached'});
    await page.mouse.wheel(0, -20000);
    await findInput(page, 'Paragraph 2').waitFor();
    await page.keyboard.type(' edited');

    await page.mouse.wheel(0, 20000);
    await findInput(page, 'Paragraph 2').waitFor({state: 'detached'});
    await page.keyboard.type('\nadded');

    await relaunchInto(preview, documentId);
    assert.deepEqual((await readInputTexts(page)).slice(0, 4), [
      'Paragraph 0',
      'Paragraph 1 edited',
      'added',
      'Paragraph 2',
    ]);
  }));

test('fast typing, Enter, Backspace, arrows and a composition never blur the input', () =>
  withPreview({}, async preview => {
    const {page} = preview;
    await openDocument(preview, ['']);
    await getInputs(page).click();
    await page.evaluate(() => {
      window.blurCount = 0;
      document.addEventListener('focusout', () => (window.blurCount += 1));
    });

    await page.keyboard.type('# Plan\n- oats\nfigs\n\nend');
    for (const key of [
      'Home',
      'Backspace',
      'Enter',
      'ArrowUp',
      'End',
      'Enter',
    ]) {
      await page.keyboard.press(key);
    }
    const session = await page.context().newCDPSession(page);
    for (const text of ['ㅂ', '바', '받']) {
      await session.send('Input.imeSetComposition', {
        text,
        selectionStart: 1,
        selectionEnd: 1,
      });
    }
    await session.send('Input.insertText', {text: '바다'});

    assert.deepEqual(await readInputTexts(page), [
      'Plan',
      'oats',
      'figs',
      '바다',
      'end',
    ]);
    assert.equal(await page.evaluate(() => window.blurCount), 0);
  }));

test('a block is dragged to a new position', () =>
  withPreview({}, async preview => {
    const {page} = preview;
    await openDocument(preview, ['one', 'two', 'three']);
    await findInput(page, 'one').click();
    const handle = await page.getByLabel('Drag to reorder').boundingBox();
    const target = await findInput(page, 'three').boundingBox();

    await page.mouse.move(
      handle.x + handle.width / 2,
      handle.y + handle.height / 2,
    );
    await page.mouse.down();
    await page.mouse.move(handle.x, target.y + target.height + 5, {steps: 8});
    await page.mouse.up();

    await page.getByRole('button', {name: 'Undo', disabled: false}).waitFor();
    assert.deepEqual(await readInputTexts(page), ['two', 'three', 'one']);
  }));
