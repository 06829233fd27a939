import {generateNKeysBetween} from 'fractional-indexing';
import {getEnv} from 'mobx-state-tree';
import moment from 'moment';
import {createDocuments} from '../../src/database/documents';
import {createFolder} from '../../src/database/folders';
import {saveRecords} from '../../src/database/records';
import {createTheme} from '../../src/theme/theme';
import {writeSampleAttachments} from './sample_attachments';
import {buildSampleDocuments, SAMPLE_FOLDERS} from './sample_documents';

const HOUR_MS = 60 * 60 * 1000;
const TINT_INDEXES = [0, 2, 5, 2, 4, 3, 1];

async function createSampleFolders(transaction) {
  const idsByName = new Map();
  for (const [name, parentName] of SAMPLE_FOLDERS) {
    const {id} = await createFolder(transaction, {
      name,
      parentId: idsByName.get(parentName),
    });
    idsByName.set(name, id);
  }
  return idsByName;
}

// A tint follows from the id, so this keeps screenshots alike from run to run.
function createTintedId(createId, tintIndex) {
  const {colors, getTint} = createTheme('light');
  const id = createId();
  return getTint(id) === colors.cardTints[tintIndex]
    ? id
    : createTintedId(createId, tintIndex);
}

function buildDrafts(samples, folderIdsByName, {now, createId}) {
  const sortKeys = generateNKeysBetween(null, null, samples.length);
  return samples.map(
    ({folder, ageHours, dayOffset, deletedHoursAgo, ...fields}, index) => ({
      id: createTintedId(createId, TINT_INDEXES[index % TINT_INDEXES.length]),
      ...fields,
      folderId: folderIdsByName.get(folder),
      favoriteSortKey: fields.isFavorite ? sortKeys[index] : null,
      dayDate:
        dayOffset === undefined
          ? null
          : moment(now)
              .add(dayOffset, 'days')
              .locale('en')
              .format('YYYY-MM-DD'),
      createdAt: now - (ageHours + 24 * (index % 5)) * HOUR_MS,
      updatedAt: now - ageHours * HOUR_MS,
      deletedAt: deletedHoursAgo && now - deletedHoursAgo * HOUR_MS,
    }),
  );
}

/** Adds a small library, regardless of the free limit. Returns the document ids by title. */
export async function loadSampleLibrary(store) {
  const {database, services} = getEnv(store);
  const ids = {
    imageId: database.createId(),
    fileId: database.createId(),
    restaurantsId: createTintedId(database.createId, 1),
  };
  const attachments = await writeSampleAttachments(services.files, ids);
  return database.write(async transaction => {
    const {now} = transaction;
    const drafts = buildDrafts(
      buildSampleDocuments(ids),
      await createSampleFolders(transaction),
      transaction,
    );
    const documents = await createDocuments(transaction, drafts, {
      isSubscribed: true,
    });
    await saveRecords(
      transaction,
      'attachment',
      attachments.map(fields => ({
        ...fields,
        documentId: documents[0].id,
        updatedAt: now,
      })),
    );
    return Object.fromEntries(documents.map(({title, id}) => [title, id]));
  });
}
