import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MIN_TOUCH_TARGET, PROFILE_COLORS, RADIUS} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {useTheme} from '../hooks/use_theme';

// Below this window width, eight 44-point targets need two rows.
const MIN_SINGLE_ROW_WIDTH = 382;

export const ColorPicker = observer(function ColorPicker() {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const {settings} = useStore();
  const runAction = useSafeAction();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View
      role="radiogroup"
      aria-label={t('profile.color')}
      style={styles.picker}>
      {PROFILE_COLORS.map(color => {
        const isSelected = color.light === settings.profile.color;
        return (
          <Touchable
            key={color.name}
            role="radio"
            aria-label={t(`profile.colors.${color.name}`)}
            aria-checked={isSelected}
            onPress={() =>
              runAction(() => settings.updateProfile({color: color.light}))
            }
            style={[styles.target, !isSingleRow && styles.quarterTarget]}>
            <View style={[styles.swatch, {backgroundColor: color[scheme]}]}>
              {isSelected && (
                <Icon name="check" size={18} strokeWidth={3} color="onAccent" />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -5,
  },
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  quarterTarget: {width: '25%'},
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
