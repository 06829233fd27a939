import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {getStrokePath, roundCoordinate} from '../../utils/stroke_geometry';
import {CANVAS_COLOR, STROKE_PROPS} from './palette';
import {STROKES_PER_GROUP, StrokeLayer} from './stroke_layer';
import {useDrawingGesture} from './use_drawing_gesture';

const PEN_WIDTH = 3;
const AnimatedPath = Animated.createAnimatedComponent(Path);

/**
 * Three SVG layers keep the cost of a frame independent of the stroke count:
 * complete groups of strokes, the latest strokes, and the stroke under the finger.
 */
export function DrawingSurface({
  viewport,
  strokes,
  color,
  isErasing,
  onAddStroke,
  onErase,
}) {
  const {t} = useTranslation();
  const width = roundCoordinate(PEN_WIDTH / viewport.scale);
  const onStroke = useCallback(
    points => onAddStroke({color, width, points}),
    [color, onAddStroke, width],
  );
  const {gesture, livePoints} = useDrawingGesture({
    viewport,
    isErasing,
    strokes,
    onStroke,
    onErase,
  });
  const livePathProps = useAnimatedProps(() => ({
    d: getStrokePath(livePoints.get()),
  }));
  const viewBox = `${viewport.x} ${viewport.y} ${viewport.width} ${viewport.height}`;
  const groupedCount = strokes.length - (strokes.length % STROKES_PER_GROUP);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('blocks.drawing.canvas')}
        collapsable={false}
        style={styles.surface}>
        <StrokeLayer
          strokes={strokes.slice(0, groupedCount)}
          viewBox={viewBox}
        />
        <StrokeLayer strokes={strokes.slice(groupedCount)} viewBox={viewBox} />
        <Svg
          width="100%"
          height="100%"
          viewBox={viewBox}
          style={StyleSheet.absoluteFill}>
          <AnimatedPath
            animatedProps={livePathProps}
            stroke={color}
            strokeWidth={width}
            {...STROKE_PROPS}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: {flex: 1, backgroundColor: CANVAS_COLOR, pointerEvents: 'box-only'},
});
