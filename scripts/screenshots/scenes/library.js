const openLibrary = ({openTab}) => openTab('Library');

async function openDocumentMenu({openTab, findButton}) {
  await openTab('Library');
  await findButton(/^Lisbon weekend,/).click({button: 'right'});
}

const createSearchScene =
  query =>
  async ({openTab, page}) => {
    await openTab('Search');
    await page.getByRole('textbox').fill(query);
  };

const createShapeScene =
  shape =>
  ({page}) =>
    page.evaluate(
      value => window.ribbonleaf.store.settings.setCardShape(value),
      shape,
    );

const scenes = {
  home_circle: createShapeScene('circle'),
  home_hexagon: createShapeScene('hexagon'),
  home_square: createShapeScene('square'),
  home: createShapeScene('rounded'),
  library: openLibrary,
  library_menu: openDocumentMenu,
  async library_sort({openTab, findButton}) {
    await openTab('Library');
    await findButton(/^Sort by/).click();
  },
  async library_tag({openTab, findButton}) {
    await openTab('Library');
    await findButton(/^#study/).click();
  },
  async library_selection({openTab, pressString, page}) {
    await openTab('Library');
    await pressString('library.actions.select');
    await page.getByRole('checkbox', {name: /^Lisbon weekend,/}).click();
  },
  async library_swipe({openTab, findButton, page}) {
    await openTab('Library');
    const row = findButton(/^Lisbon weekend,/);
    await row.hover();
    const {x, y, width, height} = await row.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 - 110, y + height / 2, {steps: 8});
    await page.mouse.up();
  },
  async folder({openTab, findButton}) {
    await openTab('Library');
    await findButton(/^Personal,/).click();
  },
  async folder_name({openTab, pressString}) {
    await openTab('Library');
    await pressString('library.folders.new');
  },
  async folder_delete({openTab, findButton, selectMenuItem}) {
    await openTab('Library');
    await findButton(/^Personal,/).click({button: 'right'});
    await selectMenuItem('library.folders.delete');
  },
  folder_picker: ({showSheet}) =>
    showSheet('folderPicker', {currentFolderId: null}),
  tags: ({showSheet}) => showSheet('tagList'),
  document_tags: ({showSheet, getSampleId}) =>
    showSheet('documentTags', {documentIds: [getSampleId('Groceries')]}),
  links: ({openTab}) => openTab('Links'),
  async links_filter({openTab, pressString, page}) {
    await openTab('Links');
    await pressString('links.filter');
    await page.getByRole('textbox').fill('nowhere');
  },
  async add_link({showSheet, pressString}) {
    await showSheet('addLink');
    await pressString('common.add');
  },
  search: createSearchScene('cafe'),
  search_no_results: createSearchScene('zeppelin'),
  trash: ({navigate}) => navigate('Trash'),
  trash_reader: ({openSample}) => openSample('Reader', 'Old packing list'),
  async trash_toast({navigate, findButton}) {
    await navigate('Trash');
    await findButton('Restore Old packing list').click();
  },
};

module.exports = [{install: {hasSamples: true, isSubscribed: true}, scenes}];
