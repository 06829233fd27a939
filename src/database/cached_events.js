import {
  getScheduleDays,
  overlapsRange,
  padRange,
  removeDuplicateEvents,
} from '../utils/calendar_events';
import {addDays, countDaysBetween} from '../utils/dates';
import {insertRows, JSON_LIST} from './sql';

const TOPIC = 'calendar';
// The dayCount at which the two partial indexes of cachedEvents divide.
const MAX_SHORT_DAY_COUNT = 7;

// A short event starts at most a week before a range that it overlaps, which
// bounds the index scan on both sides. Long events are rare.
const ROW_IDS_NEAR_RANGE = `(
  SELECT rowid FROM cachedEvents
  WHERE dayCount <= ${MAX_SHORT_DAY_COUNT} AND startDay BETWEEN ?3 AND ?2 AND endDay >= ?1
  UNION ALL
  SELECT rowid FROM cachedEvents
  WHERE dayCount > ${MAX_SHORT_DAY_COUNT} AND endDay >= ?1 AND startDay <= ?2)`;

async function selectEvents(reader, range) {
  const {startDay, endDay} = padRange(range);
  const rows = await reader.getAll(
    `SELECT cachedEvents.rowid AS rowId, cachedEvents.provider, data, status,
       calendars.title, color, isWritable, isVisible
     FROM cachedEvents
     CROSS JOIN calendars ON calendars.provider = cachedEvents.provider AND calendars.id = calendarId
     CROSS JOIN calendarAccounts ON calendarAccounts.provider = cachedEvents.provider
     WHERE cachedEvents.rowid IN ${ROW_IDS_NEAR_RANGE}`,
    [startDay, endDay, addDays(startDay, -MAX_SHORT_DAY_COUNT)],
  );
  return rows
    .map(row => {
      const event = JSON.parse(row.data);
      return {
        ...event,
        ...getScheduleDays(event.schedule),
        rowId: row.rowId,
        provider: row.provider,
        calendarTitle: row.title,
        color: row.color,
        isWritable: row.isWritable === 1,
        isVisible: row.isVisible === 1,
        isDisconnected: row.status !== 'connected',
      };
    })
    .filter(event => overlapsRange(event, range));
}

/** Lists the events of visible calendars that overlap `range`, each once. */
export async function listCachedEvents(reader, range) {
  const events = await selectEvents(reader, range);
  return removeDuplicateEvents(events.filter(event => event.isVisible));
}

export async function saveCachedEvents(transaction, provider, events) {
  await insertRows(transaction, {
    table: 'cachedEvents',
    columns: [
      'provider',
      'calendarId',
      'id',
      'startDay',
      'endDay',
      'dayCount',
      'data',
    ],
    rows: events.map(event => {
      const {startDay, endDay} = getScheduleDays(event.schedule);
      const dayCount =
        startDay === endDay ? 1 : countDaysBetween(startDay, endDay) + 1;
      return [
        provider,
        event.calendarId,
        event.id,
        startDay,
        endDay,
        dayCount,
        JSON.stringify(event),
      ];
    }),
    onConflict: `ON CONFLICT DO UPDATE SET startDay = excluded.startDay,
      endDay = excluded.endDay, dayCount = excluded.dayCount, data = excluded.data`,
  });
  transaction.topics.add(TOPIC);
}

/** Makes `events` the provider's only cached events that overlap `range`. */
export async function replaceCachedEvents(
  transaction,
  provider,
  range,
  events,
) {
  const rowIds = (await selectEvents(transaction, range))
    .filter(event => event.provider === provider)
    .map(event => event.rowId);
  await transaction.run(
    `DELETE FROM cachedEvents WHERE rowid IN ${JSON_LIST}`,
    [JSON.stringify(rowIds)],
  );
  await saveCachedEvents(transaction, provider, events);
}

export async function deleteCachedEvent(
  transaction,
  {provider, calendarId, id},
) {
  await transaction.run(
    'DELETE FROM cachedEvents WHERE provider = ? AND calendarId = ? AND id = ?',
    [provider, calendarId, id],
  );
  transaction.topics.add(TOPIC);
}
