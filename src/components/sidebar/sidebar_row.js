import {View} from 'react-native';
import {FONTS, MIN_TOUCH_TARGET, RADIUS} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';
import {getIndentWidth} from '../library/indentation';

const PADDING = 12;

/** One line of the sidebar. Without `onPress` it is a placeholder of the same height. */
export function SidebarRow({
  icon,
  label,
  detail,
  depth = 0,
  isSelected = false,
  isMuted = false,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const paddingLeft = PADDING + getIndentWidth(depth);
  if (!onPress) {
    return (
      <View aria-hidden style={[styles.row, {paddingLeft}]}>
        <Icon name={icon} size={19} color="border" />
        <Text style={[styles.label, styles.placeholder]}> </Text>
      </View>
    );
  }
  const restingColor = isMuted ? 'textSecondary' : 'text';
  const color = isSelected ? 'accent' : restingColor;
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={detail || undefined}
      aria-selected={isSelected}
      onPress={onPress}
      pressedStyle={styles.pressed}
      {...props}
      style={[styles.row, {paddingLeft}, isSelected && styles.selected]}>
      <Icon name={icon} size={19} color={color} />
      <Text
        color={color}
        numberOfLines={1}
        style={[styles.label, isSelected && styles.selectedLabel]}>
        {label}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: 10,
    paddingHorizontal: PADDING,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  pressed: {backgroundColor: colors.border},
  selected: {backgroundColor: colors.accentSoft},
  label: {flex: 1, fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20},
  placeholder: {
    maxWidth: '60%',
    borderRadius: RADIUS.control,
    backgroundColor: colors.border,
  },
  selectedLabel: {fontFamily: FONTS.bold},
}));
