import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/button';
import {ProgressBar} from '../controls/progress_bar';
import {Spinner} from '../controls/spinner';
import {StepHeading} from '../controls/step_heading';
import {Text} from '../controls/text';
import {useStore} from '../hooks/use_store';
import {ScrollContent} from '../layout/scroll_content';
import {StepActions} from './step_actions';

/** Shown while files are unpacked, which has no measure, and while notes are written. */
export const ProgressStep = observer(function ProgressStep() {
  const {t} = useTranslation();
  const {importer} = useStore();
  const {processedCount, totalCount, isCancelling} = importer;
  const isWriting = importer.status === 'importing';
  const section = isWriting ? 'importer.progress' : 'importer.reading';
  return (
    <>
      <ScrollContent style={styles.content}>
        <StepHeading
          icon={isWriting ? 'download' : 'file-archive'}
          title={t(`${section}.heading`)}
          message={t(`${section}.message`)}
        />
        <View style={styles.progress}>
          {isWriting ? (
            <>
              <ProgressBar
                fraction={processedCount / totalCount}
                label={t('importer.progress.heading')}
              />
              <Text variant="label" style={styles.count}>
                {t('importer.progress.count', {processedCount, totalCount})}
              </Text>
            </>
          ) : (
            <Spinner />
          )}
        </View>
      </ScrollContent>
      <StepActions>
        <Button
          variant="secondary"
          label={t(
            isCancelling ? 'importer.progress.cancelling' : 'common.cancel',
          )}
          isBusy={isCancelling}
          onPress={() => importer.cancel()}
        />
      </StepActions>
    </>
  );
});

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  progress: {
    width: '100%',
    maxWidth: 320,
    minHeight: 68,
    alignSelf: 'center',
    gap: 10,
  },
  count: {textAlign: 'center', fontVariant: ['tabular-nums']},
});
