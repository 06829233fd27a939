import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {View} from 'react-native';
import {getListOrdinals} from '../../utils/list_ordinals';
import {useNearbyBlocks} from '../blocks/use_nearby_blocks';
import {LIST_PROPS} from '../controls/list_props';
import {ReadOnlyBlock} from './read_only_block';

const VIEWABILITY_CONFIG = {minimumViewTime: 0};

const getBlockId = block => block.id;
const getBlockType = block => block.type;

/** The scrolling blocks of Reader or of one slide. `header`, `footer` and each row sit in `columnStyle`. */
export function ReadOnlyBlockList({
  blocks,
  isLocked,
  resolvesConflicts = false,
  header,
  footer,
  columnStyle,
  ...listProps
}) {
  const ordinals = useMemo(() => getListOrdinals(blocks), [blocks]);
  const blockIds = useMemo(() => blocks.map(getBlockId), [blocks]);
  const {nearbyBlockIds, setVisibleRange} = useNearbyBlocks(blockIds);

  function trackViewableItems({viewableItems}) {
    if (viewableItems.length > 0) {
      setVisibleRange(viewableItems[0].index, viewableItems.at(-1).index);
    }
  }

  // The key keeps a recycled cell from showing the state of its previous block.
  const renderBlock = ({item}) => (
    <View style={columnStyle}>
      <ReadOnlyBlock
        key={item.id}
        block={item}
        ordinal={ordinals.get(item.id)}
        nearbyBlockIds={nearbyBlockIds}
        isLocked={isLocked}
        resolvesConflicts={resolvesConflicts}
      />
    </View>
  );

  return (
    <FlashList
      data={blocks}
      keyExtractor={getBlockId}
      getItemType={getBlockType}
      renderItem={renderBlock}
      ListHeaderComponent={<View style={columnStyle}>{header}</View>}
      ListFooterComponent={<View style={columnStyle}>{footer}</View>}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={trackViewableItems}
      {...LIST_PROPS}
      {...listProps}
    />
  );
}
