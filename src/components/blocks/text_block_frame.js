import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {LIST_TYPES} from '../../utils/block_types';
import {createStyles} from '../hooks/use_theme';
import {BlockMarker} from './block_marker';
import {useBlockScale} from './block_scale';
import {DueDayChip} from './due_day_chip';

const INDENT_WIDTH = 24;
const HEADING_TOP_PADDINGS = {1: 18, 2: 14, 3: 10};
const VERTICAL_PADDINGS = {
  paragraph: 5,
  heading: 4,
  checklist: 6,
  task: 6,
  quote: 7,
  code: 7,
};
const LIST_ITEM_PADDING = 3;

function getSpacing({type, content}, scale) {
  const padding = VERTICAL_PADDINGS[type] ?? LIST_ITEM_PADDING;
  return {
    paddingTop:
      (type === 'heading' ? HEADING_TOP_PADDINGS[content.level] : padding) *
      scale,
    paddingBottom: padding * scale,
    paddingLeft: (content.indent ?? 0) * INDENT_WIDTH * scale,
  };
}

/**
 * The spacing, marker and decoration around the text of a block. `children`
 * keep their position in the tree for every type, so an input stays mounted
 * when its block changes type.
 */
export function TextBlockFrame({
  block,
  ordinal,
  onToggle,
  onPressDueDay,
  children,
}) {
  const styles = useStyles();
  const scale = useBlockScale();
  const {type, content} = block;
  return (
    <View style={[styles.row, getSpacing(block, scale)]}>
      {(LIST_TYPES.has(type) || type === 'task') && (
        <BlockMarker block={block} ordinal={ordinal} onToggle={onToggle} />
      )}
      <View
        collapsable={false}
        style={[
          styles.body,
          type === 'quote' && styles.quote,
          type === 'code' && styles.code,
        ]}>
        {children}
        {type === 'task' && (
          <DueDayChip content={content} onPress={onPressDueDay} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row'},
  body: {flex: 1},
  quote: {paddingLeft: 14, borderLeftWidth: 3, borderLeftColor: colors.accent},
  code: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
