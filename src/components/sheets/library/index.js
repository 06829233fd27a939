export const LIBRARY_SHEETS = {
  documentTags: () => require('./document_tags_sheet').DocumentTagsSheet,
  folderPicker: () => require('./folder_picker_sheet').FolderPickerSheet,
  nameForm: () => require('./name_form_sheet').NameFormSheet,
  tagList: () => require('./tag_list_sheet').TagListSheet,
};
