import { buildChurchSearchIndex, type ChurchSearchEntry } from '../domain/church/search-index';

let searchIndex: ChurchSearchEntry[] | undefined;

/** Built on the first search. */
export function getChurchSearchIndex(): ChurchSearchEntry[] {
  return (searchIndex ??= buildChurchSearchIndex(require('./arabic-titles.json')));
}
