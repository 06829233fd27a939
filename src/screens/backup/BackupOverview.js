import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/controls/button';
import {ButtonStack} from '../../components/controls/button_stack';
import {Card} from '../../components/controls/card';
import {Row} from '../../components/controls/row';
import {SectionHeader} from '../../components/controls/section_header';
import {StepHeading} from '../../components/controls/step_heading';
import {Text} from '../../components/controls/text';
import {useStore} from '../../components/hooks/use_store';
import {formatShortDate} from '../../i18n/formatting';
import {OutcomeBanners} from './OutcomeBanners';

export const BackupOverview = observer(function BackupOverview() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {backup} = useStore();
  const {lastBackupAt, outcome} = backup;
  return (
    <>
      {outcome && <OutcomeBanners outcome={outcome} />}
      <StepHeading
        icon={lastBackupAt ? 'shield-check' : 'archive'}
        title={
          lastBackupAt
            ? t('backup.lastBackup', {date: formatShortDate(lastBackupAt)})
            : t('backup.noBackup')
        }
        message={t('backup.description')}
      />
      <ButtonStack>
        <Button
          label={t('backup.backUpNow')}
          onPress={() => backup.createBackup()}
        />
      </ButtonStack>
      <View>
        <SectionHeader title={t('backup.bringIn')} />
        <Card>
          <Row
            icon="archive-restore"
            title={t('backup.restoreEntry')}
            subtitle={t('backup.restoreEntryDetail')}
            hasChevron
            onPress={() => backup.chooseBackup()}
          />
          <Row
            icon="file-input"
            title={t('backup.importEntry')}
            subtitle={t('backup.importEntryDetail')}
            hasChevron
            onPress={() => navigation.navigate('Import')}
          />
        </Card>
      </View>
      <Text variant="secondary" color="textSecondary">
        {t('backup.footnote')}
      </Text>
    </>
  );
});
