import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/controls/banner';
import {Button} from '../../components/controls/button';
import {ButtonStack} from '../../components/controls/button_stack';
import {Card} from '../../components/controls/card';
import {StepHeading} from '../../components/controls/step_heading';
import {ToggleRow} from '../../components/controls/toggle_row';
import {useStore} from '../../components/hooks/use_store';
import {formatDate} from '../../i18n/formatting';
import {CountRows} from './CountRows';
import {OtherPartsBanner} from './OtherPartsBanner';

const ICONS = {
  documentCount: 'file-text',
  trashedCount: 'trash-2',
  folderCount: 'folder',
  attachmentCount: 'paperclip',
  linkCount: 'link',
};

export function RestoreReview() {
  const {t} = useTranslation();
  const {backup} = useStore();
  const {parts, contents, isLibraryEmpty} = backup.openedBackup;
  const [{manifest}] = parts;
  const [includesProfile, setIncludesProfile] = useState(isLibraryEmpty);
  return (
    <>
      <StepHeading
        icon="archive-restore"
        title={t('backup.review.title', {
          date: formatDate(manifest.createdAt, 'date'),
        })}
        message={t('backup.review.message')}
      />
      <OtherPartsBanner parts={parts} />
      {contents.invalidCount > 0 && (
        <Banner
          title={t('backup.invalidItems', {count: contents.invalidCount})}
        />
      )}
      <CountRows counts={contents} icons={ICONS} keyPrefix="backup.review" />
      <Card>
        <ToggleRow
          title={t('backup.review.profile')}
          subtitle={t('backup.review.profileDetail', {
            name: manifest.profile.name,
          })}
          isOn={includesProfile}
          onChange={setIncludesProfile}
        />
      </Card>
      <ButtonStack style={styles.buttons}>
        <Button
          label={t('backup.review.confirm')}
          onPress={() => backup.restoreBackup({includesProfile})}
        />
        <Button
          variant="plainMuted"
          label={t('common.cancel')}
          onPress={() => backup.dismissResult()}
        />
      </ButtonStack>
    </>
  );
}

const styles = StyleSheet.create({buttons: {marginTop: 8}});
