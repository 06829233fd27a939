import {useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {MAX_IMAGE_DIMENSION} from '../../utils/limits';
import {CANVAS_COLOR} from './palette';
import {StrokePaths} from './stroke_paths';

const EXPORT_TIMEOUT_MS = 10000;
// iOS reads the size in points and multiplies it by the screen scale, at most 3.
const PIXELS_PER_SIZE_UNIT = Platform.OS === 'ios' ? 3 : 1;
const PIXELS_PER_DRAWING_UNIT = 3;

function getExportSize({width, height}) {
  const pixelRatio = Math.min(
    PIXELS_PER_DRAWING_UNIT,
    MAX_IMAGE_DIMENSION / Math.max(width, height),
  );
  const scale = pixelRatio / PIXELS_PER_SIZE_UNIT;
  return {width: Math.floor(width * scale), height: Math.floor(height * scale)};
}

/**
 * `exportPng({strokes, width, height})` resolves with the PNG in base64.
 * react-native-svg exports only a view that is drawn, so the caller mounts
 * `exportView` on screen, behind something opaque.
 */
export function useDrawingExport() {
  const svgRef = useRef(null);
  const [request, setRequest] = useState(null);

  useEffect(() => {
    if (!request) {
      return undefined;
    }
    const {drawing, resolve, reject} = request;
    const timer = setTimeout(
      () =>
        reject(
          new Error(
            `toDataURL did not call back within ${EXPORT_TIMEOUT_MS} ms`,
          ),
        ),
      EXPORT_TIMEOUT_MS,
    );
    const frameId = requestAnimationFrame(() =>
      svgRef.current.toDataURL(
        base64 =>
          base64
            ? resolve(base64.replace(/\s/g, ''))
            : reject(new Error('toDataURL returned no data')),
        getExportSize(drawing),
      ),
    );
    return () => {
      clearTimeout(timer);
      cancelAnimationFrame(frameId);
    };
  }, [request]);

  const exportPng = drawing =>
    new Promise((resolve, reject) =>
      setRequest({drawing, resolve, reject}),
    ).finally(() => setRequest(null));

  const {strokes, width, height} = request?.drawing ?? {};
  const exportView = request && (
    <Svg
      ref={svgRef}
      width={width}
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      style={styles.exportView}>
      <Rect width={width} height={height} fill={CANVAS_COLOR} />
      <StrokePaths strokes={strokes} />
    </Svg>
  );
  return {exportPng, exportView};
}

const styles = StyleSheet.create({exportView: {position: 'absolute'}});
