import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useKeyCommand} from '../../components/hooks/use_key_command';
import {useNewDocument} from '../../components/hooks/use_new_document';
import {useWideLayout} from '../../components/hooks/use_wide_layout';
import {showTab, useCurrentRoute} from '../../components/layout/navigation_ref';
import {Sidebar} from '../../components/sidebar/sidebar';
import {ROUTES} from './routes';

/**
 * The frame around the screens: the sidebar on wide windows, and the app-wide
 * key commands. The screens keep their position in the tree at every width,
 * so that rotating or resizing remounts nothing.
 */
export function Workspace({children}) {
  const {name, params} = useCurrentRoute();
  const openNewDocument = useNewDocument();
  const isWide = useWideLayout();
  const isFullScreen = ROUTES.some(
    route => route.name === name && route.options?.isFullScreen,
  );

  const hasSidebar = isWide && !isFullScreen;
  const insets = useSafeAreaInsets();
  // The sidebar covers the left inset.
  const screenInsets = useMemo(
    () => (hasSidebar ? {...insets, left: 0} : insets),
    [hasSidebar, insets],
  );

  useKeyCommand(
    'search',
    () => showTab('Search', {focusesField: true}),
    !isFullScreen,
  );
  useKeyCommand(
    'newDocument',
    () => openNewDocument({folderId: params?.folderId}),
    !isFullScreen,
  );

  return (
    <View style={styles.workspace}>
      {isWide && (
        <View
          aria-hidden={isFullScreen}
          style={[styles.sidebar, isFullScreen && styles.hidden]}>
          <Sidebar />
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>
        <View style={styles.screens}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: {flex: 1, flexDirection: 'row'},
  sidebar: {flexDirection: 'row'},
  // Clipped rather than unmounted, so that its folders stay expanded. Under
  // display: 'none' its rows would have no height, and FlashList would mount them all.
  hidden: {width: 0, overflow: 'hidden'},
  screens: {flex: 1},
});
