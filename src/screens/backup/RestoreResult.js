import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/controls/banner';
import {Button} from '../../components/controls/button';
import {ButtonStack} from '../../components/controls/button_stack';
import {StepHeading} from '../../components/controls/step_heading';
import {useStore} from '../../components/hooks/use_store';
import {showTab} from '../../components/layout/navigation_ref';
import {CountRows} from './CountRows';
import {hasOtherParts, OtherPartsBanner} from './OtherPartsBanner';

const ICONS = {
  addedCount: 'file-plus',
  updatedCount: 'refresh-cw',
  keptCount: 'check',
};

export function RestoreResult() {
  const {t} = useTranslation();
  const {backup} = useStore();
  const {outcome} = backup;
  const {parts, invalidCount, missingAttachmentCount} = outcome;
  const isPartial = hasOtherParts(parts);
  return (
    <>
      <StepHeading
        icon="circle-check"
        title={t(isPartial ? 'backup.parts.restored' : 'backup.restored.title')}
      />
      <OtherPartsBanner parts={parts} />
      <CountRows counts={outcome} icons={ICONS} keyPrefix="backup.restored" />
      {invalidCount > 0 && (
        <Banner title={t('backup.invalidItems', {count: invalidCount})} />
      )}
      {missingAttachmentCount > 0 && (
        <Banner
          title={t('backup.missingInBackup', {count: missingAttachmentCount})}
        />
      )}
      <ButtonStack style={styles.buttons}>
        {isPartial && (
          <Button
            label={t('backup.parts.restoreOthers')}
            onPress={() => backup.chooseBackup()}
          />
        )}
        <Button
          variant={isPartial ? 'plain' : 'primary'}
          label={t('backup.restored.openLibrary')}
          onPress={() => showTab('Library')}
        />
        <Button
          variant={isPartial ? 'plainMuted' : 'plain'}
          label={t('common.done')}
          onPress={() => backup.dismissResult()}
        />
      </ButtonStack>
    </>
  );
}

const styles = StyleSheet.create({buttons: {marginTop: 8}});
