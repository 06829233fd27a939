import {decodePath} from '../markdown/references';
import {
  getDirectoryPrefix,
  getFileName,
  normalizePath,
  removeExtension,
  resolvePath,
} from './paths';

// Bounds the search among files of one name, such as `index.md` or `Untitled.png`.
const MAX_NAME_CANDIDATES = 50;

const getKey = path => normalizePath(path).toLowerCase();

/** Returns the spellings to try: decoded before raw, whole before `Note#Heading`. */
function listSpellings({href, isWiki}) {
  // Notion links a database view as a CSV file, but exports it as a page.
  const paths = [href, href.split('#')[0], href.replace(/\.csv$/, '.md')];
  // Bear writes a link to a heading as [[Title/Heading]].
  return isWiki
    ? [...paths, href.split('/')[0]]
    : paths.flatMap(path => [decodePath(path), path]);
}

/**
 * The index of one collection. `addTarget` takes {entry, note?}, and
 * `findTarget(reference, sourcePath)` resolves by path, then by name.
 */
export function createReferenceIndex() {
  const targetsByPath = new Map();
  const targetsByKey = new Map();
  const targetsByName = new Map();

  function addTarget(target) {
    const {entry, note} = target;
    const key = getKey(entry.path);
    targetsByPath.set(entry.path, target);
    (note ? [key, removeExtension(key)] : [key]).forEach(pathKey =>
      targetsByKey.set(pathKey, target),
    );
    for (const name of new Set([
      getFileName(key),
      getKey(note?.title ?? getFileName(key)),
    ])) {
      const namesakes = targetsByName.get(name) ?? [];
      if (namesakes.length < MAX_NAME_CANDIDATES) {
        targetsByName.set(name, namesakes.concat(target));
      }
    }
  }

  function findByPath(spelling, sourcePath) {
    const path = resolvePath(
      getDirectoryPrefix(sourcePath),
      normalizePath(spelling),
    );
    return path && (targetsByPath.get(path) ?? targetsByKey.get(getKey(path)));
  }

  function findByName(spelling, {isWiki}) {
    const key = getKey(spelling).replace(/^(?:\.{0,2}\/)+/, '');
    const namesakes = targetsByName.get(getFileName(key)) ?? [];
    const endsWithKey = ({entry}) =>
      [entry.path, removeExtension(entry.path)].some(path =>
        `/${getKey(path)}`.endsWith(`/${key}`),
      );
    // [[Title/Heading]] must not resolve to an unrelated note named Heading.
    const isNameEnough = !isWiki || !key.includes('/');
    return (
      namesakes.find(endsWithKey) ?? (isNameEnough ? namesakes[0] : undefined)
    );
  }

  function findTarget(reference, sourcePath) {
    const spellings = [...new Set(listSpellings(reference))].filter(Boolean);
    const targetsInOrder = [
      ...spellings.map(spelling => findByPath(spelling, sourcePath)),
      ...spellings.map(spelling => findByName(spelling, reference)),
    ];
    return targetsInOrder.find(Boolean) ?? null;
  }

  return {addTarget, findTarget};
}
