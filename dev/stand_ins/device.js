import {dialogs} from './dialogs';

export const settingsStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const cryptoService = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
  async digestSha256(text) {
    const bytes = new TextEncoder().encode(text);
    const digest = await crypto.subtle.digest('SHA-256', bytes);
    return btoa(String.fromCharCode(...new Uint8Array(digest)));
  },
};

export const browser = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  // A browser tab cannot receive the app's custom-scheme redirect.
  openAuth: async () => ({type: 'cancel'}),
};

export const clipboard = {
  setText: text => navigator.clipboard.writeText(text),
  getText: () => navigator.clipboard.readText(),
};

export const haptics = {playLightImpact() {}};

export const locale = {
  getPreferences() {
    const deviceLocale = new Intl.Locale(navigator.language).maximize();
    const weekInfo = deviceLocale.getWeekInfo?.() ?? {firstDay: 1};
    const timeFormat = new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    });
    return {
      languageTags: [...navigator.languages],
      regionCode: deviceLocale.region,
      firstWeekday: weekInfo.firstDay % 7,
      uses24HourClock: !timeFormat.resolvedOptions().hour12,
    };
  },
};

export const system = {
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? '' : colorScheme;
  },
  async setBackgroundColor(color) {
    document.body.style.background = color;
  },
  // A computer's display is left to its own settings.
  async setKeepAwake() {},
  async openSettings() {
    await dialogs.confirm({
      title: 'System settings',
      message: 'On a phone, this opens Ribbonleaf’s page in Settings.',
      cancelLabel: 'Cancel',
      confirmLabel: 'OK',
    });
  },
  hideLaunchScreen() {},
};
