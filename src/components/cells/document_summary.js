const ICONS_BY_LEADING_TYPE = {
  checklist: 'list-checks',
  task: 'circle-check',
  image: 'image',
  drawing: 'pen-line',
  formula: 'sigma',
};

export const getDocumentIcon = document =>
  ICONS_BY_LEADING_TYPE[document.leadingType] ?? 'file-text';

/** Phrases the DOCUMENT_COUNT_COLUMNS of a document row. A count of zero gives null. */
export function describeCounts({itemCount, checkedCount, linkCount}, t) {
  return {
    progress:
      itemCount > 0 ? t('common.itemsDone', {checkedCount, itemCount}) : null,
    links: linkCount > 0 ? t('common.linkCount', {count: linkCount}) : null,
  };
}
