import {loadDocument} from '../../../src/database/documents';
import {createFakeCloud} from '../../fakes/cloud_zone';
import {ACCOUNT_ID, openDevice} from '../support/device';
import * as blockActions from './block_actions';
import {isConverged, isEqualToServer, listViolations} from './invariants';
import {createLedger} from './ledger';
import * as libraryActions from './library_actions';
import {createRandom} from './random';

const STEP_COUNT = 50;
const MAX_FINAL_ROUNDS = 6;
const CLOCK_SKEWS_MS = [0, -3600000, 86400000];
const NETWORK_STEPS = ['pull', 'push'];
const EXPECTED_CODES = ['crash', 'offline', 'throttled'];

const ACTIONS = {...blockActions, ...libraryActions};
const ACTION_WEIGHTS = {
  appendWord: 12,
  replaceText: 2,
  insertBlock: 3,
  insertImage: 1,
  toggleCheck: 2,
  changeType: 1,
  moveBlock: 2,
  deleteBlock: 2,
  openDraft: 2,
  saveOpenDraft: 3,
  resolveCopy: 2,
  createDocument: 1,
  editTitle: 3,
  fileDocument: 3,
  toggleTrash: 2,
  purgeDocument: 1,
  editFolders: 2,
  editLinks: 2,
};
const ACTION_NAMES = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) =>
  new Array(weight).fill(name),
);

async function runAction({random, ledger, isSequential}, device) {
  const documentId = random.pickItem(await device.listRecords('document'))?.id;
  const document =
    documentId &&
    (await device.database.read(reader => loadDocument(reader, documentId)));
  const block = document && random.pickItem(document.blocks);
  let name = random.pickItem(ACTION_NAMES);
  if (!document) {
    name = 'createDocument';
  } else if (!block || (isSequential && name === 'openDraft')) {
    name = 'insertBlock';
  }
  await ACTIONS[name]({device, document, block, random, ledger});
}

function injectServerFault({random, cloud}, {syncStore}) {
  if (random.hasChance(0.25)) {
    syncStore.queueFault(
      'push',
      random.hasChance(0.8) ? {isResponseLost: true} : {code: 'throttled'},
    );
  }
  if (random.hasChance(0.03)) {
    cloud.getZone(ACCOUNT_ID)?.expireCursors();
  }
}

// While a request is in flight, the writer keeps typing and other devices sync.
async function interleaveWork(world, device) {
  const {random, devices, isSequential} = world;
  if (!isSequential && random.hasChance(0.05)) {
    await runAction(world, device);
  }
  const otherDevice = random.pickItem(devices);
  if (!isSequential && !otherDevice.isSyncing && random.hasChance(0.08)) {
    await runFaultyCycle(world, otherDevice);
  }
}

async function runFaultyCycle(world, device) {
  const {random} = world;
  let stepsUntilCrash = random.hasChance(0.3)
    ? random.getInteger(60)
    : Infinity;
  injectServerFault(world, device);
  device.isSyncing = true;
  try {
    await device.sync(async stepName => {
      stepsUntilCrash -= 1;
      if (stepsUntilCrash < 0) {
        throw Object.assign(new Error(`Crash at ${stepName}`), {code: 'crash'});
      }
      if (NETWORK_STEPS.includes(stepName)) {
        await interleaveWork(world, device);
      }
    });
  } catch (error) {
    if (!EXPECTED_CODES.includes(error.code)) {
      throw error;
    }
  }
  device.isSyncing = false;
}

async function runConcurrentStep(world) {
  const {random, devices} = world;
  const device = random.pickItem(devices);
  if (random.hasChance(device.syncStore.isOnline ? 0.06 : 0.2)) {
    device.syncStore.isOnline = !device.syncStore.isOnline;
  }
  await (random.hasChance(0.62)
    ? runAction(world, device)
    : runFaultyCycle(world, device));
}

// The writer changes device only when the edits have landed and arrived. The
// previous device may still be unaware that its push succeeded.
async function runSequentialStep(world) {
  const {random, devices, activeDevice = devices[0]} = world;
  const device = random.hasChance(0.6)
    ? activeDevice
    : random.pickItem(devices);
  for (const syncingDevice of device === activeDevice
    ? []
    : [activeDevice, device]) {
    while (!(await isEqualToServer(syncingDevice))) {
      await runFaultyCycle(world, syncingDevice);
    }
  }
  world.activeDevice = device;
  await (random.hasChance(0.8)
    ? runAction(world, device)
    : runFaultyCycle(world, device));
}

async function convergeDevices(devices) {
  devices.forEach(({syncStore}) => {
    syncStore.isOnline = true;
    syncStore.clearFaults();
  });
  for (let round = 0; round < MAX_FINAL_ROUNDS; round += 1) {
    for (const device of devices) {
      await device.sync();
    }
    if (await isConverged(devices)) {
      return true;
    }
  }
  return false;
}

/**
 * Runs three devices through the random history of `seed`, and returns the
 * invariants that they violate. In every fourth seed the edits are sequential.
 */
export async function runSimulation(seed) {
  const random = createRandom(seed);
  const cloud = createFakeCloud({
    pageSize: random.pickItem([2, 5, 200]),
    maxBatchRecords: random.pickItem([2, 400]),
  });
  let time = Date.UTC(2027, 0, 10);
  const devices = [];
  for (const [index, skewMs] of CLOCK_SKEWS_MS.entries()) {
    devices.push(
      await openDevice({
        name: 'abc'[index],
        cloud,
        getTime: () => time + skewMs,
      }),
    );
  }
  const world = {
    random,
    cloud,
    devices,
    ledger: createLedger(),
    isSequential: seed % 4 === 3,
  };
  try {
    await runAction(world, devices[0]);
    await convergeDevices(devices);
    for (let step = 0; step < STEP_COUNT; step += 1) {
      time += random.pickItem([0, 1000, 7200000]);
      await (world.isSequential
        ? runSequentialStep(world)
        : runConcurrentStep(world));
    }
    if (!(await convergeDevices(devices))) {
      return ['divergence'];
    }
    const violations = await Promise.all(
      devices.map(device => listViolations(device, world)),
    );
    return [...new Set(violations.flat())];
  } finally {
    await Promise.all(devices.map(device => device.database.close()));
  }
}
