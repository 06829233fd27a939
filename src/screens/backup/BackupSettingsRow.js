import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/controls/row';
import {useStore} from '../../components/hooks/use_store';
import {formatShortDate} from '../../i18n/formatting';

function describeStatus(t, {stage, lastBackupAt}) {
  if (stage !== 'idle') {
    return t('backup.inProgress');
  }
  return lastBackupAt
    ? t('backup.lastBackup', {date: formatShortDate(lastBackupAt)})
    : t('backup.noBackup');
}

export const BackupSettingsRow = observer(function BackupSettingsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {backup} = useStore();
  return (
    <Row
      icon="archive"
      title={t('backup.title')}
      value={describeStatus(t, backup)}
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
});
