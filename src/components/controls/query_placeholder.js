import {useTranslation} from 'react-i18next';
import {EmptyState} from './empty_state';
import {Spinner} from './spinner';

/** Stands in for a live or paged `query` without a result: a spinner, or its error with Retry. */
export function QueryPlaceholder({query}) {
  const {t} = useTranslation();
  if (!query.error) {
    return <Spinner />;
  }
  return (
    <EmptyState
      icon="circle-alert"
      title={t('common.loadFailed')}
      message={t('common.loadFailedDetail')}
      action={{label: t('common.retry'), onPress: query.reload}}
    />
  );
}
