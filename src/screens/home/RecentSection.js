import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/controls/card';
import {SectionHeader} from '../../components/controls/section_header';
import {useDocumentActions} from '../../components/library/use_document_actions';
import {RecentRow} from './RecentRow';

export function RecentSection({documents}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const actions = useDocumentActions();
  return (
    <>
      <SectionHeader
        title={t('home.recent')}
        action={{
          label: t('tabs.library'),
          onPress: () => navigation.navigate('Library'),
        }}
      />
      <Card>
        {documents.map(document => (
          <RecentRow key={document.id} document={document} actions={actions} />
        ))}
      </Card>
    </>
  );
}
