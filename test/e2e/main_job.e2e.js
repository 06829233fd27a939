const assert = require('node:assert/strict');
const {test} = require('node:test');
const {withPreview} = require('./preview');

const LINES = [
  '# Plan',
  'Tickets are on example.org today',
  '[] Passport',
  'Walking shoes',
  '',
  '- Ferry',
];
const EXPECTED_TEXTS = [
  'Plan',
  'Tickets are on example.org today',
  'Passport',
  'Walking shoes',
  'Ferry',
];

async function writeDocument({page, pressButton}) {
  await pressButton('New document');
  await page.getByLabel('Title', {exact: true}).fill('Lisbon weekend');
  await page.getByLabel('Text', {exact: true}).click();
  await page.keyboard.type(LINES.join('\n'));
  await pressButton('Back');
}

// The preview's own files stay reachable, as an installed app's would.
async function relaunchOffline({page, load}) {
  await page.route(
    url => !['localhost', '127.0.0.1'].includes(url.hostname),
    route => route.abort(),
  );
  await load();
  await page.evaluate(() =>
    window.ribbonleaf.services.connectivity.setOnline(false),
  );
}

test('a new writer keeps a document and a seen link across an offline relaunch', () =>
  withPreview({isOnboarded: false}, async preview => {
    const {page, pressButton} = preview;
    await page.getByLabel('Name').fill('Mara');
    await pressButton('Start writing');
    await writeDocument(preview);
    await page.getByRole('tab', {name: 'Links'}).click();
    await pressButton('To See');
    await page.getByRole('button', {name: 'Seen', exact: true}).waitFor();

    await relaunchOffline(preview);

    await page.getByRole('tab', {name: 'Links'}).click();
    await page.getByRole('tab', {name: 'Seen', exact: true}).click();
    await page.getByText('https://example.org').waitFor();
    await pressButton('Lisbon weekend');
    await page.getByRole('checkbox', {name: 'Walking shoes'}).waitFor();
    const texts = await page
      .getByLabel('Text', {exact: true})
      .evaluateAll(inputs => inputs.map(input => input.value));
    assert.deepEqual(texts, EXPECTED_TEXTS);
  }));
