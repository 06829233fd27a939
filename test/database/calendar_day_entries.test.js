import {
  countDayEntries,
  listDayEntries,
  listDayEntryTitles,
} from '../../src/database/day_entries';
import {addManualLink, updateLink} from '../../src/database/links';
import {openTestDatabase, seedDocuments} from '../support/database';

const MAY = {startDay: '2027-05-01', endDay: '2027-05-31'};
const TODAY = '2027-05-12';
const TASK = {type: 'task', content: {text: 'Book seats', dueDay: TODAY}};

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const countEntries = (range = MAY) =>
  database.read(reader => countDayEntries(reader, range, TODAY));
const listEntries = day =>
  database.read(reader => listDayEntries(reader, day, TODAY));

function seedLink(fields) {
  return database.write(async transaction => {
    const {link} = await addManualLink(transaction, {
      url: 'https://example.org',
    });
    await updateLink(transaction, link, fields);
  });
}

test('a day lists its documents, tasks and links', async () => {
  await seedDocuments(database, [
    {title: 'Lisbon', dayDate: TODAY},
    {title: 'Trains', blocks: [TASK]},
  ]);
  await seedLink({dayDate: TODAY});
  expect(await listEntries(TODAY)).toMatchObject({
    documents: [{displayTitle: 'Lisbon'}],
    tasks: [{content: TASK.content, documentTitle: 'Trains'}],
    links: [{url: 'https://example.org'}],
  });
  expect(await countEntries()).toEqual([{day: TODAY, count: 3}]);
});

test('a trashed document and its tasks are left out', async () => {
  await seedDocuments(database, [
    {title: 'Lisbon', dayDate: TODAY, deletedAt: 1, blocks: [TASK]},
  ]);
  expect(await countEntries()).toEqual([]);
});

test('an overdue link to see moves to today', async () => {
  await seedLink({dayDate: '2027-04-03'});
  expect((await listEntries(TODAY)).links).toHaveLength(1);
  expect(
    await countEntries({startDay: '2027-04-01', endDay: '2027-04-30'}),
  ).toEqual([]);
});

test('a seen link stays on its own day', async () => {
  await seedLink({dayDate: '2027-05-03', status: 'seen'});
  expect(await countEntries()).toEqual([{day: '2027-05-03', count: 1}]);
});

test('titles are limited for each day', async () => {
  await seedDocuments(
    database,
    [TODAY, TODAY, TODAY, '2027-05-13'].map(dayDate => ({
      title: 'Note',
      dayDate,
    })),
  );
  const titles = await database.read(reader =>
    listDayEntryTitles(reader, MAY, TODAY, 2),
  );
  expect(titles.map(title => title.day)).toEqual([TODAY, TODAY, '2027-05-13']);
});
