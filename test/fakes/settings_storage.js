import fs from 'node:fs';

/** AsyncStorage as one JSON file under `directory`. */
export function createFakeSettingsStorage(directory) {
  const filePath = `${directory}/settings.json`;
  const readItems = () =>
    fs.existsSync(filePath)
      ? JSON.parse(fs.readFileSync(filePath, 'utf8'))
      : {};
  const writeItem = (key, value) =>
    fs.writeFileSync(filePath, JSON.stringify({...readItems(), [key]: value}));
  return {
    getItem: async key => readItems()[key] ?? null,
    setItem: async (key, value) => writeItem(key, value),
    removeItem: async key => writeItem(key, undefined),
  };
}
