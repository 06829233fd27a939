const assert = require('node:assert/strict');
const {test} = require('node:test');
const {withPreview} = require('./preview');

test('a long touch opens a menu, and lifting the finger chooses nothing', () =>
  withPreview(
    {hasSamples: true, hasTouch: true, width: 320, height: 568},
    async preview => {
      const {page} = preview;
      await preview.navigate('Tabs', {screen: 'Library'});
      const row = page.getByRole('button', {name: /^Lisbon weekend/}).last();
      await row.scrollIntoViewIfNeeded();
      const {x, y} = await row.boundingBox();
      const session = await page.context().newCDPSession(page);

      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{x: x + 80, y: y + 20}],
      });
      await page.getByRole('menu').waitFor();
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });

      await page.getByRole('menuitem', {name: 'Tags'}).tap();
      await page.getByRole('heading', {name: 'Tags'}).waitFor();
      assert.equal(
        await page.getByRole('heading', {name: 'Move to'}).count(),
        0,
      );
    },
  ));
