import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {CardSegment} from '../controls/card_segment';

/** A scrolling `header` above one card with a row for each of `items`. */
export function StepList({header, items, renderRow, ...props}) {
  return (
    <FlashList
      data={items}
      ListHeaderComponent={<View style={styles.column}>{header}</View>}
      renderItem={({item, index}) => (
        <View style={styles.column}>
          <CardSegment
            isFirst={index === 0}
            isLast={index === items.length - 1}>
            {renderRow(item)}
          </CardSegment>
        </View>
      )}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN,
  content: {paddingBottom: 20},
});
