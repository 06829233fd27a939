/** The props that every FlashList of rows shares. */
export const LIST_PROPS = {
  onEndReachedThreshold: 2,
  // A row added at the top must come into view, and not keep the others in position.
  maintainVisibleContentPosition: {disabled: true},
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
};
