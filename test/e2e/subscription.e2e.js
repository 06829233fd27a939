const {test} = require('node:test');
const {withPreview} = require('./preview');

test('subscribing at the free limit creates the sixth document, and survives a relaunch', () =>
  withPreview({}, async preview => {
    const {page} = preview;
    await preview.createDocuments(
      ['One', 'Two', 'Three', 'Four', 'Five'].map(title => ({title})),
    );

    await preview.pressButton('New document');
    await page.getByText('You’ve used all 5 free documents.').waitFor();
    await page.getByRole('radio', {name: /Monthly/}).click();
    await preview.pressButton('Subscribe');
    await page.getByRole('textbox', {name: 'Title', exact: true}).waitFor();

    await preview.load();
    await preview.pressButton('Settings');
    await page.getByText('Monthly subscription').waitFor();
  }));
