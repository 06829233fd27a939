import {DAY_MS} from './dates';
import {TRASH_RETENTION_DAYS} from './limits';

/** Returns the latest `deletedAt` whose retention has ended at `now`. */
export const getPurgeCutoff = now => now - TRASH_RETENTION_DAYS * DAY_MS;

/** Counts the started days until the purge. It is 0 while an overdue purge waits for sync. */
export function countDaysUntilPurge(deletedAt, now) {
  const dayCount = Math.ceil((deletedAt - getPurgeCutoff(now)) / DAY_MS);
  return Math.min(Math.max(dayCount, 0), TRASH_RETENTION_DAYS);
}
