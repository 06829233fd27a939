import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {TITLE_ID} from '../../editor/block_sequence';
import {clearCompleted, uncheckAll} from '../../editor/checklist_commands';
import {usePushRoute} from '../blocks/use_push_route';
import {IconButton} from '../controls/icon_button';
import {MenuButton} from '../controls/menu_button';
import {ScreenHeader} from '../header/screen_header';
import {usePlaceOnDay} from '../hooks/use_place_on_day';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {useDocumentActions} from '../library/use_document_actions';
import {showSheet} from '../sheets/show_sheet';
import {useComputed} from './use_computed';

const hasCompletedItems = ({view}) => view.completedCount > 0;

export const EditorHeader = observer(function EditorHeader({
  session,
  actions,
  onDelete,
}) {
  const {t} = useTranslation();
  const pushRoute = usePushRoute();
  const {editor, toast} = useStore();
  const {editTags, toggleFavorite, move, duplicate} = useDocumentActions();
  const placeOnDay = usePlaceOnDay();
  const runAction = useSafeAction();
  const {document, documentId, view} = session;
  const hasCompleted = useComputed(hasCompletedItems, session);

  // Hides the keyboard first. An action that reads the stored text flushes the drafts itself.
  const bindAction = action => () => {
    actions.hideKeyboard();
    action(session.document);
  };
  const bindRoute = name => bindAction(() => pushRoute(name, {documentId}));

  const copyText = () =>
    runAction(async () => {
      await editor.clipboard.copyDocument({
        title: view.blocks.get(TITLE_ID).content.text,
        blocks: view.blocks.getVisible(),
      });
      toast.show({message: t('editor.copied')});
    });

  const createItem = (id, icon, onPress, fields) => ({
    id,
    title: t(`editor.menu.${id}`),
    icon,
    onPress,
    ...fields,
  });
  const items = [
    createItem('tags', 'tag', bindAction(editTags)),
    createItem('placeOnDay', 'calendar', bindAction(placeOnDay)),
    createItem('move', 'folder-input', bindAction(move)),
    createItem('duplicate', 'copy', bindAction(duplicate)),
    createItem(
      'export',
      'share',
      bindAction(() => showSheet('export', {documentId})),
    ),
    createItem('copyText', 'clipboard', copyText),
    createItem('selectBlocks', 'square-dashed', () =>
      actions.selectBlock(view.targetIds[0] ?? view.topRowId),
    ),
    hasCompleted &&
      createItem('clearCompleted', 'list-x', () =>
        session.runCommand(clearCompleted, view.outline.ids),
      ),
    hasCompleted &&
      createItem('uncheckAll', 'square', () => session.runCommand(uncheckAll)),
    createItem('completedItems', 'check-check', actions.showCompletedItems),
    createItem('delete', 'trash-2', bindAction(onDelete), {
      isDestructive: true,
    }),
  ];

  return (
    <ScreenHeader>
      <IconButton
        icon="book-open"
        label={t('editor.read')}
        onPress={bindRoute('Reader')}
      />
      <IconButton
        icon="presentation"
        label={t('editor.present')}
        onPress={bindRoute('Presenter')}
      />
      <IconButton
        icon="star"
        color={document.isFavorite ? 'accent' : 'text'}
        isFilled={Boolean(document.isFavorite)}
        label={t(
          document.isFavorite
            ? 'library.actions.unfavorite'
            : 'library.actions.favorite',
        )}
        onPress={() => toggleFavorite(document)}
      />
      <MenuButton label={t('common.more')} actions={items.filter(Boolean)} />
    </ScreenHeader>
  );
});
