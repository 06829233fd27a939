import {StyleSheet} from 'react-native';
import {toggleChecked} from '../../editor/checklist_commands';
import {InlineSpans} from '../blocks/inline_spans';
import {TextBlockFrame} from '../blocks/text_block_frame';
import {useBlockTextStyle} from '../blocks/use_block_text_style';
import {getOptionLabel} from './block_options';
import {EditorInput} from './editor_input';

const CODE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

/** A text block with its marker. Every text type has the same tree, so the input survives a conversion. */
export function TextRow({
  t,
  session,
  block,
  ordinal,
  isFocused,
  isOnlyRow,
  onPressDueDay,
}) {
  const textStyle = useBlockTextStyle(block);
  const {type, content} = block;
  const typeLabel = getOptionLabel(
    t,
    content.level > 1 ? `heading${content.level}` : type,
  );
  const placeholders = {
    heading: typeLabel,
    paragraph: isOnlyRow ? t('editor.placeholder') : undefined,
  };

  return (
    <TextBlockFrame
      block={block}
      ordinal={ordinal}
      onToggle={() => session.runCommand(toggleChecked, block.id)}
      onPressDueDay={
        isFocused || content.dueDay ? () => onPressDueDay(block.id) : undefined
      }>
      <EditorInput
        session={session}
        block={block}
        isFocused={isFocused}
        textStyle={[textStyle, styles.text]}
        aria-label={t('editor.text')}
        accessibilityHint={type === 'paragraph' ? undefined : typeLabel}
        placeholder={placeholders[type]}
        {...(type === 'code' && CODE_INPUT_PROPS)}>
        <InlineSpans block={block} showsMarkers />
      </EditorInput>
    </TextBlockFrame>
  );
}

// The margin keeps the end of a line mostly clear of the DragHandle's target.
const styles = StyleSheet.create({text: {marginRight: 10}});
