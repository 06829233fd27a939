import Svg, {Polygon, Rect} from 'react-native-svg';

const CORNER_RADII = {circle: 50, square: 3, rounded: 22};
const HEXAGON_POINTS = '2,50 26,8.4 74,8.4 98,50 74,91.6 26,91.6';

/** Draws `shape` (circle, square, rounded or hexagon) in a square of `size` points. */
export function CardShape({shape, size, color, style}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 100 100"
      aria-hidden
      style={style}>
      {shape === 'hexagon' ? (
        <Polygon
          points={HEXAGON_POINTS}
          fill={color}
          stroke={color}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      ) : (
        <Rect width={100} height={100} rx={CORNER_RADII[shape]} fill={color} />
      )}
    </Svg>
  );
}
