import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/controls/card';
import {Row} from '../../components/controls/row';
import {SectionHeader} from '../../components/controls/section_header';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {ProgressCard} from '../../components/sync/progress_card';
import {StatusActions} from '../../components/sync/status_actions';
import {StatusSummary} from '../../components/sync/status_summary';

export const SyncSettingsScreen = observer(function SyncSettingsScreen() {
  const {t} = useTranslation();
  const {status, isLocalOnly} = useStore().sync;
  return (
    <Screen>
      <ScreenHeader title={t('sync.title')} />
      <ScrollContent>
        <StatusSummary status={status} />
        <StatusActions />
        {!isLocalOnly && <ProgressCard />}
        <SectionHeader title={t('sync.about.title')} />
        <Card>
          <Row
            icon="shield-check"
            title={t('sync.about.privateTitle')}
            subtitle={t('sync.about.privateDetail')}
          />
          <Row
            icon="git-merge"
            title={t('sync.about.conflictTitle')}
            subtitle={t('sync.about.conflictDetail')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
});
