import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../controls/empty_state';

/** Replaces the content of the Editor or Reader when the document was purged. */
export function MissingDocument() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="file-x"
      title={t('editor.missing.title')}
      message={t('editor.missing.message')}
      action={{label: t('common.back'), onPress: () => navigation.goBack()}}
    />
  );
}
