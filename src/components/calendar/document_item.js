import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DocumentCell} from '../cells/document_cell';
import {useStore} from '../hooks/use_store';
import {EntryFrame} from './entry_frame';

export function DocumentItem({entry: document}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {calendar} = useStore();
  return (
    <EntryFrame
      title={document.displayTitle || t('common.untitled')}
      target={{
        day: document.dayDate,
        setDay: day => calendar.setDocumentDay(document.id, day),
      }}>
      <DocumentCell
        document={document}
        onPress={() => navigation.navigate('Editor', {documentId: document.id})}
        style={styles.row}
      />
    </EntryFrame>
  );
}

const styles = StyleSheet.create({row: {paddingRight: 0}});
