import {createSyncScheduler} from '../../src/sync/sync_scheduler';
import {SyncError} from '../../src/utils/sync_error';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

// `startTimes` lists the second at which each cycle started.
function createScheduler(error = null) {
  const startTimes = [];
  const scheduler = createSyncScheduler(async () => {
    startTimes.push(Date.now() / 1000);
    return {error, hasWaitingChanges: false};
  });
  return {scheduler, startTimes};
}

const advanceSeconds = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

test('concurrent requests share one cycle', async () => {
  const {scheduler, startTimes} = createScheduler();
  await Promise.all([scheduler.syncNow(), scheduler.syncNow()]);
  expect(startTimes).toEqual([0]);
});

test('continuous edits do not postpone a cycle', async () => {
  const {scheduler, startTimes} = createScheduler();
  for (let second = 0; second < 4; second += 1) {
    scheduler.scheduleSync();
    await advanceSeconds(1);
  }
  expect(startTimes).toEqual([2, 4]);
});

test('polls while active, and not in the background', async () => {
  const {scheduler, startTimes} = createScheduler();
  await scheduler.syncNow();
  await advanceSeconds(60);
  scheduler.setActive(false);
  await advanceSeconds(600);
  expect(startTimes).toEqual([0, 30, 60]);
});

test('backs off after failures, whatever is edited', async () => {
  const {scheduler, startTimes} = createScheduler(new SyncError('offline'));
  await scheduler.syncNow();
  scheduler.scheduleSync();
  await advanceSeconds(915);
  expect(startTimes).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

test('obeys the retry delay of the server, even on request', async () => {
  const {scheduler, startTimes} = createScheduler(
    new SyncError('throttled', {retryAfterMs: 42000}),
  );
  await scheduler.syncNow();
  expect(await scheduler.syncNow()).toBeNull();
  await advanceSeconds(50);
  expect(startTimes).toEqual([0, 42]);
});

test('does not retry an error that waits for the writer', async () => {
  const {scheduler, startTimes} = createScheduler(
    new SyncError('accountSwitched'),
  );
  await scheduler.syncNow();
  await advanceSeconds(3600);
  expect(startTimes).toEqual([0]);
});
