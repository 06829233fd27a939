import {getEnv} from 'mobx-state-tree';
import {CalendarError} from '../../api/calendar_error';
import {
  deleteCachedEvent,
  saveCachedEvents,
} from '../../database/cached_events';

/** The actions of CalendarStore that write an event to its source, then to the cache. */
export function createEventActions(self) {
  const {database, services} = getEnv(self);

  async function writeEvent(provider, writeSource, writeCache) {
    if (!self.isOnline) {
      throw new CalendarError('offline', 'Events are read-only offline');
    }
    try {
      const result = await writeSource(services.calendarSources[provider]);
      self.cancelRefreshers();
      await database.write(transaction => writeCache(transaction, result));
    } catch (error) {
      await self.saveErrorStatus(provider, error);
      throw error;
    } finally {
      self.invalidateCache();
    }
  }

  const saveEvent = (provider, writeSource) =>
    writeEvent(provider, writeSource, (transaction, event) =>
      saveCachedEvents(transaction, provider, [event]),
    );

  return {
    /** A retry with the same `requestId` never creates a second event. */
    createEvent: (calendar, fields, requestId) =>
      saveEvent(calendar.provider, source =>
        source.createEvent(calendar.id, fields, requestId),
      ),

    updateEvent: (event, changes) =>
      saveEvent(event.provider, source => source.updateEvent(event, changes)),

    deleteEvent: event =>
      writeEvent(
        event.provider,
        source => source.deleteEvent(event),
        transaction => deleteCachedEvent(transaction, event),
      ),
  };
}
