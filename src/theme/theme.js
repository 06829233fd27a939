import {PALETTES, PROFILE_COLORS} from './tokens';

const SOFT_FILL_ALPHA = '1A';
const SELECTION_ALPHA = '4D';

function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 31 + text.charCodeAt(index)) % 1000003;
  }
  return hash;
}

/** `scheme` is 'light' or 'dark'. `profileColor` is the hex value that a profile stores. */
export function createTheme(scheme, profileColor) {
  const palette = PALETTES[scheme];
  const accents =
    PROFILE_COLORS.find(color => color.light === profileColor) ??
    PROFILE_COLORS[0];
  const accent = accents[scheme];
  return {
    scheme,
    colors: {
      ...palette,
      accent,
      accentSoft: accent + SOFT_FILL_ALPHA,
      accentSelection: accent + SELECTION_ALPHA,
      dangerSoft: palette.danger + SOFT_FILL_ALPHA,
    },
    /** Returns the card tint of a record, which is the same on every screen. */
    getTint: id => palette.cardTints[hashText(id) % palette.cardTints.length],
  };
}
