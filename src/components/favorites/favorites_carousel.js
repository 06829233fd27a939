import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {SCREEN_PADDING} from '../../theme/tokens';
import {getLongPressProps} from '../controls/long_press_props';
import {useServices} from '../hooks/use_services';
import {useFontScale} from '../hooks/use_text_size';
import {DraggableCard} from './draggable_card';
import {FavoriteCard} from './favorite_card';
import {useCardDrag} from './use_card_drag';

const CARD_SIZES = {circle: 136, square: 128, rounded: 128, hexagon: 150};
const CARD_GAP = 12;
// The part of a card that grows with the system text size.
const TEXT_FRACTION = 0.7;
// Cards beyond the first visible one that stay mounted: a wide window and a fling.
const MOUNTED_CARD_COUNT = 8;
const LIFT_MARGIN = 6;

/**
 * A snapping row of favorite cards that a long press reorders. `onMove(id,
 * index)` resolves once `documents` is about to reflect the move.
 */
export function FavoritesCarousel({
  documents,
  shape,
  onMove,
  onRemove,
  onEndReached,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const fontScale = useFontScale();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const [mountedCount, setMountedCount] = useState(MOUNTED_CARD_COUNT);
  const ids = useMemo(
    () => documents.map(document => document.id),
    [documents],
  );
  const size = Math.round(
    CARD_SIZES[shape] * (1 + (fontScale - 1) * TEXT_FRACTION),
  );
  const slotWidth = size + CARD_GAP;
  const rowWidth = ids.length * slotWidth - CARD_GAP;
  const maxScrollX = Math.max(rowWidth + 2 * SCREEN_PADDING - viewportWidth, 0);
  const dragState = useCardDrag({
    ids,
    slotWidth,
    viewportWidth,
    maxScrollX,
    isDragging,
  });
  const {scrollX} = dragState;

  function mountCardsFrom(firstIndex) {
    setMountedCount(count => Math.max(count, firstIndex + MOUNTED_CARD_COUNT));
    if (firstIndex + MOUNTED_CARD_COUNT >= ids.length) {
      onEndReached();
    }
  }

  useAnimatedReaction(
    () => Math.floor(scrollX.get() / slotWidth),
    (firstIndex, previousIndex) => {
      if (previousIndex !== null && firstIndex > previousIndex) {
        scheduleOnRN(mountCardsFrom, firstIndex);
      }
    },
  );

  function startDrag() {
    setIsDragging(true);
    haptics.playLightImpact();
  }

  async function dropCard(id, index) {
    if (ids[index] !== id) {
      await onMove(id, index);
    }
    setIsDragging(false);
  }

  const getCardActions = (id, index) =>
    [
      index > 0 && {
        id: 'moveEarlier',
        title: t('library.favorites.moveEarlier'),
        onPress: () => onMove(id, index - 1),
      },
      index < ids.length - 1 && {
        id: 'moveLater',
        title: t('library.favorites.moveLater'),
        onPress: () => onMove(id, index + 1),
      },
      {
        id: 'remove',
        title: t('library.actions.unfavorite'),
        onPress: () => onRemove(id),
      },
    ].filter(Boolean);

  return (
    <Animated.ScrollView
      ref={dragState.scrollRef}
      testID="favorites"
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={slotWidth}
      decelerationRate="fast"
      scrollEventThrottle={16}
      onScroll={dragState.scrollHandler}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.viewport}
      contentContainerStyle={styles.content}>
      <View style={{width: rowWidth, height: size}}>
        {documents.slice(0, mountedCount).map((document, index) => (
          <DraggableCard
            key={document.id}
            id={document.id}
            index={index}
            slotWidth={slotWidth}
            dragState={dragState}
            onDragStart={startDrag}
            onDrop={dropCard}>
            <FavoriteCard
              document={document}
              shape={shape}
              size={size}
              {...getLongPressProps(getCardActions(document.id, index))}
              onPress={() =>
                navigation.navigate('Editor', {documentId: document.id})
              }
            />
          </DraggableCard>
        ))}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flexGrow: 0,
    marginHorizontal: -SCREEN_PADDING,
    marginVertical: -LIFT_MARGIN,
  },
  content: {paddingHorizontal: SCREEN_PADDING, paddingVertical: LIFT_MARGIN},
});
