import {useEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {roundCoordinate} from '../../utils/stroke_geometry';

const MIN_SAMPLE_DISTANCE = 1.5;
const ERASER_RADIUS = 12;

/**
 * Samples the finger on the UI thread into `livePoints`, in drawing
 * coordinates. The JavaScript thread receives `onStroke(points)` when the pen
 * lifts, or `onErase({gestureId, start, end, radius})` while the eraser moves.
 */
export function useDrawingGesture({
  viewport,
  isErasing,
  strokes,
  onStroke,
  onErase,
}) {
  const livePoints = useSharedValue([]);
  const lastPoint = useSharedValue(null);
  const gestureId = useSharedValue(0);

  // A finished stroke stays live until `strokes` shows it, so it never blinks.
  useEffect(() => {
    if (lastPoint.get() === null) {
      livePoints.set([]);
    }
  }, [lastPoint, livePoints, strokes]);

  const gesture = useMemo(() => {
    function addSample(event) {
      'worklet';
      const end = {
        x: roundCoordinate(viewport.x + event.x / viewport.scale),
        y: roundCoordinate(viewport.y + event.y / viewport.scale),
      };
      const start = lastPoint.get();
      if (
        start &&
        Math.hypot(end.x - start.x, end.y - start.y) * viewport.scale <
          MIN_SAMPLE_DISTANCE
      ) {
        return;
      }
      lastPoint.set(end);
      if (isErasing) {
        const radius = ERASER_RADIUS / viewport.scale;
        scheduleOnRN(onErase, {
          gestureId: gestureId.get(),
          start: start ?? end,
          end,
          radius,
        });
      } else {
        livePoints.set([...livePoints.get(), end.x, end.y]);
      }
    }

    return Gesture.Pan()
      .withTestId('drawing-gesture')
      .minDistance(0)
      .maxPointers(1)
      .onBegin(event => {
        gestureId.set(gestureId.get() + 1);
        livePoints.set([]);
        addSample(event);
      })
      .onUpdate(addSample)
      .onFinalize(() => {
        if (lastPoint.get() !== null && !isErasing) {
          scheduleOnRN(onStroke, livePoints.get());
        }
        lastPoint.set(null);
      });
  }, [
    gestureId,
    isErasing,
    lastPoint,
    livePoints,
    onErase,
    onStroke,
    viewport,
  ]);

  return {gesture, livePoints};
}
