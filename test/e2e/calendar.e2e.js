const {test} = require('node:test');
const {withPreview} = require('./preview');

async function dragHorizontally(page, startX, endX) {
  await page.mouse.move(startX, 240);
  await page.mouse.down();
  await page.mouse.move(endX, 240, {steps: 8});
  await page.mouse.up();
}

test('an event created in the next month is listed after a relaunch', () =>
  withPreview({}, async preview => {
    const {page} = preview;
    async function openNextMonth() {
      await preview.navigate('Tabs', {screen: 'Calendar'});
      await dragHorizontally(page, 320, 80);
      await page.getByRole('heading', {name: 'June 2027'}).waitFor();
    }
    await page.clock.setSystemTime(new Date(2027, 4, 10, 12));
    await openNextMonth();
    await preview.pressButton('Add to this day');
    await page.getByRole('menuitem', {name: 'New event'}).click();
    await page.getByRole('button', {name: /Calendars on this device/}).click();
    await page.getByRole('textbox', {name: 'Title'}).fill('Proofreading');
    await preview.pressButton('Save');
    await page.getByText('Event saved').waitFor();

    await preview.load();
    await openNextMonth();
    await page.getByRole('button', {name: /^Proofreading/}).waitFor();
  }));

test('a document placed on today in Tokyo keeps its day in Honolulu', () =>
  withPreview({}, async preview => {
    const {page} = preview;
    const session = await page.context().newCDPSession(page);
    async function relaunchInZone(timezoneId) {
      await session.send('Emulation.setTimezoneOverride', {timezoneId});
      await preview.load();
    }
    await page.clock.setSystemTime(new Date('2027-06-01T00:20+09:00'));
    await relaunchInZone('Asia/Tokyo');
    await preview.createDocuments([{title: 'Packing list'}]);
    await preview.navigate('Tabs', {screen: 'Calendar'});
    await preview.pressButton('Add document');
    await page
      .getByRole('dialog')
      .getByRole('button', {name: /^Packing list/})
      .click();
    await page
      .getByRole('button', {name: 'Tuesday, June 1, 2027, Today, 1 item'})
      .waitFor();

    await relaunchInZone('Pacific/Honolulu');
    await preview.navigate('Tabs', {screen: 'Calendar'});
    await preview.pressButton('Next month');
    await page
      .getByRole('button', {name: 'Tuesday, June 1, 2027, 1 item'})
      .waitFor();
  }));
