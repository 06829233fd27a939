import {resolveConflict} from '../../src/sync/resolve_conflict';
import {saveDrafts} from '../../src/sync/save_drafts';
import {
  convergeDevices,
  DOCUMENT_ID,
  openSyncedDevices,
  openTestDevice,
  syncInOrder,
} from './support/devices';

async function openConflict() {
  const devices = await openSyncedDevices();
  await devices.phone.editBlock(0, {text: 'Pack tent, stove'});
  await devices.tablet.editBlock(0, {text: 'Pack tent, map'});
  const {blocks} = await convergeDevices(devices.phone, devices.tablet);
  return {...devices, blocks};
}

const resolveCopy = (device, copy, choice) =>
  device.write(transaction => resolveConflict(transaction, copy.id, choice));

test('offline edits under a slow clock give both texts and one conflict copy', async () => {
  const {blocks} = await openConflict();
  expect(blocks.map(block => block.content)).toEqual([
    {text: 'Pack tent, stove'},
    {text: 'Pack tent, map', conflictOf: blocks[0].id},
    {text: 'Book ferry'},
  ]);
});

test('a later edit from a slow clock replaces the text without a copy', async () => {
  const {phone, tablet} = await openSyncedDevices();
  await tablet.editBlock(0, {text: 'Pack map'});
  await convergeDevices(tablet, phone);
  expect(await phone.getTexts()).toEqual(['Pack map', 'Book ferry']);
});

test('two devices that keep the same losing text make one copy', async () => {
  const {cloud, phone, tablet} = await openSyncedDevices(['Pack tent']);
  const laptop = await openTestDevice('laptop', cloud, 1000);
  await laptop.sync();
  await tablet.editBlock(0, {text: 'map'});
  await tablet.sync();
  for (const device of [phone, laptop]) {
    await device.editBlock(0, {text: 'stove'});
    device.syncStore.queueFault('push', {code: 'offline'});
    await expect(device.sync()).rejects.toMatchObject({code: 'offline'});
  }
  await convergeDevices(phone, laptop);
  expect(await phone.getTexts()).toEqual(['stove', 'map']);
});

test('a lost response makes no copy, however many edits follow it', async () => {
  const {phone, tablet} = await openSyncedDevices(['Pack tent']);
  await phone.editBlock(0, {text: 'Pack stove'});
  phone.syncStore.queueFault('push', {isResponseLost: true});
  await expect(phone.sync()).rejects.toMatchObject({code: 'offline'});
  for (let count = 1; count <= 25; count += 1) {
    await tablet.sync();
    await tablet.editBlock(0, {text: `Pack ${count} maps`});
  }
  await convergeDevices(tablet, phone);
  expect(await phone.getTexts()).toEqual(['Pack 25 maps']);
});

test('a push that meets a newer version pulls and merges in the same cycle', async () => {
  const {phone, tablet} = await openSyncedDevices(['Pack tent']);
  await phone.editBlock(0, {text: 'stove'});
  await tablet.editBlock(0, {text: 'map'});
  await phone.sync(stepName => stepName === 'push' && tablet.sync());
  expect(await phone.getTexts()).toEqual(['stove', 'map']);
  expect(await phone.countWaiting()).toBe(0);
});

test('a text that loses again survives the deletion of its first copy', async () => {
  const {phone, tablet} = await openConflict();
  await tablet.editBlock(0, {text: 'Pack tent, map'});
  await tablet.deleteBlock(1);
  await phone.editBlock(0, {text: 'Pack tent, stove, gas'});
  await convergeDevices(tablet, phone);
  expect(await phone.getTexts()).toEqual([
    'Pack tent, stove, gas',
    'Pack tent, map',
    'Book ferry',
  ]);
});

test.each([
  ['copy', ['Pack tent, map']],
  ['original', ['Pack tent, stove']],
  ['both', ['Pack tent, stove', 'Pack tent, map']],
])(
  'keeping %s resolves the conflict on both devices',
  async (choice, expectedTexts) => {
    const {phone, tablet, blocks} = await openConflict();
    await resolveCopy(phone, blocks[1], choice);
    const document = await convergeDevices(phone, tablet);
    expect(document.blocks.map(block => block.content)).toEqual(
      [...expectedTexts, 'Book ferry'].map(text => ({text})),
    );
  },
);

test('opposite choices on two devices leave one version', async () => {
  const {phone, tablet, blocks} = await openConflict();
  await resolveCopy(phone, blocks[1], 'original');
  await resolveCopy(tablet, blocks[1], 'copy');
  await convergeDevices(phone, tablet);
  expect(await phone.getTexts()).toEqual(['Pack tent, map', 'Book ferry']);
});

test('the result of a resolution undoes it', async () => {
  const {phone, blocks} = await openConflict();
  const inverse = await resolveCopy(phone, blocks[1], 'copy');
  await phone.write(transaction => saveDrafts(transaction, inverse));
  expect(
    (await phone.readDocument()).blocks.map(block => block.content),
  ).toEqual(blocks.map(block => block.content));
});

test('keeping the copy of a title makes it the title', async () => {
  const {phone, tablet} = await openSyncedDevices([]);
  await phone.editTitle('Mull');
  await tablet.editTitle('*Skye*');
  await syncInOrder(phone, tablet);
  const [copy] = (await tablet.readDocument()).blocks;
  expect(copy.content.conflictOf).toBe(DOCUMENT_ID);
  await resolveCopy(tablet, copy, 'copy');
  expect(await convergeDevices(tablet, phone)).toMatchObject({
    title: '*Skye*',
    blocks: [],
  });
});
