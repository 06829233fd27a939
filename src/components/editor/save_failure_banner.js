import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {isStorageFullError} from '../../utils/errors';
import {Banner} from '../controls/banner';
import {Button} from '../controls/button';

export const SaveFailureBanner = observer(function SaveFailureBanner({saver}) {
  const {t} = useTranslation();
  return (
    saver.error && (
      <View style={[CONTENT_COLUMN, styles.container]}>
        <Banner
          tone="danger"
          title={t('editor.saveFailed.title')}
          message={t(
            isStorageFullError(saver.error)
              ? 'editor.saveFailed.storageFull'
              : 'editor.saveFailed.message',
          )}
          value={
            <Button
              variant="plainDanger"
              label={t('common.retry')}
              onPress={() => saver.flush()}
            />
          }
        />
      </View>
    )
  );
});

const styles = StyleSheet.create({container: {paddingBottom: 8}});
