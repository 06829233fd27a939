import {countCharacters, MAX_NAME_LENGTH} from './limits';

/** Returns 'empty', 'tooLong', or null for a valid profile name. */
export function findNameProblem(name) {
  const length = countCharacters(name.trim());
  if (length === 0) {
    return 'empty';
  }
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
}
