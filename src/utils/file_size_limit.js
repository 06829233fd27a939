export class FileTooLargeError extends Error {
  constructor({fileName, sizeBytes}, maxBytes) {
    super(`${fileName} has ${sizeBytes} bytes; maxBytes is ${maxBytes}`);
    this.name = 'FileTooLargeError';
    this.fileName = fileName;
    this.maxBytes = maxBytes;
  }
}

/** Throws FileTooLargeError for the first of `files` that exceeds `maxBytes`. */
export function assertFileSizes(files, maxBytes = Infinity) {
  const oversizedFile = files.find(file => file.sizeBytes > maxBytes);
  if (oversizedFile) {
    throw new FileTooLargeError(oversizedFile, maxBytes);
  }
}
