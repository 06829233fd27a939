import {SheetManager} from 'react-native-actions-sheet';
import {waitForDuration} from '../../utils/scheduling';

// A sheet reports its result just before its Modal unmounts, and iOS refuses
// to present a picker or another sheet until it has.
const DISMISSAL_DURATION_MS = 80;

/**
 * Shows a registered sheet with `props`. Resolves once it has closed, with its
 * result, or undefined when it was dismissed.
 */
export async function showSheet(name, props) {
  const result = await SheetManager.show(name, {payload: props});
  await waitForDuration(DISMISSAL_DURATION_MS);
  return result;
}
