import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {isTextBlock} from '../../editor/block_content';
import {EmbedBlock} from '../blocks/embed_block';
import {InlineSpans} from '../blocks/inline_spans';
import {TextBlockFrame} from '../blocks/text_block_frame';
import {useBlockTextStyle} from '../blocks/use_block_text_style';
import {Text} from '../controls/text';
import {useOpenUrl} from '../hooks/use_open_url';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {ConflictBar} from '../sync/conflict_bar';

/** A block of Reader or Presenter. Its checkbox toggles unless `isLocked`. */
export const ReadOnlyBlock = memo(function ReadOnlyBlock({
  block,
  ordinal,
  nearbyBlockIds,
  isLocked,
  resolvesConflicts,
}) {
  const {t} = useTranslation();
  const {blocks} = useStore();
  const runAction = useSafeAction();
  const openUrl = useOpenUrl();
  const textStyle = useBlockTextStyle(block);
  const {conflictOf} = block.content;
  const toggleChecked = () => runAction(() => blocks.toggleChecked(block.id));
  return (
    <>
      {isTextBlock(block) ? (
        <TextBlockFrame
          block={block}
          ordinal={ordinal}
          onToggle={isLocked ? undefined : toggleChecked}>
          <Text
            selectable
            role={block.type === 'heading' ? 'heading' : undefined}
            style={[textStyle, {minHeight: textStyle.lineHeight}]}>
            <InlineSpans block={block} onPressLink={openUrl} />
          </Text>
        </TextBlockFrame>
      ) : (
        <EmbedBlock block={block} nearbyBlockIds={nearbyBlockIds} />
      )}
      {conflictOf && resolvesConflicts && <ConflictBar block={block} />}
      {conflictOf && !resolvesConflicts && (
        <Text variant="caption" color="textSecondary">
          {t('sync.conflict.label')}
        </Text>
      )}
    </>
  );
});
