import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PALETTES, RADIUS} from '../../theme/tokens';
import {getViewport} from '../../utils/stroke_geometry';
import {Text} from '../controls/text';
import {createStyles} from '../hooks/use_theme';
import {DrawingSurface} from './drawing_surface';
import {CANVAS_COLOR} from './palette';

/**
 * Frames a DrawingSurface, and fits `strokes` into it whenever its size changes.
 * `children` are mounted behind the surface.
 */
export function DrawingCanvas({strokes, children, ...surfaceProps}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [viewport, setViewport] = useState(null);

  function fitStrokes({nativeEvent: {layout}}) {
    if (layout.width > 0 && layout.height > 0) {
      setViewport(getViewport(layout, strokes));
    }
  }

  return (
    <View style={styles.frame}>
      {children}
      <View testID="drawing-area" onLayout={fitStrokes} style={styles.area}>
        {viewport && (
          <DrawingSurface
            viewport={viewport}
            strokes={strokes}
            {...surfaceProps}
          />
        )}
      </View>
      {strokes.length === 0 && (
        <View style={styles.hint}>
          <Text variant="secondary" color={PALETTES.light.textSecondary}>
            {t('blocks.drawing.emptyHint')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  frame: {
    flex: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: CANVAS_COLOR,
    overflow: 'hidden',
  },
  area: {flex: 1},
  hint: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 20,
    pointerEvents: 'none',
  },
}));
