import {countActiveDocuments} from '../../src/database/document_limit';
import {saveDrafts} from '../../src/sync/save_drafts';
import {createFakeCloud} from '../fakes/cloud_zone';
import {seedDocuments} from '../support/database';
import {ACCOUNT_ID, openDevice} from './support/device';
import {getBlocks} from '../support/stored_blocks';

const DOCUMENT_COUNT = 10000;
const RECORD_COUNT = DOCUMENT_COUNT * 3;
const PAGE_SIZE = 200;

const cloud = createFakeCloud({pageSize: PAGE_SIZE});
let phone;
let tablet;
let upload;
let download;

// Runs `work`, and returns the size of each page and batch, and the most rows that one query returned.
async function measureTraffic({syncStore, driver}, work) {
  const traffic = {pageSizes: [], pushedBatches: [], maxRowCount: 0};
  const {pull, push} = syncStore;
  const {getAllAsync} = driver;
  syncStore.pull = async since => {
    const page = await pull(since);
    traffic.pageSizes.push(page.records.length);
    return page;
  };
  syncStore.push = records => {
    traffic.pushedBatches.push(records.map(record => record.id));
    return push(records);
  };
  driver.getAllAsync = async (sql, params) => {
    const rows = await getAllAsync(sql, params);
    traffic.maxRowCount = Math.max(traffic.maxRowCount, rows.length);
    return rows;
  };
  await work();
  Object.assign(syncStore, {pull, push});
  Object.assign(driver, {getAllAsync});
  return traffic;
}

// Interrupts the first cycle before its 61st call of `method`, then runs another.
async function syncWithInterruption(device, method) {
  let stepCount = 0;
  const cycle = device.sync(stepName => {
    stepCount += stepName === method ? 1 : 0;
    if (stepCount > 120) {
      throw new Error('interrupted');
    }
  });
  await expect(cycle).rejects.toThrow('interrupted');
  await device.sync();
}

beforeAll(async () => {
  phone = await openDevice({name: 'phone', cloud});
  tablet = await openDevice({name: 'tablet', cloud});
  await seedDocuments(
    phone.database,
    Array.from({length: DOCUMENT_COUNT}, (_, index) => ({
      id: `note${index}`,
      title: `Note ${index}`,
      blocks: ['First', 'Second'],
    })),
  );
  upload = await measureTraffic(phone, () =>
    syncWithInterruption(phone, 'push'),
  );
  download = await measureTraffic(tablet, () =>
    syncWithInterruption(tablet, 'pull'),
  );
  await phone.sync();
}, 300000);

afterAll(() => Promise.all([phone.database.close(), tablet.database.close()]));

test('an interrupted first upload sends each record once', () => {
  expect(upload.pushedBatches.flat()).toHaveLength(RECORD_COUNT);
  expect(cloud.getZone(ACCOUNT_ID).records.size).toBe(RECORD_COUNT);
});

test('an interrupted first download receives each record once', async () => {
  expect(download.pageSizes.reduce((sum, size) => sum + size)).toBe(
    RECORD_COUNT,
  );
  expect(await tablet.database.read(countActiveDocuments)).toBe(DOCUMENT_COUNT);
  expect(download.pushedBatches).toEqual([]);
});

test('a first sync holds one page of records at a time', () => {
  const batchSizes = upload.pushedBatches.map(batch => batch.length);
  expect(
    Math.max(...batchSizes, upload.maxRowCount, download.maxRowCount),
  ).toBe(PAGE_SIZE);
});

test('an idle cycle pushes nothing and reads no record', async () => {
  expect(await measureTraffic(tablet, tablet.sync)).toEqual({
    pageSizes: [0],
    pushedBatches: [],
    maxRowCount: 0,
  });
});

test('one edit pushes only its block and its document', async () => {
  const documentId = 'note5000';
  const [base] = await phone.database.read(reader =>
    getBlocks(reader, documentId),
  );
  await phone.write(transaction =>
    saveDrafts(transaction, {
      documentId,
      blocks: [{base, draft: {...base, content: {text: 'Edited'}}}],
    }),
  );
  const {pushedBatches} = await measureTraffic(phone, phone.sync);
  expect(pushedBatches).toEqual([[documentId, base.id]]);
});
