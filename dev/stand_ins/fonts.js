import {Asset} from 'expo-asset';
import {FONT_ASSETS} from '../../src/theme/font_assets';
import {encodeBase64} from './files';

export const fonts = {
  async readBase64(family) {
    const response = await fetch(Asset.fromModule(FONT_ASSETS[family]).uri);
    return encodeBase64(await response.blob());
  },
};
