import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DocumentCell} from '../../components/cells/document_cell';
import {getLongPressProps} from '../../components/controls/long_press_props';
import {Menu} from '../../components/controls/menu';
import {Text} from '../../components/controls/text';
import {useLargeText} from '../../components/hooks/use_text_size';
import {buildDocumentMenu} from '../../components/library/menu_actions';
import {formatRelativeTime} from '../../i18n/formatting';

/** A recent document with its long-press menu. `actions` is the result of useDocumentActions. */
export function RecentRow({document, actions}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showsTime = !useLargeText();
  const menuActions = buildDocumentMenu(document, actions, t);
  return (
    <Menu
      opensOnLongPress
      accessibilityLabel={document.displayTitle || t('common.untitled')}
      actions={menuActions}>
      <DocumentCell
        document={document}
        trailing={
          showsTime && (
            <Text variant="caption" color="textSecondary">
              {formatRelativeTime(document.openedAt ?? document.updatedAt)}
            </Text>
          )
        }
        {...getLongPressProps(menuActions)}
        onPress={() => navigation.navigate('Editor', {documentId: document.id})}
      />
    </Menu>
  );
}
