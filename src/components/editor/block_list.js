import {reaction} from 'mobx';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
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
import {BlockRows} from './block_rows';
import {DragOverlay} from './drag_overlay';
import {EditorTitle} from './editor_title';
import {ListScroller} from './list_scroller';
import {useBlockDrag} from './use_block_drag';

const CARET_MARGIN = 16;
const HIGHLIGHT_DURATION_MS = 1800;
const SCROLL_ANCHORING = {minIndexForVisible: 0};

/** The page: title, blocks and backlinks. It opens at `openedBlockId`, and keeps the caret above `barHeight`. */
export function BlockList({session, actions, openedBlockId, barHeight}) {
  const {t} = useTranslation();
  const {view, documentId} = session;
  const {height: viewportHeight} = useWindowDimensions();
  const [scroller] = useState(() => new ListScroller({view, viewportHeight}));
  const {drag, dragHandlers} = useBlockDrag(session, scroller);
  const [highlightedId, setHighlightedId] = useState(null);
  const keyboardHeight = useKeyboardState(state => state.height);
  scroller.coveredHeight = Math.max(0, keyboardHeight - useBottomInset());

  useEffect(() => scroller.stopReveal, [scroller]);

  useEffect(
    () =>
      reaction(
        () => view.revealRequest,
        ({blockId}) => scroller.revealRow(blockId),
      ),
    [scroller, view],
  );

  // Short rows grow to a touch target while blocks are selected.
  useEffect(
    () =>
      reaction(
        () => view.range,
        (range, previousRange) => {
          if (!range || !previousRange) {
            scroller.holdRow([(range ?? previousRange).headId, view.topRowId]);
          }
        },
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

  return (
    <View
      style={styles.container}
      onLayout={({nativeEvent}) =>
        scroller.resizeViewport(nativeEvent.layout.height, view.activeId)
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
        onContentSizeChange={scroller.handleContentSize}>
        <View
          style={[CONTENT_COLUMN, styles.header]}
          onLayout={({nativeEvent}) => {
            scroller.headerHeight = nativeEvent.layout.height;
          }}>
          <EditorTitle session={session} />
          <DocumentChips documentId={documentId} />
        </View>
        <BlockRows
          session={session}
          actions={actions}
          scroller={scroller}
          dragHandlers={dragHandlers}
          highlightedId={highlightedId}
        />
        <View style={CONTENT_COLUMN}>
          <Backlinks documentId={documentId} />
        </View>
        <Pressable
          role="button"
          aria-label={t('editor.continueWriting')}
          style={styles.endArea}
          onPress={() => (view.range ? view.clearRange() : continueWriting())}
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
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {flexGrow: 1},
  header: {paddingBottom: 6},
  endArea: {flexGrow: 1, minHeight: 180},
});
