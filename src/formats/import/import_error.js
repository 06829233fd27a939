/**
 * `reason` is backup, or the reason of an ArchiveError. `fileName`
 * is the picked file that caused it.
 */
export class ImportError extends Error {
  constructor(reason, fileName = '') {
    super(`Import stopped with reason ${reason} for fileName "${fileName}"`);
    this.name = 'ImportError';
    this.reason = reason;
    this.fileName = fileName;
  }
}
