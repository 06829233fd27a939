import {getEnv, types} from 'mobx-state-tree';
import {listCachedEvents} from '../../database/cached_events';
import {
  countDayEntries,
  listDayEntries,
  listDayEntryTitles,
} from '../../database/day_entries';
import {
  editDocument,
  getDocument,
  updateDocuments,
} from '../../database/documents';
import {getRecord} from '../../database/records';
import {groupEventsByDay, sortEvents} from '../../utils/calendar_events';
import {setChecked} from '../../utils/check_state';
import {groupItems} from '../../utils/collections';

async function readDaySummaries(reader, range, today, titleCount) {
  const counts = await countDayEntries(reader, range, today);
  const titles = titleCount
    ? await listDayEntryTitles(reader, range, today, titleCount)
    : [];
  const countsByDay = new Map(counts.map(({day, count}) => [day, count]));
  const titlesByDay = groupItems(titles, entry => entry.day);
  const eventsByDay = groupEventsByDay(
    await listCachedEvents(reader, range),
    range,
  );
  return Object.fromEntries(
    [...countsByDay.keys(), ...eventsByDay.keys()].map(day => [
      day,
      {
        entryCount: countsByDay.get(day) ?? 0,
        entries: titlesByDay.get(day) ?? [],
        events: eventsByDay.get(day) ?? [],
      },
    ]),
  );
}

/** The part of CalendarStore that reads days and puts documents and tasks on them. */
export const DayEntries = types.model('DayEntries', {}).actions(self => {
  const {database} = getEnv(self);

  function updateTask(id, updateContent) {
    return database.write(async transaction => {
      const block = await getRecord(transaction, 'block', id);
      if (block?.type !== 'task') {
        throw new Error(`Block ${id} is not a task`);
      }
      const content = updateContent(block.content, transaction.now);
      await editDocument(transaction, block.documentId, {
        savedBlocks: [{...block, content}],
      });
      return block.content;
    });
  }

  return {
    loadDaySummaries: (range, today, titleCount) =>
      database.read(reader =>
        readDaySummaries(reader, range, today, titleCount),
      ),

    loadAgenda: (day, today) =>
      database.read(async reader => ({
        ...(await listDayEntries(reader, day, today)),
        events: sortEvents(
          await listCachedEvents(reader, {startDay: day, endDay: day}),
        ),
      })),

    /** Resolves with the previous day, as setTaskDay does. */
    setDocumentDay: (id, dayDate) =>
      database.write(async transaction => {
        const document = await getDocument(transaction, id);
        await updateDocuments(transaction, [id], {dayDate});
        return document.dayDate;
      }),

    setTaskChecked: (id, isChecked) =>
      updateTask(id, (content, now) => setChecked(content, isChecked, now)),

    async setTaskDay(id, day) {
      // JSON omits the undefined value of a removed day.
      const previousContent = await updateTask(id, content => ({
        ...content,
        dueDay: day ?? undefined,
      }));
      return previousContent.dueDay;
    },
  };
});
