import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {formatNumber, formatRelativeTime} from '../../i18n/formatting';
import {MAX_COUNTED_CHANGES} from '../../utils/sync_transfer';
import {Card} from '../controls/card';
import {Row} from '../controls/row';
import {useStore} from '../hooks/use_store';

function describeCount(count, t) {
  if (count > MAX_COUNTED_CHANGES) {
    return t('sync.manyChanges', {limit: formatNumber(MAX_COUNTED_CHANGES)});
  }
  return count > 0 ? formatNumber(count) : t('sync.noChanges');
}

export const ProgressCard = observer(function ProgressCard() {
  const {t} = useTranslation();
  const {lastSyncedAt, waitingCount} = useStore().sync;
  return (
    <Card>
      <Row
        icon="clock"
        title={t('sync.lastSynced')}
        value={
          lastSyncedAt === null
            ? t('sync.never')
            : formatRelativeTime(lastSyncedAt)
        }
      />
      <Row
        icon="cloud-upload"
        title={t('sync.waitingChanges')}
        value={describeCount(waitingCount, t)}
      />
    </Card>
  );
});
