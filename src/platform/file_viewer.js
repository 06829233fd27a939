import {viewDocument} from '@react-native-documents/viewer';
import {getFileUri} from './file_uris';

export const fileViewer = {
  /** Rejects with the code UNABLE_TO_OPEN_FILE_TYPE when no app handles `mime`. */
  openFile: ({path, mime, fileName}) =>
    viewDocument({
      uri: getFileUri(path),
      mimeType: mime,
      headerTitle: fileName,
    }),
};
