import {addDays} from '../utils/dates';

const WRITABLE_ROLES = ['owner', 'writer', 'writerWithoutPrivateAccess'];

export function parseGoogleCalendar(resource) {
  return {
    id: resource.id,
    title: resource.summaryOverride ?? resource.summary ?? '',
    color: resource.backgroundColor ?? null,
    isWritable: WRITABLE_ROLES.includes(resource.accessRole),
    isPrimary: Boolean(resource.primary),
  };
}

// Google's all-day end date is exclusive; endDay is inclusive.
function parseSchedule({start, end}) {
  return start.date
    ? {isAllDay: true, startDay: start.date, endDay: addDays(end.date, -1)}
    : {
        isAllDay: false,
        startAt: Date.parse(start.dateTime),
        endAt: Date.parse(end.dateTime),
      };
}

// PATCH merges nested objects, so the unused form of each boundary is set to null.
function serializeSchedule(schedule) {
  return schedule.isAllDay
    ? {
        start: {date: schedule.startDay, dateTime: null},
        end: {date: addDays(schedule.endDay, 1), dateTime: null},
      }
    : {
        start: {date: null, dateTime: new Date(schedule.startAt).toISOString()},
        end: {date: null, dateTime: new Date(schedule.endAt).toISOString()},
      };
}

export function isListedGoogleEvent(resource) {
  return (
    resource.status !== 'cancelled' && resource.eventType !== 'workingLocation'
  );
}

export function parseGoogleEvent(resource, calendarId) {
  const isOrganizer = !resource.organizer || resource.organizer.self;
  return {
    id: resource.id,
    calendarId,
    title: resource.summary ?? '',
    location: resource.location ?? '',
    notes: resource.description ?? '',
    schedule: parseSchedule(resource),
    isRecurring: Boolean(resource.recurringEventId),
    editRestriction:
      resource.locked || !(isOrganizer || resource.guestsCanModify)
        ? 'locked'
        : null,
    sourceData: {etag: resource.etag},
  };
}

/** Fields that are undefined in `fields` are left out of the JSON body. */
export function serializeGoogleEvent(fields) {
  return {
    summary: fields.title,
    location: fields.location,
    description: fields.notes,
    ...(fields.schedule && serializeSchedule(fields.schedule)),
  };
}
