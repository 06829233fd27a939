import {PROFILE_PHOTO_PATH} from '../../formats/backup/layout';
import {PROFILE_COLORS} from '../../theme/tokens';
import {MAX_NAME_LENGTH, truncateText} from '../../utils/limits';
import {CARD_SHAPES, THEMES} from '../models/Profile';

const ALLOWED_VALUES = {
  color: PROFILE_COLORS.map(color => color.light),
  theme: THEMES,
  cardShape: CARD_SHAPES,
};

/** Returns the `profile` and absolute `photoPath` that a backup holds. */
export function getBackupProfile(settings, files) {
  const {name, color, theme, cardShape, photoPath} = settings.profile;
  return {
    profile: {name, color, theme, cardShape},
    photoPath: photoPath && `${files.documentDirectory}/${photoPath}`,
  };
}

/** Applies the profile of an extracted part. A field with an unknown value keeps its current one. */
export async function restoreProfile(
  settings,
  files,
  {directory, manifest: {profile}},
) {
  const knownFields = Object.keys(ALLOWED_VALUES).filter(field =>
    ALLOWED_VALUES[field].includes(profile[field]),
  );
  await settings.updateProfile({
    name: truncateText(profile.name.trim(), MAX_NAME_LENGTH) || settings.name,
    ...Object.fromEntries(knownFields.map(field => [field, profile[field]])),
  });
  const photoPath = `${directory}/${PROFILE_PHOTO_PATH}`;
  if (await files.exists(photoPath)) {
    await settings.setPhoto(photoPath);
  }
}
