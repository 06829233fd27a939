// Intl formatters are slow to create, so they are cached. A date formatter also
// captures the time zone, which is why each return to the app configures anew.
let locale = {languageTag: 'en', uses24HourClock: false};
const formatters = new Map();

export function configureFormatting(nextLocale) {
  locale = nextLocale;
  formatters.clear();
}

/** Returns the formatter cached under `key`, from `createFormatter(locale)`. */
export function getFormatter(key, createFormatter) {
  if (!formatters.has(key)) {
    formatters.set(key, createFormatter(locale));
  }
  return formatters.get(key);
}
