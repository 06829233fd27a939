import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {QueryPlaceholder} from '../controls/query_placeholder';
import {SectionHeader} from '../controls/section_header';
import {usePagedQuery} from '../hooks/use_paged_query';
import {useStore} from '../hooks/use_store';
import {useLibraryAction} from '../library/use_library_action';
import {FavoritesCarousel} from './favorites_carousel';

/** Home's favorites, for a column with the screen's padding. Without any it renders nothing. */
export const FavoritesSection = observer(function FavoritesSection() {
  const {t} = useTranslation();
  const {library, settings} = useStore();
  const runAction = useLibraryAction();
  const query = usePagedQuery(library.listFavorites, ['document', 'block']);

  if (!query.rows?.length) {
    return query.error && <QueryPlaceholder query={query} />;
  }

  // The database queue is ordered, so this read resolves after the live query's.
  const moveFavorite = (id, index) =>
    runAction(async () => {
      await library.moveFavorite(id, index);
      await library.getDocument(id);
    });

  return (
    <>
      <SectionHeader title={t('library.favorites.title')} />
      <FavoritesCarousel
        documents={query.rows}
        shape={settings.cardShape}
        onMove={moveFavorite}
        onRemove={id => runAction(() => library.toggleFavorite(id))}
        onEndReached={query.loadMore}
      />
    </>
  );
});
