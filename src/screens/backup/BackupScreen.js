import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {BackupOverview} from './BackupOverview';
import {JobProgress} from './JobProgress';
import {RestoreResult} from './RestoreResult';
import {RestoreReview} from './RestoreReview';

function getContentComponent({stage, outcome}) {
  if (stage === 'idle') {
    return outcome?.kind === 'restored' ? RestoreResult : BackupOverview;
  }
  return stage === 'reviewing' ? RestoreReview : JobProgress;
}

/** With the route parameter `startsBackup`, a backup starts at once. */
export const BackupScreen = observer(function BackupScreen({route}) {
  const {t} = useTranslation();
  const {backup} = useStore();
  const startsBackup = route.params?.startsBackup;
  const Content = getContentComponent(backup);

  useEffect(() => {
    if (startsBackup) {
      backup.createBackup();
    }
    return () => {
      backup.dismissResult();
    };
  }, [backup, startsBackup]);

  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      <ScrollContent key={backup.stage} style={styles.content}>
        <Content />
      </ScrollContent>
    </Screen>
  );
});

const styles = StyleSheet.create({content: {gap: 12}});
