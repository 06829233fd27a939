const assert = require('node:assert/strict');
const {test} = require('node:test');
const {withPreview} = require('./preview');

async function pressPanelButton(page, name) {
  const panel = page.locator('#developer-panel');
  await panel.evaluate(element => element.showPopover());
  await panel.getByRole('button', {name, exact: true}).click();
  await panel.evaluate(element => element.hidePopover());
}

test('a conflict with the second device is resolved in one tap', () =>
  withPreview({hasSamples: true, isSubscribed: true}, async preview => {
    const {page} = preview;
    await pressPanelButton(page, 'Signed in');
    await preview.navigate('Editor', {
      documentId: preview.sampleIds['Lisbon weekend'],
    });
    await pressPanelButton(page, 'Make a conflict');
    await preview.pressButton('Keep this');
    await page.getByText('(conflict copy)').waitFor({state: 'detached'});

    const texts = await page
      .getByRole('textbox')
      .evaluateAll(inputs => inputs.map(input => input.value));
    assert.equal(texts.filter(text => text.includes('Added on')).length, 1);
    await preview.navigate('SyncSettings');
    await page.getByRole('heading', {name: 'Synced'}).waitFor();
  }));
