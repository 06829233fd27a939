import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/controls/empty_state';
import {Text} from '../../components/controls/text';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {isStorageFullError} from '../../utils/errors';

function getCause(error, isLaunchFailure) {
  if (error.name === 'NewerSchemaError') {
    return 'newerVersion';
  }
  if (isStorageFullError(error)) {
    return 'storageFull';
  }
  return isLaunchFailure ? 'launch' : 'crash';
}

/** Explains a failure to launch or render. It changes nothing on disk. */
export function RecoveryScreen({error, isLaunchFailure = false, onRetry}) {
  const {t} = useTranslation();
  const cause = getCause(error, isLaunchFailure);
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="triangle-alert"
          title={t(`recovery.${cause}.title`)}
          message={t(`recovery.${cause}.message`)}
          action={{
            label: t('recovery.tryAgain'),
            icon: 'rotate-ccw',
            onPress: onRetry,
          }}>
          <Text
            variant="caption"
            color="textSecondary"
            selectable
            numberOfLines={6}
            style={styles.detail}>
            {error.message}
          </Text>
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  detail: {maxWidth: 320, marginTop: 20, textAlign: 'center'},
});
