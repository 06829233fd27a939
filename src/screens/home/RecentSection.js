import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DocumentCell} from '../../components/cells/document_cell';
import {Card} from '../../components/controls/card';
import {SectionHeader} from '../../components/controls/section_header';
import {Text} from '../../components/controls/text';
import {useLargeText} from '../../components/hooks/use_text_size';
import {formatRelativeTime} from '../../i18n/formatting';

export function RecentSection({documents}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showsTime = !useLargeText();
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
          <DocumentCell
            key={document.id}
            document={document}
            trailing={
              showsTime && (
                <Text variant="caption" color="textSecondary">
                  {formatRelativeTime(document.openedAt ?? document.updatedAt)}
                </Text>
              )
            }
            onPress={() =>
              navigation.navigate('Editor', {documentId: document.id})
            }
          />
        ))}
      </Card>
    </>
  );
}
