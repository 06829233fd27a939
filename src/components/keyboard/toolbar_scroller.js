import {useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Icon} from '../controls/icon';
import {createStyles} from '../hooks/use_theme';

/** The scrolling part of a toolbar. A chevron at its edge shows that more buttons follow. */
export function ToolbarScroller({children}) {
  const styles = useStyles();
  const metrics = useRef({offset: 0, width: 0, contentWidth: 0}).current;
  const [hasMore, setHasMore] = useState(false);

  function updateMetrics(fields) {
    const {offset, width, contentWidth} = Object.assign(metrics, fields);
    setHasMore(contentWidth - offset - width > 1);
  }

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({nativeEvent}) =>
          updateMetrics({width: nativeEvent.layout.width})
        }
        onContentSizeChange={contentWidth => updateMetrics({contentWidth})}
        onScroll={({nativeEvent}) =>
          updateMetrics({offset: nativeEvent.contentOffset.x})
        }>
        {children}
      </ScrollView>
      <View aria-hidden style={[styles.edge, hasMore && styles.coveringEdge]}>
        {hasMore && (
          <Icon name="chevron-right" size={14} color="textSecondary" />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {flex: 1},
  edge: {
    position: 'absolute',
    top: 8,
    bottom: 8,
    right: 0,
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: colors.border,
    pointerEvents: 'none',
  },
  coveringEdge: {backgroundColor: colors.surface},
}));
