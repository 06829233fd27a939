import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {isAscendingByDefault, SORT_FIELDS} from '../../utils/library_sorting';
import {Chip} from '../controls/chip';
import {Menu} from '../controls/menu';
import {useStore} from '../hooks/use_store';
import {useLibraryAction} from './use_library_action';

function getDirectionKey(sortField, isAscending) {
  if (sortField === 'title') {
    return isAscending ? 'library.sort.ascending' : 'library.sort.descending';
  }
  return isAscending ? 'library.sort.oldestFirst' : 'library.sort.newestFirst';
}

export const SortMenu = observer(function SortMenu() {
  const {t} = useTranslation();
  const {library} = useStore();
  const runAction = useLibraryAction();
  const {sortField, isAscending} = library;
  const fieldLabel = t(`library.sort.fields.${sortField}`);
  const actions = [
    ...SORT_FIELDS.map(field => ({
      id: field,
      title: t(`library.sort.fields.${field}`),
      isSelected: field === sortField,
      onPress: () =>
        field !== sortField && runAction(() => library.setSort(field)),
    })),
    ...[isAscendingByDefault(sortField), !isAscendingByDefault(sortField)].map(
      isOptionAscending => ({
        id: isOptionAscending ? 'ascending' : 'descending',
        title: t(getDirectionKey(sortField, isOptionAscending)),
        icon: isOptionAscending ? 'arrow-up' : 'arrow-down',
        isSelected: isOptionAscending === isAscending,
        onPress: () =>
          runAction(() => library.setSort(sortField, isOptionAscending)),
      }),
    ),
  ];
  return (
    <Menu
      title={t('library.sort.title')}
      accessibilityLabel={t('library.sort.label', {
        field: fieldLabel,
        direction: t(getDirectionKey(sortField, isAscending)),
      })}
      actions={actions}>
      <Chip icon={isAscending ? 'arrow-up' : 'arrow-down'} label={fieldLabel} />
    </Menu>
  );
});
