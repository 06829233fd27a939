import {
  listCachedEvents,
  saveCachedEvents,
} from '../../src/database/cached_events';
import {
  replaceCalendars,
  saveCalendarAccount,
} from '../../src/database/calendar_accounts';
import {
  countDayEntries,
  listDayEntries,
  listDayEntryTitles,
} from '../../src/database/day_entries';
import {getPeriodRange} from '../../src/utils/calendar_periods';
import {addDays} from '../../src/utils/dates';
import {createFakeCalendar, createFakeEvent} from '../fakes/calendar_source';
import {openTestDatabase, seedDocuments} from '../support/database';

const TODAY = '2027-05-12';
const DAYS = Array.from({length: 2500}, (_, index) =>
  addDays('2024-01-01', index),
);
const LARGE_TABLES =
  /^(SCAN|SEARCH) (documents|blocks|linkEntries|cachedEvents)\b/;
const BOUNDED_LOOKUP =
  /ByDay \(dayDate[>=]|ByDueDay \(<expr>[>=]|ByStartDay \(startDay>\? AND startDay<|ByEndDay \(endDay>|\((id|rowid|documentId)=\?/;

const createAllDayEvent = (title, startDay, endDay) =>
  createFakeEvent({title, schedule: {isAllDay: true, startDay, endDay}});

async function openDatabaseWithEvents(events) {
  const database = await openTestDatabase();
  await database.write(async transaction => {
    await saveCalendarAccount(transaction, {
      provider: 'device',
      displayName: '',
      status: 'connected',
    });
    await replaceCalendars(transaction, 'device', [createFakeCalendar()]);
    await saveCachedEvents(transaction, 'device', events);
  });
  return database;
}

/** Runs `query` and returns its row count and the plan steps that touch a large table. */
function traceQuery(database, query) {
  return database.read(async reader => {
    const trace = {rowCount: 0, steps: []};
    await query({
      async getAll(sql, params) {
        const plan = await reader.getAll(`EXPLAIN QUERY PLAN ${sql}`, params);
        const rows = await reader.getAll(sql, params);
        trace.steps.push(
          ...plan
            .map(step => step.detail)
            .filter(detail => LARGE_TABLES.test(detail)),
        );
        trace.rowCount += rows.length;
        return rows;
      },
    });
    return trace;
  });
}

test('each view reads only its range among 10,000 documents and 5,000 events', async () => {
  const database = await openDatabaseWithEvents(
    [...DAYS, ...DAYS].map((day, index) =>
      createAllDayEvent(`Event ${index}`, day, day),
    ),
  );
  await seedDocuments(
    database,
    [DAYS, DAYS, DAYS, DAYS].flat().map(dayDate => ({title: 'Note', dayDate})),
  );
  const month = getPeriodRange(TODAY, 'month');
  const year = getPeriodRange(TODAY, 'year');

  const traces = [
    await traceQuery(database, reader => listDayEntries(reader, TODAY, TODAY)),
    await traceQuery(database, reader => countDayEntries(reader, month, TODAY)),
    await traceQuery(database, reader =>
      listDayEntryTitles(reader, month, TODAY, 3),
    ),
    await traceQuery(database, reader => countDayEntries(reader, year, TODAY)),
    await traceQuery(database, reader => listCachedEvents(reader, month)),
    await traceQuery(database, reader => listCachedEvents(reader, year)),
  ];

  // Events are read with two days of time zone padding on each side.
  expect(traces.map(trace => trace.rowCount)).toEqual([
    4,
    31,
    93,
    365,
    2 * 35,
    2 * 369,
  ]);
  expect(
    traces
      .flatMap(trace => trace.steps)
      .filter(step => !BOUNDED_LOOKUP.test(step)),
  ).toEqual([]);
});

test('a day lists multi-day events of any length that cover it', async () => {
  const database = await openDatabaseWithEvents([
    createAllDayEvent('Seven days', '2027-05-06', TODAY),
    createAllDayEvent('Eight days', '2027-05-05', TODAY),
    createAllDayEvent('Sabbatical', '2026-09-01', '2027-08-31'),
    createAllDayEvent('Ended', '2027-05-01', '2027-05-11'),
  ]);
  const events = await database.read(reader =>
    listCachedEvents(reader, getPeriodRange(TODAY, 'day')),
  );
  expect(events.map(event => event.title).sort()).toEqual([
    'Eight days',
    'Sabbatical',
    'Seven days',
  ]);
});
