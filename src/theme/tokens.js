export const PALETTES = {
  light: {
    background: '#FAF8F3',
    surface: '#FFFFFF',
    surfaceMuted: '#F1EDE3',
    surfaceRaised: '#FFFFFF',
    border: '#E6E0D3',
    text: '#1D2530',
    textSecondary: '#59616D',
    danger: '#C62F2F',
    success: '#23764A',
    onAccent: '#FFFFFF',
    highlight: '#FFE9A0',
    cardTints: [
      '#FFF1BF',
      '#FFE0CC',
      '#D8EFDD',
      '#D9E9FA',
      '#E7DFF9',
      '#FADCE5',
    ],
  },
  dark: {
    background: '#171C24',
    surface: '#212936',
    surfaceMuted: '#2A3442',
    surfaceRaised: '#414C5E',
    border: '#323C4B',
    text: '#ECEFF3',
    textSecondary: '#A3ADBB',
    danger: '#FF8A80',
    success: '#7BD6A0',
    onAccent: '#171C24',
    highlight: '#5C4D17',
    cardTints: [
      '#453C1D',
      '#4A3225',
      '#223E30',
      '#22364D',
      '#362E50',
      '#482B38',
    ],
  },
};

/** A profile stores the `light` value of its color. */
export const PROFILE_COLORS = [
  {name: 'orange', light: '#A84005', dark: '#FFA24D'},
  {name: 'red', light: '#B32835', dark: '#FF8E96'},
  {name: 'pink', light: '#A92A71', dark: '#F795C8'},
  {name: 'violet', light: '#6A48C9', dark: '#B9A4FF'},
  {name: 'blue', light: '#185CB8', dark: '#82B8FF'},
  {name: 'teal', light: '#086A72', dark: '#5FD2DA'},
  {name: 'green', light: '#266D35', dark: '#86D695'},
  {name: 'slate', light: '#46536A', dark: '#B8C4D8'},
];

/** One family per weight and style. Never combine them with fontWeight or fontStyle. */
export const FONTS = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  bold: 'Inter_600SemiBold',
  boldItalic: 'Inter_600SemiBold_Italic',
  serif: 'Literata_600SemiBold',
  serifItalic: 'Literata_600SemiBold_Italic',
  monospace: 'JetBrainsMono_400Regular',
};

export const TYPOGRAPHY = {
  screenTitle: {fontFamily: FONTS.serif, fontSize: 30, lineHeight: 40},
  documentTitle: {fontFamily: FONTS.serif, fontSize: 28, lineHeight: 36},
  heading1: {fontFamily: FONTS.serif, fontSize: 22, lineHeight: 29},
  heading2: {fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24},
  heading3: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 17, lineHeight: 26},
  rowTitle: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21},
  rowLabel: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 21},
  sectionTitle: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20},
  label: {fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19},
  secondary: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16},
};

export const RADIUS = {
  control: 10,
  card: 12,
  favoriteCard: 28,
  sheet: 24,
  pill: 999,
};
export const SCREEN_PADDING = 20;
export const MIN_TOUCH_TARGET = 44;
export const MAX_TEXT_WIDTH = 680;
export const MAX_FONT_SCALE = 2;
// As with the system's large titles, so that a long word still fits a phone.
export const MAX_SCREEN_TITLE_SCALE = 1.4;
export const SIDEBAR = {minWindowWidth: 768, width: 280};

/** The centered, padded column that holds a screen's content. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_TEXT_WIDTH + 2 * SCREEN_PADDING,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_PADDING,
};
