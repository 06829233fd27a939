import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SCREEN_PADDING} from '../../theme/tokens';
import {TRASH_RETENTION_DAYS} from '../../utils/limits';
import {Button} from '../controls/button';
import {CardList} from '../controls/card_list';
import {CountCard} from '../controls/count_card';
import {Row} from '../controls/row';
import {SectionHeader} from '../controls/section_header';
import {StepHeading} from '../controls/step_heading';
import {useStore} from '../hooks/use_store';
import {showTab} from '../layout/navigation_ref';
import {LIMIT_VALUES} from './message_values';
import {StepActions} from './step_actions';

export function ResultStep({result}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {importer} = useStore();
  const {documentIds, trashedIds, attachmentCount, skipped} = result;
  const count = documentIds.length || trashedIds.length;

  function renderSkippedItem({reason, name, documentTitle}) {
    const lines = [
      documentTitle && t('importer.result.inDocument', {title: documentTitle}),
      t(`importer.skipped.${reason}`, LIMIT_VALUES),
    ];
    return <Row title={name} subtitle={lines.filter(Boolean).join('\n')} />;
  }

  const header = (
    <>
      {count > 0 ? (
        <StepHeading
          icon="check"
          title={t('importer.result.heading', {count})}
          message={t(
            skipped.length > 0
              ? 'importer.result.partial'
              : 'importer.result.complete',
          )}
        />
      ) : (
        <StepHeading
          icon="file-x"
          title={t('importer.result.emptyHeading')}
          message={t('importer.result.emptyMessage')}
        />
      )}
      <CountCard
        rows={[
          {
            icon: 'paperclip',
            title: t('importer.result.attachments'),
            count: attachmentCount,
          },
          {
            icon: 'trash-2',
            title: t('importer.result.trashed', {
              count: TRASH_RETENTION_DAYS,
            }),
            count: trashedIds.length,
          },
        ]}
      />
      {skipped.length > 0 && (
        <SectionHeader
          title={t('importer.result.skippedTitle', {itemCount: skipped.length})}
        />
      )}
    </>
  );

  return (
    <>
      <CardList
        bottomPadding={SCREEN_PADDING}
        header={header}
        data={skipped}
        renderRow={renderSkippedItem}
      />
      <StepActions>
        {documentIds.length === 1 && (
          <Button
            label={t('importer.result.openDocument')}
            onPress={() =>
              navigation.replace('Editor', {documentId: documentIds[0]})
            }
          />
        )}
        {documentIds.length > 1 && (
          <Button
            label={t('importer.result.openLibrary')}
            onPress={() => showTab('Library')}
          />
        )}
        <Button
          variant={documentIds.length > 0 ? 'plain' : 'primary'}
          label={t(
            count > 0
              ? 'importer.result.importMore'
              : 'importer.review.chooseOtherFiles',
          )}
          onPress={() => importer.chooseFiles()}
        />
      </StepActions>
    </>
  );
}
