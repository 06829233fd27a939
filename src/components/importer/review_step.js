import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SCREEN_PADDING} from '../../theme/tokens';
import {Banner} from '../controls/banner';
import {Button} from '../controls/button';
import {CardList} from '../controls/card_list';
import {CountCard} from '../controls/count_card';
import {SectionHeader} from '../controls/section_header';
import {StepHeading} from '../controls/step_heading';
import {useStore} from '../hooks/use_store';
import {FailureBanner} from './failure_banner';
import {NoteRow} from './note_row';
import {StepActions} from './step_actions';

/** The count before anything is written. `freeSlotCount` is Infinity for a subscriber. */
export const ReviewStep = observer(function ReviewStep({
  plan,
  freeSlotCount,
  onImport,
  onChoose,
}) {
  const {t} = useTranslation();
  const {importer} = useStore();
  const {failure, activeNotes, isPicking} = importer;
  const count = activeNotes.length;
  const isOverLimit = count > freeSlotCount;
  const canChoose = isOverLimit && freeSlotCount > 0;

  const header = (
    <>
      {failure && <FailureBanner failure={failure} />}
      <StepHeading
        title={t('importer.review.heading', {count})}
        message={t('importer.review.message')}
      />
      {isOverLimit && (
        <Banner
          icon="lock"
          title={
            canChoose
              ? t('importer.limit.title', {count: freeSlotCount})
              : t('importer.limit.fullTitle')
          }
          message={t(
            canChoose ? 'importer.limit.message' : 'importer.limit.fullMessage',
          )}
          style={styles.banner}
        />
      )}
      <CountCard
        rows={[
          {
            icon: 'folder',
            title: t('importer.review.folders'),
            count: importer.folderCount,
          },
          {
            icon: 'paperclip',
            title: t('importer.review.otherFiles'),
            count: plan.attachmentEntries.length,
          },
          {
            icon: 'trash-2',
            title: t('importer.review.trashed'),
            count: plan.notes.length - count,
          },
          {
            icon: 'circle-alert',
            title: t('importer.review.skipped'),
            count: plan.skipped.length,
          },
        ]}
      />
      {count > 0 && (
        <SectionHeader title={t('importer.review.documentsTitle')} />
      )}
    </>
  );

  return (
    <>
      <CardList
        bottomPadding={SCREEN_PADDING}
        header={header}
        data={activeNotes}
        renderRow={note => (
          <NoteRow note={note} icon="file-text" iconColor="textSecondary" />
        )}
      />
      <StepActions>
        <Button
          label={
            isOverLimit
              ? t('importer.limit.subscribe')
              : t('importer.review.import', {count: count || plan.notes.length})
          }
          onPress={() => onImport(plan.notes)}
        />
        <Button
          variant="plain"
          label={t(
            canChoose
              ? 'importer.limit.choose'
              : 'importer.review.chooseOtherFiles',
          )}
          isBusy={isPicking}
          onPress={canChoose ? onChoose : () => importer.chooseFiles()}
        />
      </StepActions>
    </>
  );
});

const styles = StyleSheet.create({banner: {marginBottom: 12}});
