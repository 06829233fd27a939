import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {ComposerHeader} from '../../components/blocks/composer_header';
import {FormulaSymbolBar} from '../../components/blocks/formula_symbol_bar';
import {
  FormulaView,
  useFormulaError,
} from '../../components/blocks/formula_view';
import {useRouteResult} from '../../components/blocks/route_results';
import {Text} from '../../components/controls/text';
import {TextField} from '../../components/controls/text_field';
import {createStyles} from '../../components/hooks/use_theme';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {insertSymbol} from '../../editor/formula_symbols';
import {FONTS, RADIUS} from '../../theme/tokens';

// Each preview reloads a WebView, so it waits for a pause in typing.
const PREVIEW_DELAY_MS = 200;
const EXAMPLE_SOURCE = 'a^2 + b^2 = c^2';

/** Opened with navigateForResult and {latex, draft?}. Its result is a formula's content, valid or not. */
export function FormulaEditorScreen({route}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {latex: storedSource, draft} = route.params;
  const [source, setSource] = useState(draft?.text ?? storedSource);
  const [previewSource, setPreviewSource] = useState(source);
  // Set only by a symbol, and released when the input reports its next selection.
  const [forcedSelection, setForcedSelection] = useState(undefined);
  const selectionRef = useRef({
    start: source.length,
    end: source.length,
  });
  const inputRef = useRef(null);
  const latex = source.trim();
  const reason = useFormulaError(previewSource);
  const hasChanges = latex !== storedSource.trim();
  const closeWithResult = useRouteResult({
    draft: useMemo(
      () => (hasChanges ? {text: latex} : null),
      [hasChanges, latex],
    ),
    discardTitle: t('blocks.formula.discardTitle'),
  });

  useEffect(() => {
    const timer = setTimeout(() => setPreviewSource(latex), PREVIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [latex]);

  function changeSource(text) {
    setSource(text);
    setForcedSelection(undefined);
  }

  function trackSelection({nativeEvent: {selection}}) {
    selectionRef.current = selection;
    setForcedSelection(undefined);
  }

  function addSymbol(symbol) {
    const result = insertSymbol(source, selectionRef.current, symbol);
    selectionRef.current = {start: result.caret, end: result.caret};
    setSource(result.source);
    setForcedSelection(selectionRef.current);
    inputRef.current.focus();
  }

  return (
    <Screen>
      <ComposerHeader
        title={t('blocks.formula.title')}
        isDoneDisabled={latex === ''}
        onDone={() => closeWithResult(hasChanges ? {text: latex} : null)}
      />
      <ScrollContent style={styles.content}>
        <View style={styles.preview}>
          {previewSource === '' ? (
            <Text
              variant="secondary"
              color="textSecondary"
              style={styles.previewHint}>
              {t('blocks.formula.emptyPreview')}
            </Text>
          ) : (
            <FormulaView latex={previewSource} />
          )}
        </View>
        <FormulaSymbolBar onInsert={addSymbol} />
        <TextField
          ref={inputRef}
          showsLabel
          label={t('blocks.formula.source')}
          placeholder={EXAMPLE_SOURCE}
          value={source}
          selection={forcedSelection}
          onChangeText={changeSource}
          onSelectionChange={trackSelection}
          error={reason && t('blocks.formula.invalid', {reason})}
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          // On iOS this keyboard also turns off smart quotes and dashes.
          keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
          inputStyle={styles.input}
        />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({colors}) => ({
  content: {gap: 14, paddingTop: 4},
  preview: {
    minHeight: 112,
    justifyContent: 'center',
    padding: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  previewHint: {textAlign: 'center'},
  input: {
    minHeight: 88,
    fontFamily: FONTS.monospace,
    fontSize: 16,
    textAlignVertical: 'top',
  },
}));
