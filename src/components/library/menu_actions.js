/** Builds a document's long-press menu from `actions`, the result of useDocumentActions. */
export const buildDocumentMenu = (document, actions, t) => [
  {
    id: 'favorite',
    title: t(
      document.isFavorite
        ? 'library.actions.unfavorite'
        : 'library.actions.favorite',
    ),
    icon: document.isFavorite ? 'star-off' : 'star',
    onPress: () => actions.toggleFavorite(document),
  },
  {
    id: 'tags',
    title: t('library.actions.tags'),
    icon: 'tag',
    onPress: () => actions.editTags(document),
  },
  {
    id: 'move',
    title: t('library.actions.move'),
    icon: 'folder-input',
    onPress: () => actions.move(document),
  },
  {
    id: 'duplicate',
    title: t('library.actions.duplicate'),
    icon: 'copy',
    onPress: () => actions.duplicate(document),
  },
  {
    id: 'delete',
    title: t('library.actions.delete'),
    icon: 'trash-2',
    isDestructive: true,
    onPress: () => actions.moveToTrash(document),
  },
];
