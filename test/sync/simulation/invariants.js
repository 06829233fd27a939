import {countWaitingChanges} from '../../../src/database/sync_outbox';
import {isSameValue} from '../../../src/sync/merge_fields';
import {getAttachmentPath} from '../../../src/utils/attachment_paths';
import {ACCOUNT_ID} from '../support/device';

/** True when `device` holds exactly the live records of the server. */
export async function isEqualToServer(device) {
  const records =
    device.syncStore.cloud.getZone(ACCOUNT_ID)?.records.values() ?? [];
  const serverSnapshot = Object.fromEntries(
    [...records].map(({id, payload}) => [id, JSON.parse(payload).fields]),
  );
  return isSameValue(await device.getSnapshot(), serverSnapshot);
}

export async function isConverged(devices) {
  for (const device of devices) {
    if (
      !(await isEqualToServer(device)) ||
      (await device.database.read(countWaitingChanges)) > 0
    ) {
      return false;
    }
  }
  return true;
}

const findDuplicates = values =>
  values.filter((value, index) => values.indexOf(value) !== index);

async function listMissingFiles(device, blocks, ledger) {
  const attachments = await device.listRecords('attachment');
  const paths = device.files.listPaths();
  const hasFile = id =>
    attachments.some(
      attachment =>
        attachment.id === id &&
        paths.includes(getAttachmentPath(device.files, attachment)),
    );
  return blocks
    .flatMap(block => block.content.attachmentId ?? [])
    .filter(id => !hasFile(id) && !ledger.purgedAttachmentIds.has(id));
}

/** Returns a description of each invariant that the converged `device` violates. */
export async function listViolations(device, {ledger, isSequential}) {
  const documents = await device.listRecords('document');
  const blocks = await device.listRecords('block');
  const links = await device.listRecords('link');
  const blockTexts = blocks.map(block => block.content.text);
  const violations = {
    'lost word': ledger.listLostWords([
      ...documents.map(document => document.title),
      ...blockTexts,
    ]),
    'orphan block': blocks
      .filter(block => !documents.some(({id}) => id === block.documentId))
      .map(block => block.id),
    'duplicate block': findDuplicates(blockTexts),
    'duplicate link': findDuplicates(
      links.map(link => `${link.documentId} ${link.url}`),
    ),
    'missing file': await listMissingFiles(device, blocks, ledger),
    'false conflict': blocks
      .filter(block => isSequential && block.content.conflictOf)
      .map(block => block.id),
  };
  return Object.entries(violations).flatMap(([name, values]) =>
    values.map(value => `${name}: ${value}`),
  );
}
