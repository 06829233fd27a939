export const getFileUri = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const getFilePath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));
