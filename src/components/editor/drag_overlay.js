import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {CONTENT_COLUMN, RADIUS} from '../../theme/tokens';
import {Text} from '../controls/text';
import {createStyles} from '../hooks/use_theme';
import {describeBlock} from './block_options';

// The card is offset upward, so that it covers neither the finger nor the drop line.
const CARD_OFFSET = 52;

/** The line where dragged blocks will land, and a card for them that follows the finger. */
export function DragOverlay({view, drag, translationY}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {blockIds, startY, lineY} = drag;
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{translateY: startY + translationY.get() - CARD_OFFSET}],
  }));
  const block = view.blocks.get(blockIds[0]);

  return (
    <View aria-hidden style={styles.overlay}>
      <View style={CONTENT_COLUMN}>
        <View style={[styles.line, {transform: [{translateY: lineY - 1}]}]} />
        <Animated.View style={[styles.card, cardStyle]}>
          <Text variant="rowLabel" numberOfLines={1}>
            {blockIds.length === 1 && block
              ? describeBlock(t, block)
              : t('editor.selectedCount', {count: blockIds.length})}
          </Text>
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  overlay: {
    ...StyleSheet.absoluteFillObject,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  line: {height: 3, borderRadius: 2, backgroundColor: colors.accent},
  card: {
    alignSelf: 'flex-end',
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
