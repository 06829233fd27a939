import {createContext, useContext} from 'react';

/** Multiplies the type size and spacing of blocks. Presenter provides a value above 1. */
export const BlockScaleContext = createContext(1);

export const useBlockScale = () => useContext(BlockScaleContext);

export const scaleTypography = ({fontSize, lineHeight}, scale) => ({
  fontSize: fontSize * scale,
  lineHeight: lineHeight * scale,
});
