import {IconTile} from '../../controls/icon_tile';
import {useTheme} from '../../hooks/use_theme';

const TILES = {
  pdf: {icon: 'printer', tintIndex: 1},
  zip: {icon: 'file-archive', tintIndex: 3},
};

export function FormatTile({format}) {
  const {colors} = useTheme();
  const {icon, tintIndex} = TILES[format];
  return <IconTile icon={icon} tint={colors.cardTints[tintIndex]} size={44} />;
}
