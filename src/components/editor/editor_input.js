import {observable, reaction, runInAction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {TITLE_ID} from '../../editor/block_sequence';
import {InputController} from '../../stores/editor/input_controller';
import {MAX_FONT_SCALE} from '../../theme/tokens';
import {useServices} from '../hooks/use_services';
import {useFontScale} from '../hooks/use_text_size';
import {useTheme} from '../hooks/use_theme';
import {CaretKeys} from './caret_keys';

/** The native input of the title or of a text block. `children` is its styled text. */
export const EditorInput = observer(function EditorInput({
  session,
  block,
  isFocused,
  textStyle,
  children,
  ...props
}) {
  const {BlockInput} = useServices().components;
  const {colors, scheme} = useTheme();
  const fontScale = useFontScale();
  const {view} = session;
  const inputRef = useRef(null);
  // Not React state: only CaretKeys reads it, and every wrapped row would render twice.
  const [isSingleLineBox] = useState(() => observable.box(true));
  const [controller] = useState(
    () =>
      new InputController({
        session,
        rowKey: view.rowKeys.get(block.id),
        blockId: block.id,
        isAndroid: Platform.OS === 'android',
      }),
  );
  // A caret request or a rejected edit notifies the block without changing it.
  view.getBlock(block.id);

  useLayoutEffect(() => controller.handleRender(block.id, inputRef.current));

  useEffect(() => () => controller.stop(), [controller]);

  // The title takes the focus before React unmounts a joined row, which would hide the keyboard.
  const isTitle = block.id === TITLE_ID;
  useEffect(() => {
    if (isTitle) {
      return reaction(
        () => view.focusedId === TITLE_ID,
        hasCaret => hasCaret && inputRef.current.focus(),
      );
    }
  }, [isTitle, view]);

  function handleLayout({nativeEvent: {layout}}) {
    const lineHeight = StyleSheet.flatten(textStyle).lineHeight * fontScale;
    runInAction(() => isSingleLineBox.set(layout.height < lineHeight * 1.5));
  }

  return (
    <>
      <BlockInput
        ref={inputRef}
        text={block.content.text}
        revision={controller.revision}
        isFocused={isFocused}
        style={[textStyle, styles.input]}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        selectionColor={Platform.select({
          ios: colors.accent,
          default: `${colors.accent}55`,
        })}
        selectionHandleColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={controller.handleChangeText}
        onSelectionChange={controller.handleSelectionChange}
        onKeyPress={controller.handleKeyPress}
        onFocus={controller.handleFocus}
        onBlur={controller.handleBlur}
        onLayout={handleLayout}
        {...props}>
        {children}
      </BlockInput>
      {isFocused && (
        <CaretKeys
          session={session}
          isSingleLineBox={isSingleLineBox}
          onBackspace={controller.handleBackspace}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({input: {padding: 0}});
