const onboarding = {
  install: {isOnboarded: false},
  scenes: {
    onboarding: ({page}) => page.getByRole('textbox').waitFor(),
    onboarding_error: ({pressString}) => pressString('onboarding.start'),
  },
};

const emptyStates = {
  install: {},
  scenes: {
    home_empty: ({openTab}) => openTab('Home'),
    library_empty: ({openTab}) => openTab('Library'),
    links_empty: ({openTab}) => openTab('Links'),
    calendar_empty: ({openTab}) => openTab('Calendar'),
    async calendar_day_empty({openTab, selectTab}) {
      await openTab('Calendar');
      await selectTab('calendar.unit.day');
    },
    search_empty: ({openTab}) => openTab('Search'),
    trash_empty: ({navigate}) => navigate('Trash'),
    document_picker_empty: ({showSheet}) => showSheet('documentPicker', {}),
    editor_empty: ({pressString}) => pressString('common.newDocument'),
    async reader_empty({createDocuments, navigate}) {
      await createDocuments([{id: 'empty'}]);
      await navigate('Reader', {documentId: 'empty'});
    },
    async presenter_empty({createDocuments, navigate}) {
      await createDocuments([{id: 'emptyDeck'}]);
      await navigate('Presenter', {documentId: 'emptyDeck'});
    },
    editor_missing: ({navigate}) => navigate('Editor', {documentId: 'purged'}),
    folder_missing: ({navigate}) => navigate('Folder', {folderId: 'deleted'}),
  },
};

module.exports = [onboarding, emptyStates];
