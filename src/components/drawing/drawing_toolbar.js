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

/** `onUndo` and `onRedo` are null when there is no step to apply. The groups wrap on a narrow screen. */
export function DrawingToolbar({
  tool,
  color,
  onSelectTool,
  onSelectColor,
  onUndo,
  onRedo,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const minWidth = Math.min(SINGLE_ROW_WIDTH, useWindowDimensions().width - 4);
  return (
    <View role="toolbar" style={[styles.bar, {minWidth}]}>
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
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    width: '100%',
    maxWidth: 440,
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
  group: {flexDirection: 'row'},
  selectedTool: {borderRadius: RADIUS.pill, backgroundColor: colors.accentSoft},
}));
