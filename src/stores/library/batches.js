import {splitIntoBatches} from '../../utils/collections';
import {yieldToScreen} from '../../utils/scheduling';

/** Documents per transaction, so that an edit never waits behind a bulk change. */
export const BATCH_SIZE = 200;

/** Runs `writeBatch(transaction, batch)` over `items`, and concatenates the results. */
export async function writeInBatches(database, items, writeBatch) {
  const results = [];
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    if (results.length > 0) {
      await yieldToScreen();
    }
    results.push(
      await database.write(transaction => writeBatch(transaction, batch)),
    );
  }
  return results.flat();
}
