import {getEnv, types} from 'mobx-state-tree';
import {CalendarError} from '../api/calendar_error';
import {
  deleteCalendarAccount,
  listCalendarAccounts,
  replaceCalendars,
  saveCalendarAccount,
  setCalendarVisibility,
} from '../database/calendar_accounts';
import {DayEntries} from './calendar/DayEntries';
import {createEventActions} from './calendar/event_actions';
import {createCalendarRefresher} from './calendar/refresher';

const STATUSES_BY_ERROR_CODE = {
  accessDenied: 'denied',
  tokenExpired: 'expired',
};

/** Calendar accounts, and the refresh of their cached events. */
export const CalendarStore = DayEntries.named('CalendarStore')
  .props({
    accounts: types.frozen([]),
    isOnline: true,
    hasRefreshFailed: false,
    // Increases when the cache is out of date; screens then refresh their range.
    revision: 0,
  })
  .views(self => ({
    get providers() {
      return Object.keys(getEnv(self).services.calendarSources);
    },
    get connectedAccounts() {
      return self.accounts.filter(account => account.status === 'connected');
    },
    get writableCalendars() {
      return self.connectedAccounts
        .flatMap(account => account.calendars)
        .filter(calendar => calendar.isWritable && calendar.isVisible);
    },
    getAccount(provider) {
      return self.accounts.find(account => account.provider === provider);
    },
  }))
  .actions(self => ({
    setFields(fields) {
      Object.assign(self, fields);
    },
  }))
  .actions(self => {
    const {database, services} = getEnv(self);
    const {calendarSources: sources, connectivity} = services;
    const refreshers = new Map();
    let unsubscribe = null;

    function cancelRefreshers() {
      refreshers.forEach(refresher => refresher.cancel());
      refreshers.clear();
    }

    function updateOnlineState(isOnline) {
      if (isOnline !== self.isOnline) {
        self.setFields({isOnline});
        self.invalidateCache();
      }
    }

    async function loadAccounts() {
      const accounts = await database.read(listCalendarAccounts);
      self.setFields({accounts});
      self.invalidateCache();
    }

    async function writeAccounts(callback) {
      cancelRefreshers();
      await database.write(callback);
      await loadAccounts();
    }

    /** Stores the status that `error` implies. Resolves false for any other error. */
    async function saveErrorStatus(provider, error) {
      const status = STATUSES_BY_ERROR_CODE[error.code];
      const account = self.getAccount(provider);
      if (status && account?.status !== status) {
        const displayName = account?.displayName ?? '';
        await writeAccounts(transaction =>
          saveCalendarAccount(transaction, {provider, displayName, status}),
        );
      }
      return Boolean(status);
    }

    async function refreshAccount(account, range) {
      const {provider} = account;
      const source = sources[provider];
      if (
        !source ||
        account.status === 'expired' ||
        (provider === 'google' && !self.isOnline)
      ) {
        return;
      }
      if (!refreshers.has(provider)) {
        refreshers.set(
          provider,
          createCalendarRefresher({
            database,
            source,
            account,
            onAccountsChange: accounts => self.setFields({accounts}),
          }),
        );
      }
      try {
        await refreshers.get(provider).refreshRange(range);
      } catch (error) {
        if (!(await saveErrorStatus(provider, error))) {
          throw error;
        }
      }
    }

    return {
      load: loadAccounts,
      cancelRefreshers,
      saveErrorStatus,

      async start() {
        unsubscribe = connectivity.subscribe(updateOnlineState);
        updateOnlineState(await connectivity.isOnline());
      },

      async resume() {
        self.setFields({isOnline: await connectivity.isOnline()});
        await loadAccounts();
      },

      stop() {
        cancelRefreshers();
        unsubscribe?.();
      },

      invalidateCache() {
        cancelRefreshers();
        self.hasRefreshFailed = false;
        self.revision += 1;
      },

      /** Never rejects: a failure sets an account's status or `hasRefreshFailed`. */
      async refreshRange(range) {
        await Promise.all(
          self.accounts.map(account =>
            refreshAccount(account, range).catch(() =>
              self.setFields({hasRefreshFailed: true}),
            ),
          ),
        );
      },

      /** Resolves false when the user cancels. A denial is stored, and rejects. */
      async connectAccount(provider) {
        if (provider === 'google' && !self.isOnline) {
          throw new CalendarError(
            'network',
            'Google sign-in needs a connection',
          );
        }
        try {
          const identity = await sources[provider].connect();
          if (!identity) {
            return false;
          }
          const calendars = await sources[provider].listCalendars();
          await writeAccounts(async transaction => {
            await saveCalendarAccount(transaction, {
              ...identity,
              provider,
              status: 'connected',
            });
            await replaceCalendars(transaction, provider, calendars);
          });
          return true;
        } catch (error) {
          await saveErrorStatus(provider, error);
          if (!self.getAccount(provider)) {
            // Without an account, Settings could not delete the token of the sign-in.
            await sources[provider]
              .disconnect({displayName: ''})
              .catch(() => {});
          }
          throw error;
        }
      },

      /** Deletes the token and the cache. Resolves with {isRevoked}. */
      async disconnectAccount(provider) {
        const result = await sources[provider]?.disconnect(
          self.getAccount(provider),
        );
        self.setFields({
          accounts: self.accounts.filter(
            account => account.provider !== provider,
          ),
        });
        await writeAccounts(transaction =>
          deleteCalendarAccount(transaction, provider),
        );
        return result ?? {isRevoked: false};
      },

      setCalendarVisible: (calendar, isVisible) =>
        writeAccounts(transaction =>
          setCalendarVisibility(transaction, calendar, isVisible),
        ),
    };
  })
  .actions(createEventActions);
