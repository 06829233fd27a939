import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {hasSameStrokes, mergeStrokePaths} from '../../utils/stroke_geometry';
import {STROKE_PROPS} from './palette';

const hasSameProps = (previous, next) =>
  hasSameStrokes(previous.strokes, next.strokes);

/** The SVG paths of `strokes`. A new array of the same strokes does not re-render. */
export const StrokePaths = memo(function StrokePaths({strokes}) {
  return (
    <G>
      {mergeStrokePaths(strokes).map(({path, color, width}, index) => (
        <Path
          key={index}
          d={path}
          stroke={color}
          strokeWidth={width}
          {...STROKE_PROPS}
        />
      ))}
    </G>
  );
}, hasSameProps);
