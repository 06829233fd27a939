import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {PALETTES} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {useTheme} from '../hooks/use_theme';

const WIDTH = 168;
const HEIGHT = 132;

// The pages are paper in both themes. The dark theme dims the two behind.
const PAPER = PALETTES.light;

/** Three pages with a ribbon. `icon` replaces the lines of the front page. */
export function PagesIllustration({icon, scale = 1}) {
  const {colors} = useTheme();
  const [, , rightTint, leftTint] = colors.cardTints;
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          x={12}
          y={16}
          width={84}
          height={108}
          rx={12}
          fill={leftTint}
          transform="rotate(-11 54 70)"
        />
        <Rect
          x={72}
          y={15}
          width={84}
          height={108}
          rx={12}
          fill={rightTint}
          transform="rotate(10 114 69)"
        />
        <Rect
          x={39}
          y={3}
          width={89}
          height={114}
          rx={12}
          fill={PAPER.cardTints[0]}
        />
        <Path d="M97 3h16v34l-8-7-8 7z" fill={colors.accent} />
        {!icon && (
          <Path
            d="M55 55h45M55 71h55M55 87h31"
            stroke={PAPER.text}
            strokeOpacity={0.25}
            strokeWidth={5.5}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {icon && (
        <View style={[styles.icon, {left: 64 * scale, top: 50 * scale}]}>
          <Icon
            name={icon}
            size={38 * scale}
            color={PAPER.textSecondary}
            strokeWidth={1.7}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({icon: {position: 'absolute'}});
