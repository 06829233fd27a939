import {replaceCachedEvents} from '../../database/cached_events';
import {
  listCalendarAccounts,
  replaceCalendars,
  saveCalendarAccount,
} from '../../database/calendar_accounts';
import {padRange} from '../../utils/calendar_events';
import {getPeriodRange, listMonths} from '../../utils/calendar_periods';

const MAX_CACHE_AGE_MS = 5 * 60000;

/**
 * Copies one account's calendars and events from its source into the cache.
 * A month is fetched at most every five minutes. After `cancel()`, late responses are discarded,
 * since they may predate a write or a disconnection.
 */
export function createCalendarRefresher({
  database,
  source,
  account,
  onAccountsChange,
}) {
  const {provider} = account;
  const requestTimesByMonth = new Map();
  let visibleIdsPromise = null;
  let isCancelled = false;

  async function refreshCalendars() {
    const calendars = await source.listCalendars();
    if (isCancelled) {
      return [];
    }
    const accounts = await database.write(async transaction => {
      await saveCalendarAccount(transaction, {...account, status: 'connected'});
      await replaceCalendars(transaction, provider, calendars);
      return listCalendarAccounts(transaction);
    });
    if (!isCancelled) {
      onAccountsChange(accounts);
    }
    const stored = accounts.find(item => item.provider === provider);
    return stored.calendars.filter(item => item.isVisible).map(item => item.id);
  }

  async function refreshMonths(months) {
    visibleIdsPromise ??= refreshCalendars();
    const calendarIds = await visibleIdsPromise;
    if (calendarIds.length === 0) {
      return;
    }
    const range = {
      startDay: months[0],
      endDay: getPeriodRange(months.at(-1), 'month').endDay,
    };
    // Sources place all-day events in UTC or in the calendar's own time zone.
    const events = await source.listEvents(calendarIds, padRange(range));
    if (!isCancelled) {
      await database.write(transaction =>
        replaceCachedEvents(transaction, provider, range, events),
      );
    }
  }

  return {
    async refreshRange(range) {
      const now = Date.now();
      const months = listMonths(range).filter(
        month => now - (requestTimesByMonth.get(month) ?? 0) > MAX_CACHE_AGE_MS,
      );
      if (months.length === 0) {
        return;
      }
      months.forEach(month => requestTimesByMonth.set(month, now));
      try {
        await refreshMonths(months);
      } catch (error) {
        if (!isCancelled) {
          throw error;
        }
      }
    },

    cancel() {
      isCancelled = true;
    },
  };
}
