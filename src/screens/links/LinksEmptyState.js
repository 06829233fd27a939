import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/controls/empty_state';
import {ScrollContent} from '../../components/layout/scroll_content';

const ICONS = {
  all: 'link',
  toSee: 'check-check',
  seen: 'eye',
  filtered: 'search',
};

export function LinksEmptyState({
  status,
  isFiltered,
  onAddLink,
  onClearFilter,
}) {
  const {t} = useTranslation();
  const kind = isFiltered ? 'filtered' : (status ?? 'all');
  return (
    <ScrollContent>
      <EmptyState
        icon={ICONS[kind]}
        title={t(`links.empty.${kind}.title`)}
        message={t(`links.empty.${kind}.message`)}
        action={
          isFiltered
            ? {
                label: t('links.clearFilter'),
                variant: 'secondary',
                onPress: onClearFilter,
              }
            : {label: t('links.addByHand'), icon: 'plus', onPress: onAddLink}
        }
      />
    </ScrollContent>
  );
}
