import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {FlatList, StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BlockScaleContext} from '../blocks/block_scale';
import {useKeyCommand} from '../hooks/use_key_command';
import {Slide} from './slide';
import {SlideControls} from './slide_controls';

const MIN_SCALE = 1.15;
const MAX_SCALE = 2;
// The sum of a window's width and height at which blocks have Reader's size.
const BASE_WINDOW_EXTENT = 940;
const HORIZONTAL_PADDING_RATIO = 0.075;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Pages through `slides` by swipe, buttons and arrow keys. */
export function SlideDeck({slides, title, isLocked}) {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const listRef = useRef(null);
  const [requestedIndex, setIndex] = useState(0);
  const lastIndex = slides.length - 1;
  const index = clampValue(requestedIndex, 0, lastIndex);
  // The list remounts at the current slide when the width changes.
  const [mountState, setMountState] = useState({width, index});
  if (mountState.width !== width) {
    setMountState({width, index});
  }
  const scale = clampValue(
    (width + height) / BASE_WINDOW_EXTENT,
    MIN_SCALE,
    MAX_SCALE,
  );
  const paddingHorizontal = Math.max(
    width * HORIZONTAL_PADDING_RATIO,
    insets.left,
    insets.right,
  );
  // In landscape, the Exit button sits in the side padding and not above the heading.
  const paddingTop = width > height ? height * 0.08 : 56;

  function showSlide(nextIndex) {
    const targetIndex = clampValue(nextIndex, 0, lastIndex);
    setIndex(targetIndex);
    listRef.current.scrollToIndex({index: targetIndex, animated: false});
  }

  // Presentation remotes send either pair of arrows.
  useKeyCommand('arrowLeft', () => showSlide(index - 1), isFocused);
  useKeyCommand('arrowUp', () => showSlide(index - 1), isFocused);
  useKeyCommand('arrowRight', () => showSlide(index + 1), isFocused);
  useKeyCommand('arrowDown', () => showSlide(index + 1), isFocused);

  function followScroll({nativeEvent: {contentOffset, layoutMeasurement}}) {
    // During a rotation, the old list reports offsets for a width that no longer applies.
    if (Math.abs(layoutMeasurement.width - width) < 1) {
      setIndex(Math.round(contentOffset.x / width));
    }
  }

  const renderSlide = ({item, index: slideIndex}) => (
    <View aria-hidden={slideIndex !== index} style={[styles.page, {width}]}>
      <Slide
        slide={item}
        title={title}
        isLocked={isLocked}
        paddingHorizontal={paddingHorizontal}
        paddingTop={paddingTop}
      />
    </View>
  );

  return (
    <BlockScaleContext.Provider value={scale}>
      <FlatList
        key={width}
        ref={listRef}
        testID="slide-deck"
        horizontal
        pagingEnabled
        data={slides}
        renderItem={renderSlide}
        getItemLayout={(data, slideIndex) => ({
          length: width,
          offset: width * slideIndex,
          index: slideIndex,
        })}
        initialScrollIndex={Math.min(mountState.index, lastIndex)}
        initialNumToRender={2}
        windowSize={3}
        onScroll={followScroll}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        style={{marginTop: insets.top}}
        contentContainerStyle={styles.pages}
      />
      <SlideControls
        title={title}
        index={index}
        count={slides.length}
        onShowSlide={showSlide}
        style={{paddingHorizontal, paddingBottom: Math.max(insets.bottom, 16)}}
      />
    </BlockScaleContext.Provider>
  );
}

const styles = StyleSheet.create({
  pages: {height: '100%'},
  page: {height: '100%'},
});
