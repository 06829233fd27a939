export function createFakeClipboard() {
  let clipboardText = '';
  return {
    setText(text) {
      clipboardText = text;
    },
    getText: async () => clipboardText,
  };
}

export function createFakeHaptics() {
  const haptics = {
    impactCount: 0,
    playLightImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}

export function createFakeFileViewer() {
  const openedFiles = [];
  return {
    openedFiles,
    async openFile(file) {
      openedFiles.push(file);
    },
  };
}

export function createFakeLocale(preferences) {
  return {
    getPreferences: () => ({
      languageTags: ['en-US'],
      regionCode: 'US',
      firstWeekday: 0,
      uses24HourClock: false,
      ...preferences,
    }),
  };
}

export function createFakeSystem() {
  const system = {
    colorScheme: 'system',
    backgroundColor: null,
    openSettingsCount: 0,
    isLaunchScreenVisible: true,
    isKeptAwake: false,
    setColorScheme(colorScheme) {
      system.colorScheme = colorScheme;
    },
    async setBackgroundColor(color) {
      system.backgroundColor = color;
    },
    async openSettings() {
      system.openSettingsCount += 1;
    },
    async setKeepAwake(isOn) {
      system.isKeptAwake = isOn;
    },
    hideLaunchScreen() {
      system.isLaunchScreenVisible = false;
    },
  };
  return system;
}
