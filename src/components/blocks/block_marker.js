import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {isCheckable} from '../../editor/block_content';
import {MAX_FONT_SCALE} from '../../theme/tokens';
import {Text} from '../controls/text';
import {useBlockScale} from './block_scale';
import {Checkbox} from './checkbox';
import {useBlockTextStyle} from './use_block_text_style';

const MARKER_WIDTH = 22;
const MARKER_GAP = 12;

function getMarkerText({type, content}, ordinal) {
  if (type === 'numbered') {
    return `${ordinal}.`;
  }
  if (type === 'dash') {
    return '–';
  }
  return (content.indent ?? 0) % 2 === 0 ? '•' : '◦';
}

/** The bullet, dash, number or checkbox beside the first line of an item. */
export function BlockMarker({block, ordinal, onToggle}) {
  const scale = useBlockScale();
  const {fontSize, lineHeight} = useBlockTextStyle(block);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const size = {
    minWidth: MARKER_WIDTH * scale,
    height: lineHeight * fontScale,
    marginRight: MARKER_GAP * scale,
  };
  return (
    <View style={[styles.marker, size]}>
      {isCheckable(block) ? (
        <Checkbox block={block} onToggle={onToggle} />
      ) : (
        <Text
          color="accent"
          aria-hidden={block.type !== 'numbered'}
          style={[styles.text, {fontSize, lineHeight}]}>
          {getMarkerText(block, ordinal)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {alignItems: 'center', justifyContent: 'center'},
  text: {fontVariant: ['tabular-nums']},
});
