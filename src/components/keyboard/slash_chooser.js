import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {IconTile} from '../controls/icon_tile';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {getOptionLabel} from '../editor/block_options';
import {useAnnouncement} from '../hooks/use_announcement';
import {useKeyCommand} from '../hooks/use_key_command';
import {createStyles, useTheme} from '../hooks/use_theme';

const MAX_LIST_HEIGHT = 200;
const MIN_OPTION_WIDTH = 150;
const MAX_COLUMN_COUNT = 2;

/**
 * The block chooser that "/" opens above the keyboard. The writer filters it by
 * typing on in the block, and Enter takes the highlighted option.
 */
export function SlashChooser({session, options, onChoose, onClose}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {width, height, fontScale} = useWindowDimensions();
  const columnCount =
    width >= MAX_COLUMN_COUNT * MIN_OPTION_WIDTH * fontScale
      ? MAX_COLUMN_COUNT
      : 1;
  useAnnouncement(t('editor.addBlock'));
  const scrollRef = useRef(null);
  const optionTops = useRef(new Map()).current;
  const [activeId, setActiveId] = useState(null);
  const activeIndex = Math.max(
    0,
    options.findIndex(option => option.id === activeId),
  );
  const activeOption = options[activeIndex];

  useLayoutEffect(() => {
    session.setEnterHandler(() => onChoose(activeOption));
    return () => session.setEnterHandler(null);
  }, [activeOption, onChoose, session]);

  useEffect(() => {
    scrollRef.current.scrollTo({
      y: activeIndex === 0 ? 0 : optionTops.get(activeOption.id),
      animated: false,
    });
  }, [activeIndex, activeOption, optionTops]);

  const moveHighlight = step => () =>
    setActiveId((options[activeIndex + step] ?? activeOption).id);
  useKeyCommand('arrowUp', moveHighlight(-columnCount));
  useKeyCommand('arrowDown', moveHighlight(columnCount));
  useKeyCommand('arrowLeft', moveHighlight(-1));
  useKeyCommand('arrowRight', moveHighlight(1));
  useKeyCommand('escape', onClose);

  return (
    <View>
      <View style={styles.header}>
        <Text
          variant="sectionTitle"
          role="heading"
          aria-live="polite"
          style={styles.title}>
          {t('editor.addBlock')}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          style={styles.hint}>
          {t('editor.filterBlocks')}
        </Text>
        <IconButton
          icon="x"
          size={20}
          color="textSecondary"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        style={{maxHeight: Math.min(MAX_LIST_HEIGHT, height / 5)}}
        contentContainerStyle={styles.options}>
        {options.map(option => (
          <Touchable
            key={option.id}
            aria-selected={option === activeOption}
            onLayout={({nativeEvent}) =>
              optionTops.set(option.id, nativeEvent.layout.y)
            }
            onPress={() => onChoose(option)}
            style={[
              styles.option,
              {width: `${100 / columnCount}%`},
              option === activeOption && styles.activeOption,
            ]}>
            <IconTile
              icon={option.icon}
              tint={colors.cardTints[option.tint]}
              size={32}
            />
            <Text variant="label" style={styles.label}>
              {getOptionLabel(t, option.id)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 20,
    paddingRight: 4,
  },
  title: {flexShrink: 1},
  hint: {flex: 1},
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 12,
    paddingBottom: 8,
  },
  option: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    borderRadius: RADIUS.card,
  },
  activeOption: {backgroundColor: colors.surfaceMuted},
  label: {flex: 1},
}));
