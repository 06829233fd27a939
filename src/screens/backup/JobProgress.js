import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/controls/empty_state';
import {ProgressBar} from '../../components/controls/progress_bar';
import {useStore} from '../../components/hooks/use_store';
import {useTheme} from '../../components/hooks/use_theme';

export const JobProgress = observer(function JobProgress() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {stage, fraction, part, isCancelling, cancelJob} = useStore().backup;
  const hasParts = part?.count > 1;
  const title = hasParts
    ? t(`backup.parts.stage.${stage}`, {
        number: part.number,
        partCount: part.count,
      })
    : t(`backup.stage.${stage}`);
  return (
    <EmptyState
      icon={
        ['opening', 'restoring'].includes(stage) ? 'archive-restore' : 'archive'
      }
      title={title}
      message={t(hasParts ? 'backup.parts.progress' : 'backup.keepOpen')}>
      <ProgressBar fraction={fraction} label={title} style={styles.bar} />
      {/* Compression and extraction report no progress. */}
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isBusy={isCancelling}
        isDisabled={stage === 'saving'}
        onPress={() => cancelJob()}
        style={styles.button}
      />
    </EmptyState>
  );
});

const styles = StyleSheet.create({
  bar: {width: '100%', maxWidth: 280, marginVertical: 12},
  button: {minWidth: 180, marginTop: 12},
});
