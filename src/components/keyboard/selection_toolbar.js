import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import {deleteBlocks} from '../../editor/block_commands';
import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {BlockMenuButton, getTargetTraits} from '../editor/block_menu_button';
import {useComputed} from '../editor/use_computed';
import {useAnnouncement} from '../hooks/use_announcement';
import {useKeyCommand} from '../hooks/use_key_command';
import {ToolbarButton} from './toolbar_button';

/** Replaces the keyboard while whole blocks are selected. */
export const SelectionToolbar = observer(function SelectionToolbar({
  session,
  actions,
}) {
  const {t} = useTranslation();
  const {view} = session;
  const {canMoveUp, canMoveDown, isEmbed} = useComputed(
    getTargetTraits,
    session,
  );
  const summary = t('editor.selectedCount', {count: view.selectedIds.length});

  useAnnouncement(summary);
  useKeyCommand('escape', view.clearRange);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          view.clearRange();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [view]);

  return (
    <View role="toolbar">
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text variant="rowTitle" aria-live="polite">
            {summary}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t('editor.selectionHint')}
          </Text>
        </View>
        <Button
          variant="plain"
          label={t('common.done')}
          onPress={view.clearRange}
        />
      </View>
      <View style={styles.buttons}>
        {isEmbed && (
          <ToolbarButton
            icon="pencil"
            label={t('editor.blockMenu.edit')}
            onPress={() => actions.editEmbed(view.targetIds[0])}
          />
        )}
        <ToolbarButton
          icon="copy"
          label={t('editor.toolbar.copy')}
          onPress={actions.copySelection}
        />
        <ToolbarButton
          icon="scissors"
          label={t('editor.toolbar.cut')}
          onPress={actions.cutSelection}
        />
        <ToolbarButton
          icon="arrow-up"
          label={t('editor.blockMenu.moveUp')}
          isDisabled={!canMoveUp}
          onPress={() => actions.moveTargets(-1)}
        />
        <ToolbarButton
          icon="arrow-down"
          label={t('editor.blockMenu.moveDown')}
          isDisabled={!canMoveDown}
          onPress={() => actions.moveTargets(1)}
        />
        <ToolbarButton
          icon="trash-2"
          color="danger"
          label={t('editor.blockMenu.delete')}
          onPress={() => session.runCommand(deleteBlocks, view.targetIds)}
        />
        <BlockMenuButton session={session} actions={actions} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 10,
    paddingLeft: 20,
    paddingRight: 10,
  },
  labels: {flex: 1},
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    paddingVertical: 4,
  },
});
