import {generateKeyBetween, generateNKeysBetween} from 'fractional-indexing';
import {
  DOCUMENT_COUNT_COLUMNS,
  DOCUMENT_ROW_COLUMNS,
  selectDocumentRows,
} from './document_rows';
import {updateDocuments} from './documents';
import {VISIBLE_DOCUMENT} from './sql';

const FAVORITES = `FROM documents WHERE ${VISIBLE_DOCUMENT} AND isFavorite = 1`;
const FAVORITE_ORDER = 'ORDER BY favoriteSortKey, documents.id';

export const listFavoriteDocuments = (reader, {limit, offset = 0}) =>
  selectDocumentRows(
    reader,
    `SELECT ${DOCUMENT_ROW_COLUMNS}, ${DOCUMENT_COUNT_COLUMNS}
     ${FAVORITES} ${FAVORITE_ORDER} LIMIT ? OFFSET ?`,
    [limit, offset],
  );

/** Toggles the flag and returns its new value. A new favorite comes last. */
export async function toggleFavorite(transaction, id) {
  const {lastSortKey} = await transaction.getFirst(
    `SELECT max(favoriteSortKey) AS lastSortKey ${FAVORITES}`,
  );
  const [document] = await updateDocuments(
    transaction,
    [id],
    ({isFavorite}) => ({
      isFavorite: !isFavorite,
      favoriteSortKey: isFavorite
        ? null
        : generateKeyBetween(lastSortKey, null),
    }),
  );
  return document?.isFavorite ?? false;
}

/** Moves a favorite to `index`. It writes one row unless the neighbors' keys tie or are null. */
export async function moveFavorite(transaction, id, index) {
  const others = await transaction.getAll(
    `SELECT id, favoriteSortKey ${FAVORITES} AND id <> ? ${FAVORITE_ORDER}`,
    [id],
  );
  const neighbors = [others[Math.min(index, others.length) - 1], others[index]];
  const [lowerKey, upperKey] = neighbors.map(row => row?.favoriteSortKey);
  if (lowerKey !== null && upperKey !== null && lowerKey !== upperKey) {
    await updateDocuments(transaction, [id], {
      favoriteSortKey: generateKeyBetween(lowerKey ?? null, upperKey ?? null),
    });
    return;
  }
  const ids = others.map(row => row.id).toSpliced(index, 0, id);
  const sortKeys = generateNKeysBetween(null, null, ids.length);
  await updateDocuments(transaction, ids, document => ({
    favoriteSortKey: sortKeys[ids.indexOf(document.id)],
  }));
}
