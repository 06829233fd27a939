import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {isTextBlock} from '../../editor/block_content';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {EmbedBlock} from '../blocks/embed_block';
import {createStyles} from '../hooks/use_theme';
import {ConflictBar} from '../sync/conflict_bar';
import {describeBlock} from './block_options';
import {ChecklistFooter} from './checklist_footer';
import {DragHandle} from './drag_handle';
import {TextRow} from './text_row';

/** One block. `list` holds what all rows share, and keeps its identity. */
export const EditorRow = observer(function EditorRow({
  list,
  blockId,
  ordinal,
  summary,
  isFocused,
  isOnlyRow,
  isSelecting,
  isSelected,
  isHighlighted,
  hasHandle,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {session, actions, scroller, dragHandlers, nearbyBlockIds} = list;
  const block = session.view.getBlock(blockId);
  if (!block) {
    return null;
  }

  return (
    <View
      style={[
        CONTENT_COLUMN,
        isSelected && styles.selected,
        isHighlighted && styles.highlighted,
      ]}
      collapsable={false}
      onLayout={({nativeEvent}) =>
        scroller.handleRowLayout(blockId, nativeEvent.layout.height)
      }>
      <View aria-hidden={isSelecting} collapsable={false}>
        {isTextBlock(block) ? (
          <TextRow
            session={session}
            block={block}
            ordinal={ordinal}
            isFocused={isFocused}
            isOnlyRow={isOnlyRow}
            onPressDueDay={actions.pickDueDay}
          />
        ) : (
          <EmbedBlock
            block={block}
            nearbyBlockIds={nearbyBlockIds}
            onEdit={() => actions.editEmbed(blockId)}
            onLongPress={() => actions.selectBlock(blockId)}
          />
        )}
        {Boolean(block.content.conflictOf) && <ConflictBar block={block} />}
        {summary && <ChecklistFooter summary={summary} actions={actions} />}
      </View>
      {isSelecting && (
        <Pressable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('editor.selectBlockNamed', {
            name: describeBlock(t, block),
          })}
          onPress={() => actions.extendSelection(blockId)}
          style={({pressed}) => [
            StyleSheet.absoluteFill,
            pressed && styles.selected,
          ]}
        />
      )}
      {hasHandle && (
        <DragHandle
          blockId={blockId}
          dragHandlers={dragHandlers}
          isProminent={isSelecting}
          onPress={isSelecting ? actions.extendSelection : actions.selectBlock}
          onMove={actions.moveTargets}
          style={block.type === 'heading' && styles.headingHandle}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({colors}) => ({
  selected: {backgroundColor: `${colors.accent}26`},
  headingHandle: {marginTop: 12},
  highlighted: {backgroundColor: colors.highlight},
}));
