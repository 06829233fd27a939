import {Platform, View} from 'react-native';
import {FONTS, MIN_TOUCH_TARGET, RADIUS} from '../../theme/tokens';
import {createStyles} from '../hooks/use_theme';
import {Text} from './text';
import {Touchable} from './touchable';

// iOS has no trait for the role "tab": VoiceOver names the tabs from their container's.
const TAB_LIST_PROPS = Platform.select({
  ios: {accessibilityRole: 'tabbar'},
  default: {role: 'tablist'},
});

// Segments are equally wide, unless a label has more characters than this.
const MIN_LABEL_WEIGHT = 7;

/** `options` is [{value, label}]. Each segment has the role "tab". */
export function SegmentedControl({options, value, onChange, label, style}) {
  const styles = useStyles();
  return (
    <View
      {...TAB_LIST_PROPS}
      aria-label={label}
      style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.target,
              {flex: Math.max(option.label.length, MIN_LABEL_WEIGHT)},
            ]}>
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"

                color={isSelected ? 'text' : 'textSecondary'}
                style={[styles.label, isSelected && styles.selectedLabel]}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  control: {flexDirection: 'row', paddingHorizontal: 3},
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: {minHeight: MIN_TOUCH_TARGET, paddingVertical: 6},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: RADIUS.control - 2,
  },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
  label: {textAlign: 'center'},
  selectedLabel: {fontFamily: FONTS.bold},
}));
