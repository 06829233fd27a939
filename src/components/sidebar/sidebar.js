import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIDEBAR} from '../../theme/tokens';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';
import {useFitsHeight} from '../hooks/use_text_size';
import {createStyles} from '../hooks/use_theme';
import {showScreen, useCurrentRoute} from '../layout/navigation_ref';
import {SidebarDestinations} from './sidebar_destinations';
import {SidebarHeader} from './sidebar_header';
import {SidebarRow} from './sidebar_row';
import {SidebarTree} from './sidebar_tree';

// In a lower window, such as a phone in landscape, the destinations scroll with the tree.
const MIN_PINNING_HEIGHT = 700;

/** Returns the {id, folderId, offset} of the open document, or null. It lags a query behind `documentId`. */
function useDocumentPosition(documentId) {
  const {library} = useStore();
  const loadPosition = useCallback(
    async () => documentId && library.getDocumentPosition(documentId),
    [library, documentId],
  );
  return useLiveQuery(loadPosition, ['filing']).data ?? null;
}

/** The wide layout's navigation. It renders beside the navigator, outside any screen. */
export function Sidebar() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom, left} = useSafeAreaInsets();

  const {name, params = {}} = useCurrentRoute();
  const openPosition = useDocumentPosition(params.documentId);
  const openFolderId =
    (params.documentId ? openPosition?.folderId : params.folderId) ?? null;
  const isPinned = useFitsHeight(MIN_PINNING_HEIGHT);
  const destinations = <SidebarDestinations routeName={name} />;
  return (
    <View
      role="navigation"
      testID="sidebar"
      style={[
        styles.sidebar,
        {
          width: SIDEBAR.width + left,
          paddingTop: top,
          paddingBottom: bottom,
          paddingLeft: left,
        },
      ]}>
      <SidebarHeader folderId={openFolderId} isSelected={name === 'Settings'} />
      {isPinned && <View style={styles.destinations}>{destinations}</View>}
      <SidebarTree
        header={!isPinned && destinations}
        openDocumentId={params.documentId}
        openPosition={openPosition}
        openFolderId={openFolderId}
      />
      <View style={styles.footer}>
        <SidebarRow
          icon="trash-2"
          label={t('library.trash.title')}
          isMuted
          isSelected={name === 'Trash'}
          onPress={() => showScreen('Trash')}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, scheme}) => ({
  sidebar: {
    backgroundColor: scheme === 'dark' ? colors.surface : colors.surfaceMuted,
  },
  destinations: {
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  footer: {paddingVertical: 6, borderTopWidth: 1, borderColor: colors.border},
}));
