export const BLOCK_SHEETS = {
  blockLabel: () => require('./block_label_sheet').BlockLabelSheet,
  documentPicker: () => require('./document_picker_sheet').DocumentPickerSheet,
  webCard: () => require('./web_card_sheet').WebCardSheet,
};
