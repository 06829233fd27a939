const PHONE = {width: 390, height: 844, insets: {top: 47, bottom: 34}};
const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};
const TABLET = {width: 1180, height: 820, insets: {top: 24, bottom: 20}};
const LANDSCAPE_PHONE = {
  width: 844,
  height: 390,
  insets: {left: 47, right: 47, bottom: 21},
};
const DEFAULTS = {locale: 'en-US', fontScale: 1, schemes: ['light', 'dark']};

const MAIN_SCENE_NAMES = [
  'onboarding',
  'home',
  'library',
  'library_selection',
  'trash',
  'links',
  'search',
  'editor',
  'block_chooser',
  'calendar_month',
  'calendar_year',
  'day_picker',
  'event_form',
  'settings',
  'paywall',
  'backup',
  'import',
  'sync_unavailable',
];

const MAIN_DEFAULTS = {
  ...DEFAULTS,
  ...PHONE,
  schemes: ['light'],
  sceneNames: MAIN_SCENE_NAMES,
};

const VARIANTS = {
  320: {...DEFAULTS, ...SMALL_PHONE},
  390: {...DEFAULTS, ...PHONE},
  1180: {...DEFAULTS, ...TABLET},
  large_text: {...DEFAULTS, ...PHONE, fontScale: 2, schemes: ['light']},
  landscape: {...MAIN_DEFAULTS, ...LANDSCAPE_PHONE},
  de: {...MAIN_DEFAULTS, locale: 'de-DE'},
  ru: {...MAIN_DEFAULTS, locale: 'ru-RU'},
  ja: {...MAIN_DEFAULTS, locale: 'ja-JP'},
  ru_320: {...MAIN_DEFAULTS, ...SMALL_PHONE, locale: 'ru-RU'},
};

module.exports = {VARIANTS};
