import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {useBottomInset} from '../hooks/use_bottom_inset';
import {CardSegment} from './card_segment';
import {LIST_PROPS} from './list_props';

/**
 * A screen's virtualized list: one card with a row for each item of `data`, in
 * the content column. `placeholder` replaces an empty card. Other props reach the FlashList.
 */
export function CardList({
  data,
  renderRow,
  header,
  placeholder,
  footer,
  bottomPadding,
  ...listProps
}) {
  const bottomInset = useBottomInset();
  const renderColumn = content =>
    content ? <View style={styles.column}>{content}</View> : null;
  return (
    <FlashList
      data={data}
      renderItem={({item, index}) =>
        renderColumn(
          <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
            {renderRow(item)}
          </CardSegment>,
        )
      }
      ListHeaderComponent={renderColumn(header)}
      ListEmptyComponent={renderColumn(placeholder)}
      ListFooterComponent={renderColumn(footer)}
      {...LIST_PROPS}
      contentContainerStyle={{paddingBottom: bottomPadding ?? bottomInset + 24}}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({column: CONTENT_COLUMN});
