export const SORT_FIELDS = ['updated', 'created', 'title'];

/** Titles start from A, and dates from the newest. */
export const isAscendingByDefault = sortField => sortField === 'title';
