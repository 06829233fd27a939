import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../controls/banner';
import {Button} from '../controls/button';
import {LIMIT_VALUES} from './message_values';

export function FailureBanner({failure: {reason, fileName}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isBackup = reason === 'backup';
  return (
    <View style={styles.container}>
      <Banner
        tone={isBackup ? 'notice' : 'danger'}
        title={t('importer.failure.title')}
        message={t(`importer.failure.${reason}`, {...LIMIT_VALUES, fileName})}
      />
      {isBackup && (
        <Button
          variant="plain"
          label={t('importer.failure.openBackup')}
          onPress={() => navigation.popTo('Backup')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: 4, marginBottom: 16}});
