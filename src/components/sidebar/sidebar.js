import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIDEBAR} from '../../theme/tokens';
import {useLiveQuery} from '../hooks/use_live_query';
import {useStore} from '../hooks/use_store';
import {createStyles} from '../hooks/use_theme';
import {showScreen, useCurrentRoute} from '../layout/navigation_ref';
import {SidebarDestinations} from './sidebar_destinations';
import {SidebarHeader} from './sidebar_header';
import {SidebarRow} from './sidebar_row';
import {SidebarTree} from './sidebar_tree';

// In a lower window, such as a phone in landscape, the destinations scroll with the tree.
const MIN_PINNING_HEIGHT = 700;

/** Returns the folder that the route shows, or the folder of its document, else null. */
function useOpenFolderId({documentId, folderId}) {
  const {library} = useStore();
  const loadFolderId = useCallback(async () => {
    const document = documentId && (await library.getDocument(documentId));
    return document?.deletedAt === null ? document.folderId : null;
  }, [library, documentId]);
  const {data: documentFolderId = null} = useLiveQuery(loadFolderId, [
    'document',
  ]);
  return documentId ? documentFolderId : (folderId ?? null);
}

/** The wide layout's navigation. It renders beside the navigator, outside any screen. */
export function Sidebar() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom, left} = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const {name, params = {}} = useCurrentRoute();
  const openFolderId = useOpenFolderId(params);
  const isPinned = height / fontScale >= MIN_PINNING_HEIGHT;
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
      <SidebarHeader folderId={openFolderId} />
      {isPinned && <View style={styles.destinations}>{destinations}</View>}
      <SidebarTree
        header={!isPinned && destinations}
        openDocumentId={params.documentId}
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
