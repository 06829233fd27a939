export const EXPORT_SHEETS = {
  export: () => require('./export_sheet').ExportSheet,
};
