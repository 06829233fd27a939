import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {useLargeText} from '../hooks/use_text_size';
import {createStyles, useTheme} from '../hooks/use_theme';
import {CardShape} from './card_shape';

const SHAPES = ['circle', 'square', 'rounded', 'hexagon'];

/** Chooses the shape of the favorite cards on Home. */
export const CardShapePicker = observer(function CardShapePicker() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {settings} = useStore();
  const styles = useStyles();
  const runAction = useSafeAction();
  const isLargeText = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t('library.favorites.shapeLabel')}
      style={styles.options}>
      {SHAPES.map((shape, index) => {
        const isSelected = shape === settings.cardShape;
        return (
          <Touchable
            key={shape}
            role="radio"
            aria-checked={isSelected}
            onPress={() => runAction(() => settings.setCardShape(shape))}
            style={[styles.option, isLargeText && styles.wideOption]}>
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              <CardShape
                shape={shape}
                size={50}
                color={colors.cardTints[index]}
              />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'text' : 'textSecondary'}
              style={styles.label}>
              {t(`library.favorites.shapes.${shape}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createStyles(({colors}) => ({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
  },
  option: {width: '25%', alignItems: 'center', gap: 3},
  wideOption: {width: '50%'},
  frame: {
    padding: 5,
    borderRadius: 17,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedFrame: {borderColor: colors.accent},
  label: {textAlign: 'center'},
}));
