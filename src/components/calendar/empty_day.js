import {useTranslation} from 'react-i18next';
import {Card} from '../controls/card';
import {EmptyState} from '../controls/empty_state';
import {Row} from '../controls/row';

/** `isCompact` is for the space beneath a month grid. */
export function EmptyDay({isCompact, onCreateDocument}) {
  const {t} = useTranslation();
  return isCompact ? (
    <Card>
      <Row title={t('calendar.emptyDay')} titleColor="textSecondary" />
      <Row
        icon="square-pen"
        title={t('common.newDocument')}
        titleColor="accent"
        onPress={onCreateDocument}
      />
    </Card>
  ) : (
    <EmptyState
      icon="calendar"
      title={t('calendar.emptyDay')}
      message={t('calendar.emptyDayDetail')}
      action={{
        label: t('common.newDocument'),
        icon: 'square-pen',
        onPress: onCreateDocument,
      }}
    />
  );
}
