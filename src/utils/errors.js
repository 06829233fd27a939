const STORAGE_FULL_MESSAGE =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

/** Recognizes a full disk as SQLite and each platform's file system report it. */
export const isStorageFullError = error =>
  STORAGE_FULL_MESSAGE.test(`${error?.code} ${error?.message}`);
