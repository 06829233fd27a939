import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ComposerHeader} from '../../components/blocks/composer_header';
import {useRouteResult} from '../../components/blocks/route_results';
import {DrawingCanvas} from '../../components/drawing/drawing_canvas';
import {DrawingToolbar} from '../../components/drawing/drawing_toolbar';
import {PEN_COLORS} from '../../components/drawing/palette';
import {useDrawingExport} from '../../components/drawing/use_drawing_export';
import {useKeyCommand} from '../../components/hooks/use_key_command';
import {useSafeAction} from '../../components/hooks/use_safe_action';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {
  addStroke,
  applyEraser,
  createDrawingHistory,
  redoDrawing,
  undoDrawing,
} from '../../editor/drawing_history';
import {cropStrokes, hasSameStrokes} from '../../utils/stroke_geometry';

/** Opened with navigateForResult and {documentId, strokes, draft?}. Its result is a drawing's content. */
export function DrawingScreen({route}) {
  const {t} = useTranslation();
  const {attachments} = useStore();
  const insets = useSafeAreaInsets();
  const runAction = useSafeAction();
  const {documentId, strokes: initialStrokes, draft} = route.params;
  const [history, setHistory] = useState(() =>
    createDrawingHistory(draft?.strokes ?? initialStrokes),
  );
  const [tool, setTool] = useState('pen');
  const [color, setColor] = useState(PEN_COLORS[0].value);
  const [isSaving, setIsSaving] = useState(false);
  const {exportPng, exportView} = useDrawingExport();
  const {strokes, undoStack, redoStack} = history;
  const hasChanges = !hasSameStrokes(strokes, initialStrokes);
  const closeWithResult = useRouteResult({
    draft: useMemo(
      () => (hasChanges ? {strokes} : null),
      [hasChanges, strokes],
    ),
    discardTitle: t('blocks.drawing.discardTitle'),
  });
  const handleStroke = useCallback(
    stroke => setHistory(current => addStroke(current, stroke)),
    [],
  );
  const handleEraser = useCallback(
    movement => setHistory(current => applyEraser(current, movement)),
    [],
  );

  const undoStep = useCallback(() => setHistory(undoDrawing), []);
  const redoStep = useCallback(() => setHistory(redoDrawing), []);
  useKeyCommand('undo', undoStep, !isSaving);
  useKeyCommand('redo', redoStep, !isSaving);

  const selectColor = useCallback(value => {
    setColor(value);
    setTool('pen');
  }, []);

  async function saveDrawing() {
    setIsSaving(true);
    await runAction(async () => {
      const drawing = cropStrokes(strokes);
      closeWithResult(
        await attachments.attachDrawing(
          documentId,
          drawing,
          await exportPng(drawing),
        ),
      );
    }, t('blocks.drawing.saveFailed'));
    setIsSaving(false);
  }

  return (
    <Screen style={{paddingLeft: insets.left}}>
      <ComposerHeader
        title={t('blocks.drawing.title')}
        isDoneDisabled={strokes.length === 0}
        isBusy={isSaving}
        onDone={hasChanges ? saveDrawing : () => closeWithResult(null)}
      />
      <View
        style={[
          styles.content,
          isSaving && styles.lockedContent,
          {paddingBottom: Math.max(insets.bottom, 12)},
        ]}>
        <DrawingCanvas
          strokes={strokes}
          color={color}
          isErasing={tool === 'eraser'}
          onAddStroke={handleStroke}
          onErase={handleEraser}>
          {exportView}
        </DrawingCanvas>
        <DrawingToolbar
          tool={tool}
          color={color}
          onSelectTool={setTool}
          onSelectColor={selectColor}
          onUndo={undoStack.length > 0 ? undoStep : null}
          onRedo={redoStack.length > 0 ? redoStep : null}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: 12, paddingHorizontal: 8},
  lockedContent: {pointerEvents: 'none'},
});
