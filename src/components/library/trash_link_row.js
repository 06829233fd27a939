import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';
import {FolderRow} from './folder_row';

/** The last row of the Library's folder card. */
export function TrashLinkRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: documentCount} = useLiveQuery(
    useStore().library.countTrashedDocuments,
    ['filing'],
  );
  return (
    <FolderRow
      name={t('library.trash.title')}
      icon="trash-2"
      iconColor="textSecondary"
      documentCount={documentCount}
      onPress={() => navigation.navigate('Trash')}
    />
  );
}
