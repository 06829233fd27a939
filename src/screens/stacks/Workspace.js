import {StyleSheet, View} from 'react-native';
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
      {isWide && !isFullScreen && <Sidebar />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: {flex: 1, flexDirection: 'row'},
  screens: {flex: 1},
});
