import {normalizeTagName} from '../../../utils/library_names';
import {foldText} from '../../../utils/search_text';

/** Keeps the tags whose name contains the typed `query`, ignoring case and accents. */
export function filterTags(tags, query) {
  const foldedQuery = foldText(normalizeTagName(query));
  return tags.filter(tag => foldText(tag.name).includes(foldedQuery));
}
