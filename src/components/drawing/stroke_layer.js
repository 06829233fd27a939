import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {splitIntoBatches} from '../../utils/collections';
import {hasSameStrokes} from '../../utils/stroke_geometry';
import {StrokePaths} from './stroke_paths';

export const STROKES_PER_GROUP = 50;

const hasSameProps = (previous, next) =>
  previous.viewBox === next.viewBox &&
  hasSameStrokes(previous.strokes, next.strokes);

/** One SVG view. The platform redraws all of it when any of its strokes changes. */
export const StrokeLayer = memo(function StrokeLayer({strokes, viewBox}) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox}
      style={StyleSheet.absoluteFill}>
      {splitIntoBatches(strokes, STROKES_PER_GROUP).map((group, index) => (
        <StrokePaths key={index} strokes={group} />
      ))}
    </Svg>
  );
}, hasSameProps);
