import {isValidElement} from 'react';
import {View} from 'react-native';
import {formatNumber} from '../../i18n/formatting';
import {useLargeText} from '../hooks/use_text_size';
import {createStyles} from '../hooks/use_theme';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

/**
 * A list or settings row: [icon or leading] title/subtitle [value] [count] [trailing] [chevron].
 * It is a button when it has `onPress`; a control in `trailing` then needs a row
 * without one, since screen readers cannot reach a button inside a button.
 * `value` is a text, or an element, which large text moves beneath the title.
 */
export function Row({
  title,
  subtitle,
  value,
  count,
  icon,
  iconColor = 'accent',
  titleColor = 'text',
  leading,
  trailing,
  hasChevron = false,
  numberOfLines,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const isValueElement = isValidElement(value);
  // Large text leaves too few characters on a line.
  const lineCount =
    isLargeText && numberOfLines ? numberOfLines + 1 : numberOfLines;
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? {onPress, pressedStyle: styles.pressed}
    : {accessible: !trailing && !isValueElement};
  return (
    <Container {...containerProps} {...props} style={[styles.row, style]}>
      {icon ? <Icon name={icon} size={20} color={iconColor} /> : leading}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text
            variant={subtitle || leading ? 'rowTitle' : 'rowLabel'}
            color={titleColor}
            numberOfLines={lineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={lineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {isValueElement
          ? isLargeText && value
          : Boolean(value) && (
              <Text
                variant="secondary"
                color="textSecondary"
                style={styles.value}>
                {value}
              </Text>
            )}
      </View>
      {Number.isFinite(count) && (
        <Text variant="secondary" color="textSecondary">
          {formatNumber(count)}
        </Text>
      )}
      {isValueElement && !isLargeText && value}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" size={17} color="textSecondary" />
      )}
    </Container>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  pressed: {backgroundColor: colors.surfaceMuted},
  // A value that does not fit beside the title wraps beneath it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  labels: {flexGrow: 1, maxWidth: '100%', gap: 1},
  value: {maxWidth: '100%'},
}));
