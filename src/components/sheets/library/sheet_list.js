import {FlashList} from '@shopify/flash-list';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {SCREEN_PADDING} from '../../../theme/tokens';
import {CardSegment} from '../../controls/card_segment';
import {LIST_PROPS} from '../../controls/list_props';

const ROW_HEIGHT = 52;
const MAX_WINDOW_FRACTION = 0.6;

/** A virtualized card of rows inside a Sheet, tall enough for `rowCount` rows where they fit. */
export function SheetList({
  data,
  rowCount = data.length,
  renderRow,
  ...listProps
}) {
  const {height: windowHeight, fontScale} = useWindowDimensions();
  const height = Math.min(
    rowCount * ROW_HEIGHT * fontScale + SCREEN_PADDING,
    windowHeight * MAX_WINDOW_FRACTION,
  );
  return (
    <View style={[styles.container, {height}]}>
      <FlashList
        data={data}
        renderItem={({item, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
            {renderRow(item)}
          </CardSegment>
        )}
        renderScrollComponent={ScrollView}
        {...LIST_PROPS}
        keyboardDismissMode="none"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1},
  content: {paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING},
});
