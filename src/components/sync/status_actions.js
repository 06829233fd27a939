import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../controls/button';
import {ButtonStack} from '../controls/button_stack';
import {useSafeAction} from '../hooks/use_safe_action';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';

const DEFAULT_ACTIONS = ['sync'];
const ACTIONS_BY_STATUS = {
  unavailable: ['openSettings', 'backUp'],
  accountSwitched: ['upload', 'decline'],
  zoneDeleted: ['upload', 'decline'],
  cloudFull: ['sync', 'backUp'],
  newerSchema: ['backUp'],
  // The server has set the time of the next attempt.
  busy: [],
};

export const StatusActions = observer(function StatusActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sync} = useStore();
  const {dialogs, system} = useServices();
  const runAction = useSafeAction();

  async function confirmUpload() {
    const isConfirmed = await dialogs.confirm({
      title: t('sync.upload.title'),
      message: t('sync.upload.message'),
      confirmLabel: t('sync.upload.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      await runAction(sync.uploadLibrary, t('sync.upload.failed'));
    }
  }

  const actions = {
    sync: {
      label: t('sync.syncNow'),
      isBusy: sync.isSyncing,
      onPress: () => sync.syncNow(),
    },
    backUp: {
      label: t('backup.backUpNow'),
      onPress: () => navigation.navigate('Backup', {startsBackup: true}),
    },
    openSettings: {
      label: t('sync.openSettings'),
      onPress: () => runAction(() => system.openSettings()),
    },
    upload: {label: t('sync.upload.action'), onPress: confirmUpload},
    decline: {
      label: t('sync.upload.decline'),
      onPress: () => navigation.goBack(),
    },
  };
  return (
    <ButtonStack style={styles.actions}>
      {(ACTIONS_BY_STATUS[sync.status] ?? DEFAULT_ACTIONS).map(
        (name, index) => (
          <Button
            key={name}
            variant={index === 0 ? 'primary' : 'plain'}
            {...actions[name]}
          />
        ),
      )}
    </ButtonStack>
  );
});

const styles = StyleSheet.create({actions: {marginTop: 16, marginBottom: 20}});
