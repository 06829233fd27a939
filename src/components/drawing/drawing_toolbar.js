import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {MIN_TOUCH_TARGET, RADIUS} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {createStyles} from '../hooks/use_theme';
import {ColorSwatch} from './color_swatch';
import {PEN_COLORS} from './palette';

const TOOLS = [
  {name: 'pen', icon: 'pen-line'},
  {name: 'eraser', icon: 'eraser'},
];
// Eight targets and the border.
const SINGLE_ROW_WIDTH = 8 * MIN_TOUCH_TARGET + 2;

/** `onUndo` and `onRedo` are null when there is no step to apply. On a narrow screen the colors take a second row. */
export const DrawingToolbar = memo(function DrawingToolbar({
  tool,
  color,
  onSelectTool,
  onSelectColor,
  onUndo,
  onRedo,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_WIDTH + 4;
  const colorGroup = (
    <View role="radiogroup" style={styles.group}>
      {PEN_COLORS.map(({name, value}) => (
        <ColorSwatch
          key={name}
          color={value}
          label={t(`blocks.drawing.colors.${name}`)}
          isSelected={tool === 'pen' && color === value}
          onPress={() => onSelectColor(value)}
        />
      ))}
    </View>
  );
  return (
    <View
      role="toolbar"
      style={[styles.bar, isSingleRow ? styles.singleRow : styles.twoRows]}>
      <View role="radiogroup" style={styles.group}>
        {TOOLS.map(({name, icon}) => (
          <IconButton
            key={name}
            role="radio"
            aria-checked={tool === name}
            icon={icon}
            color={tool === name ? 'accent' : 'text'}
            label={t(`blocks.drawing.${name}`)}
            onPress={() => onSelectTool(name)}
            style={tool === name && styles.selectedTool}
          />
        ))}
      </View>
      {isSingleRow && colorGroup}
      <View style={styles.group}>
        <IconButton
          icon="undo-2"
          label={t('common.undo')}
          isDisabled={!onUndo}
          onPress={onUndo}
        />
        <IconButton
          icon="redo-2"
          label={t('blocks.drawing.redo')}
          isDisabled={!onRedo}
          onPress={onRedo}
        />
      </View>
      {!isSingleRow && colorGroup}
    </View>
  );
});

const useStyles = createStyles(({colors}) => ({
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingVertical: 4,
    borderRadius: 27,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  singleRow: {width: '100%', minWidth: SINGLE_ROW_WIDTH, maxWidth: 440},
  twoRows: {width: 5 * MIN_TOUCH_TARGET, justifyContent: 'center'},
  group: {flexDirection: 'row'},
  selectedTool: {borderRadius: RADIUS.pill, backgroundColor: colors.accentSoft},
}));
