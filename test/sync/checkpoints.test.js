import {createFakeCloud} from '../fakes/cloud_zone';
import {openTestDevice} from './support/devices';

let phone;
let initialPageCount;

const getLogPageCount = async () =>
  (await phone.driver.getFirstAsync('PRAGMA wal_autocheckpoint', []))
    .wal_autocheckpoint;

beforeEach(async () => {
  phone = await openTestDevice('phone', createFakeCloud());
  initialPageCount = await getLogPageCount();
});

test('a pull commits with a smaller log', async () => {
  let pageCount;
  await phone.sync(async stepName => {
    pageCount = stepName === 'pull' ? await getLogPageCount() : pageCount;
  });
  expect(pageCount).toBeLessThan(initialPageCount);
});

test('a failed cycle restores the size of the log', async () => {
  phone.syncStore.queueFault('pull', {code: 'offline'});
  await expect(phone.sync()).rejects.toMatchObject({code: 'offline'});
  expect(await getLogPageCount()).toBe(initialPageCount);
});
