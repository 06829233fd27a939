export const EDITOR_SHEETS = {
  blockChooser: () => require('./block_chooser_sheet').BlockChooserSheet,
  completedItems: () => require('./completed_items_sheet').CompletedItemsSheet,
  inlineLink: () => require('./inline_link_sheet').InlineLinkSheet,
};
