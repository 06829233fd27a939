import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import {continueAtEnd} from '../../editor/text_commands';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {Backlinks} from '../blocks/backlinks';
import {useBottomInset} from '../hooks/use_bottom_inset';
import {DocumentChips} from '../library/document_chips';
import {DragOverlay} from './drag_overlay';
import {EditorRow} from './editor_row';
import {EditorTitle} from './editor_title';
import {useBlockDrag} from './use_block_drag';
import {useRowWindow} from './use_row_window';

const CARET_MARGIN = 16;
const HIGHLIGHT_DURATION_MS = 1800;
const SCROLL_ANCHORING = {minIndexForVisible: 0};

/** The page: title, blocks and backlinks. It opens at `openedBlockId`, and keeps the caret above `barHeight`. */
export const BlockList = observer(function BlockList({
  session,
  actions,
  openedBlockId,
  barHeight,
}) {
  const {t} = useTranslation();
  const {view, documentId} = session;
  const {outline, focusedId, selectedIds, range} = view;
  const handleId = range?.headId ?? focusedId;
  const {scroller, items, nearbyBlockIds} = useRowWindow(view, [handleId]);
  const {drag, dragHandlers} = useBlockDrag(session, scroller);
  const [highlightedId, setHighlightedId] = useState(null);
  const list = useMemo(
    () => ({session, actions, scroller, dragHandlers, nearbyBlockIds}),
    [session, actions, scroller, dragHandlers, nearbyBlockIds],
  );
  const keyboardHeight = useKeyboardState(state => state.height);
  scroller.coveredHeight = Math.max(0, keyboardHeight - useBottomInset());

  useEffect(
    () =>
      reaction(
        () => view.revealRequest,
        ({blockId}) => scroller.revealRow(blockId),
      ),
    [scroller, view],
  );

  useEffect(() => {
    if (openedBlockId) {
      scroller.revealRow(openedBlockId, {isCentered: true});
      setHighlightedId(openedBlockId);
      const timer = setTimeout(
        () => setHighlightedId(null),
        HIGHLIGHT_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [openedBlockId, scroller]);

  function continueWriting() {
    // Android's Back hides the keyboard and leaves the input focused.
    if (view.hasFocus && keyboardHeight === 0) {
      KeyboardController.setFocusTo('current');
    }
    session.runCommand(continueAtEnd);
  }

  const selectedIdSet = new Set(selectedIds);
  let spacerCount = 0;
  const renderItem = ({id, spacerHeight}) =>
    id ? (
      <EditorRow
        key={view.rowKeys.get(id)}
        list={list}
        blockId={id}
        ordinal={outline.ordinals.get(id)}
        summary={outline.summaries.get(id)}
        isFocused={id === focusedId}
        isOnlyRow={outline.ids.length === 1}
        isSelecting={Boolean(range)}
        isSelected={selectedIdSet.has(id)}
        isHighlighted={id === highlightedId}
        hasHandle={id === handleId && outline.ids.length > 1}
      />
    ) : (
      <View
        key={`spacer-${(spacerCount += 1)}-${spacerHeight}`}
        style={{height: spacerHeight}}
      />
    );

  return (
    <View
      style={styles.container}
      onLayout={({nativeEvent}) =>
        scroller.resizeViewport(nativeEvent.layout.height, handleId)
      }>
      <KeyboardAwareScrollView
        ref={scrollView => {
          scroller.scrollView = scrollView;
        }}
        testID="editorScroll"
        bottomOffset={barHeight + CARET_MARGIN}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="always"
        keyboardDismissMode="interactive"
        removeClippedSubviews={false}
        scrollEnabled={!drag}
        // Rows above an opened block are measured only on the way up.
        maintainVisibleContentPosition={
          openedBlockId ? SCROLL_ANCHORING : undefined
        }
        contentContainerStyle={styles.content}
        onScroll={({nativeEvent}) =>
          scroller.handleScroll(nativeEvent.contentOffset.y)
        }
        onScrollBeginDrag={scroller.stopReveal}
        onContentSizeChange={scroller.scheduleReveal}>
        <View
          style={[CONTENT_COLUMN, styles.header]}
          onLayout={({nativeEvent}) => {
            scroller.headerHeight = nativeEvent.layout.height;
          }}>
          <EditorTitle session={session} />
          <DocumentChips documentId={documentId} />
        </View>
        {items.map(renderItem)}
        <View style={CONTENT_COLUMN}>
          <Backlinks documentId={documentId} />
        </View>
        <Pressable
          role="button"
          aria-label={t('editor.continueWriting')}
          style={styles.endArea}
          onPress={range ? view.clearRange : continueWriting}
        />
      </KeyboardAwareScrollView>
      {drag && (
        <DragOverlay
          view={view}
          drag={drag}
          translationY={dragHandlers.translationY}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {flexGrow: 1},
  header: {paddingBottom: 6},
  endArea: {flexGrow: 1, minHeight: 180},
});
