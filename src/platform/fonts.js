import {Asset} from 'expo-asset';
import {FONT_ASSETS} from '../theme/font_assets';
import {getFilePath} from './file_uris';
import {files} from './files';

export const fonts = {
  /** Reads the bundled TrueType file of `family`, a value of FONTS. */
  async readBase64(family) {
    const [{localUri}] = await Asset.loadAsync(FONT_ASSETS[family]);
    return files.readBase64(getFilePath(localUri));
  },
};
