import {getRangeTimes, hasEventFields} from '../utils/calendar_events';
import {CalendarError} from './calendar_error';
import {createGoogleClient} from './google_client';
import {
  isListedGoogleEvent,
  parseGoogleCalendar,
  parseGoogleEvent,
  serializeGoogleEvent,
} from './google_resources';

function getEventsPath(calendarId) {
  return `/calendars/${encodeURIComponent(calendarId)}/events`;
}

function getEventPath({calendarId, id}) {
  return `${getEventsPath(calendarId)}/${encodeURIComponent(id)}`;
}

/** The CalendarSource for Google Calendar. docs/google_calendar.md has the interface. */
export function createGoogleCalendarSource({authorizer, ...clientOptions}) {
  const client = createGoogleClient({authorizer, ...clientOptions});

  async function requestEvent(method, path, calendarId, options) {
    const resource = await client.requestResource(method, path, options);
    if (resource.status === 'cancelled') {
      throw new CalendarError('notFound', `Event ${resource.id} is cancelled`);
    }
    return parseGoogleEvent(resource, calendarId);
  }

  async function listCalendars() {
    const resources = await client.listItems('/users/me/calendarList', {
      maxResults: 250,
    });
    return resources.map(parseGoogleCalendar);
  }

  async function listCalendarEvents(calendarId, range) {
    const {startAt, endAt} = getRangeTimes(range);
    const resources = await client.listItems(getEventsPath(calendarId), {
      singleEvents: true,
      maxResults: 2500,
      timeMin: new Date(startAt).toISOString(),
      timeMax: new Date(endAt).toISOString(),
    });
    return resources
      .filter(isListedGoogleEvent)
      .map(resource => parseGoogleEvent(resource, calendarId));
  }

  return {
    async connect() {
      if (!(await authorizer.signIn())) {
        return null;
      }
      // The id of the primary calendar is the account's e-mail address.
      const calendars = await listCalendars();
      return {displayName: calendars.find(item => item.isPrimary)?.id ?? ''};
    },

    async disconnect(account) {
      return {isRevoked: await authorizer.signOut(account.displayName)};
    },

    listCalendars,

    async listEvents(calendarIds, range) {
      const eventLists = await Promise.all(
        calendarIds.map(calendarId => listCalendarEvents(calendarId, range)),
      );
      return eventLists.flat();
    },

    async createEvent(calendarId, fields, requestId) {
      // Hexadecimal digits are a subset of the base32hex that event ids require.
      const id = requestId.replaceAll('-', '').toLowerCase();
      const body = serializeGoogleEvent(fields);
      try {
        const path = getEventsPath(calendarId);
        return await requestEvent('POST', path, calendarId, {
          body: {...body, id},
        });
      } catch (error) {
        if (error.status !== 409) {
          throw error;
        }
        // An earlier attempt created the event, possibly with older fields.
        const path = getEventPath({calendarId, id});
        return requestEvent('PATCH', path, calendarId, {
          body: {...body, status: 'confirmed'},
        });
      }
    },

    async updateEvent(event, changes) {
      const path = getEventPath(event);
      try {
        return await requestEvent('PATCH', path, event.calendarId, {
          body: serializeGoogleEvent(changes),
          etag: event.sourceData.etag,
        });
      } catch (error) {
        if (error.code !== 'conflict') {
          throw error;
        }
        const latestEvent = await requestEvent('GET', path, event.calendarId);
        // An earlier attempt whose response was lost also changes the etag.
        if (hasEventFields(latestEvent, changes)) {
          return latestEvent;
        }
        throw new CalendarError('conflict', error.message, {latestEvent});
      }
    },

    async deleteEvent(event) {
      try {
        await client.requestResource('DELETE', getEventPath(event));
      } catch (error) {
        if (error.code !== 'notFound') {
          throw error;
        }
      }
    },
  };
}
