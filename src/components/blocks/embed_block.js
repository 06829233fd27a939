import {View} from 'react-native';
import {useBlockScale} from './block_scale';
import {DocumentLinkBlock} from './document_link_block';
import {DrawingBlock} from './drawing_block';
import {FileBlock} from './file_block';
import {FormulaBlock} from './formula_block';
import {ImageBlock} from './image_block';
import {WebCardBlock} from './web_card_block';

const VERTICAL_PADDING = 7;
const EMBED_COMPONENTS = {
  image: ImageBlock,
  drawing: DrawingBlock,
  formula: FormulaBlock,
  file: FileBlock,
  docLink: DocumentLinkBlock,
  webCard: WebCardBlock,
};

/**
 * A block that is not text. `nearbyBlockIds` comes from useNearbyBlocks. The
 * Editor passes `onEdit`, which a press on a drawing or a formula calls, and `onLongPress`.
 */
export function EmbedBlock({block, nearbyBlockIds, onEdit, onLongPress}) {
  const scale = useBlockScale();
  const Embed = EMBED_COMPONENTS[block.type];
  const paddingVertical =
    block.type === 'docLink' ? 0 : VERTICAL_PADDING * scale;
  return (
    <View style={{paddingVertical}}>
      <Embed
        block={block}
        nearbyBlockIds={nearbyBlockIds}
        onEdit={onEdit}
        onLongPress={onLongPress}
      />
    </View>
  );
}
