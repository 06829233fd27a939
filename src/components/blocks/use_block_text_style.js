import {useMemo} from 'react';
import {FONTS, TYPOGRAPHY} from '../../theme/tokens';
import {useTheme} from '../hooks/use_theme';
import {scaleTypography, useBlockScale} from './block_scale';

const CODE_TYPOGRAPHY = {
  fontFamily: FONTS.monospace,
  fontSize: 14,
  lineHeight: 22,
};

function getTypography({type, content}) {
  if (type === 'heading') {
    return TYPOGRAPHY[`heading${content.level}`];
  }
  return type === 'code' ? CODE_TYPOGRAPHY : TYPOGRAPHY.body;
}

/** Returns the font, size and color of a text block, for a Text or a TextInput. */
export function useBlockTextStyle(block) {
  const {colors} = useTheme();
  const scale = useBlockScale();
  const typography = getTypography(block);
  const isChecked = Boolean(block.content.checked);
  const isMuted = isChecked || block.type === 'quote';
  return useMemo(
    () => ({
      fontFamily: typography.fontFamily,
      ...scaleTypography(typography, scale),
      color: isMuted ? colors.textSecondary : colors.text,
      textDecorationLine: isChecked ? 'line-through' : 'none',
    }),
    [colors, isChecked, isMuted, scale, typography],
  );
}
