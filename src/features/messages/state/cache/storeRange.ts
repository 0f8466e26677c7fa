import type { MessageRange } from "../actions";
import { isFilterEmpty, matchesFilter } from "../messageFilter";
import { isUpdatedSince, type MessageCache, storeFetchedMessage } from "./messageCache";
import { countEntriesThrough, type MessageIndex, removeEntries } from "./messageIndex";
import { getRecord } from "./messageTable";

/**
 * Returns the entries that range replaces. When an unfiltered range does not reach the cached
 * messages, it replaces all older entries too, so that the offline list has no hidden gap.
 */
function getReplacedEntries(
  cache: MessageCache,
  { start, end, filter }: MessageRange,
): MessageIndex {
  const startIndex = start ? countEntriesThrough(cache.index, start.lastEntry) : 0;
  if (!end || (isFilterEmpty(filter) && !getRecord(cache.table, end.lastEntry.id))) {
    return cache.index.slice(startIndex);
  }
  return cache.index.slice(startIndex, countEntriesThrough(cache.index, end.lastEntry));
}

/** Returns the ids that the server would have listed, had they not been deleted or changed. */
function findMissingIds(cache: MessageCache, range: MessageRange): string[] {
  const listedIds = new Set(range.messages.map((message) => message.id));
  return getReplacedEntries(cache, range)
    .flatMap((entry) => getRecord(cache.table, entry.id)?.message ?? [])
    .filter((message) => !listedIds.has(message.id) && matchesFilter(message, range.filter))
    .filter((message) => !isUpdatedSince(cache, message.id, range.requestRevision))
    .map((message) => message.id);
}

/** Stores the messages of range, and removes the messages that it omits from the index. */
export function storeRange(cache: MessageCache, range: MessageRange): MessageCache {
  const index = removeEntries(cache.index, findMissingIds(cache, range));
  return range.messages.reduce(
    (nextCache, message) => storeFetchedMessage(nextCache, message, range.requestRevision),
    { ...cache, index },
  );
}
