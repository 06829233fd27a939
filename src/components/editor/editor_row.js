import {observer} from 'mobx-react';
import {Pressable, StyleSheet, View} from 'react-native';
import {isTextBlock} from '../../editor/block_content';
import {CONTENT_COLUMN, MIN_TOUCH_TARGET} from '../../theme/tokens';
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
  const styles = useStyles();
  const {t, session, actions, scroller, dragHandlers, nearbyBlockIds} = list;
  const block = session.view.getBlock(blockId);
  if (!block) {
    return null;
  }

  return (
    <View
      style={[
        CONTENT_COLUMN,
        isSelecting && styles.selectable,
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
            t={t}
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
          style={
            block.type === 'heading'
              ? styles.headingHandle
              : isSelecting && styles.selectionHandle
          }
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({colors}) => ({
  selectable: {minHeight: MIN_TOUCH_TARGET, justifyContent: 'center'},
  selected: {backgroundColor: `${colors.accent}26`},
  headingHandle: {marginTop: 12},
  selectionHandle: {marginTop: 4},
  highlighted: {backgroundColor: colors.highlight},
}));
