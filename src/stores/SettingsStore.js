import {applySnapshot, getEnv, getSnapshot, types} from 'mobx-state-tree';
import {applyLanguage} from '../i18n/i18n';
import {getFileExtension} from '../utils/attachment_paths';
import {Profile} from './models/Profile';

const STORAGE_KEY = 'settings';
const PHOTO_DIRECTORY = 'profile';
const MAX_PHOTO_DIMENSION = 512;

/** The profile and the language. Each change applies at once, and is undone if it cannot be stored. */
export const SettingsStore = types
  .model('SettingsStore', {
    profile: types.optional(Profile, {}),
    /** A key of LANGUAGES, or null for the device's language. */
    language: types.maybeNull(types.string),
  })
  .views(self => ({
    get isOnboarded() {
      return self.profile.id !== null;
    },
    get name() {
      return self.profile.name;
    },
    get cardShape() {
      return self.profile.cardShape;
    },
    get photoUri() {
      const {files} = getEnv(self).services;
      const {photoPath} = self.profile;
      return (
        photoPath && files.getUri(`${files.documentDirectory}/${photoPath}`)
      );
    },
  }))
  .actions(self => {
    const {services, database} = getEnv(self);
    const {settingsStorage, files, pickers, locale, system} = services;

    function applySettings(snapshot) {
      applySnapshot(self, snapshot);
      applyLanguage(self.language, locale.getPreferences());
      system.setColorScheme(self.profile.theme);
    }

    const writeSettings = snapshot =>
      settingsStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));

    async function saveSettings(changes) {
      const previous = getSnapshot(self);
      applySettings({...previous, ...changes});
      try {
        await writeSettings(getSnapshot(self));
      } catch (error) {
        applySettings(previous);
        throw error;
      }
    }

    async function replacePhotoPath(photoPath) {
      const previousPath = self.profile.photoPath;
      await self.updateProfile({photoPath});
      if (previousPath) {
        await files.remove(`${files.documentDirectory}/${previousPath}`);
      }
    }

    return {
      async load() {
        applySettings(
          JSON.parse(await settingsStorage.getItem(STORAGE_KEY)) ?? {},
        );
      },

      /** The device's language, clock format or time zone may have changed meanwhile. */
      resume() {
        applyLanguage(self.language, locale.getPreferences());
      },

      updateProfile: fields =>
        saveSettings({profile: {...getSnapshot(self.profile), ...fields}}),
      setCardShape: cardShape => self.updateProfile({cardShape}),
      setLanguage: language => saveSettings({language}),

      /** Stores before it applies, so that a failure leaves the form on screen. */
      async completeOnboarding(name) {
        const current = getSnapshot(self);
        const snapshot = {
          ...current,
          profile: {...current.profile, id: database.createId(), name},
        };
        await writeSettings(snapshot);
        applySettings(snapshot);
      },

      /** Moves the image at `sourcePath` into the app's directory as the profile photo. */
      async setPhoto(sourcePath) {
        const photoPath = `${PHOTO_DIRECTORY}/${database.createId()}.${getFileExtension(sourcePath) || 'jpg'}`;
        await files.makeDirectory(
          `${files.documentDirectory}/${PHOTO_DIRECTORY}`,
        );
        await files.moveFile(
          sourcePath,
          `${files.documentDirectory}/${photoPath}`,
        );
        await replacePhotoPath(photoPath);
      },

      async pickPhoto() {
        const image = await pickers.pickImage({
          maxDimension: MAX_PHOTO_DIMENSION,
        });
        if (image) {
          await self.setPhoto(image.path);
        }
      },

      removePhoto: () => replacePhotoPath(null),
    };
  });
