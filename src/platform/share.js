import Share from 'react-native-share';
import {getFileUri} from './file_uris';

export const share = {
  /** Resolves to false on cancel. Android shares only from the cache directory. */
  async shareFile({path, mime}) {
    const result = await Share.open({
      url: getFileUri(path),
      type: mime,
      failOnCancel: false,
    });
    return !result.dismissedAction;
  },
};
