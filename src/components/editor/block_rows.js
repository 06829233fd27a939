import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {View} from 'react-native';
import {useCachedTranslation} from '../hooks/use_cached_translation';
import {EditorRow} from './editor_row';
import {useRowWindow} from './use_row_window';

/** The rows near the viewport, between spacers. Scrolling and editing render these, and not their scroll view. */
export const BlockRows = observer(function BlockRows({
  session,
  actions,
  scroller,
  dragHandlers,
  highlightedId,
}) {
  const t = useCachedTranslation();
  const {view} = session;
  const {outline, activeId, focusedId, selectedIds, range} = view;
  const {items, nearbyBlockIds} = useRowWindow(view, scroller);
  const list = useMemo(
    () => ({t, session, actions, scroller, dragHandlers, nearbyBlockIds}),
    [t, session, actions, scroller, dragHandlers, nearbyBlockIds],
  );

  const selectedIdSet = new Set(selectedIds);
  let spacerCount = 0;
  return items.map(({id, spacerHeight}) =>
    id ? (
      <EditorRow
        key={view.rowKeys.get(id)}
        list={list}
        blockId={id}
        ordinal={outline.getOrdinal(id)}
        summary={outline.getSummary(id)}
        isFocused={id === focusedId}
        isOnlyRow={outline.ids.length === 1}
        isSelecting={Boolean(range)}
        isSelected={selectedIdSet.has(id)}
        isHighlighted={id === highlightedId}
        hasHandle={id === activeId && outline.ids.length > 1}
      />
    ) : (
      <View
        key={`spacer-${(spacerCount += 1)}-${spacerHeight}`}
        style={{height: spacerHeight}}
      />
    ),
  );
});
