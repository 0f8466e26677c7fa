import { parseISO } from "date-fns/parseISO";

import type { Message } from "@/services/api/schema";

import { isIdGreater } from "../messageIds";

/** A message's sort key. It never changes, so a list row can use it as a stable prop. */
export interface IndexEntry {
  id: string;
  /** Its fraction holds the microseconds, which the server's order also compares. */
  occurredAtMs: number;
}

/**
 * Entries in the server's order: newest first, then by descending id. The functions below return
 * frozen arrays, which Immer stores without traversing them.
 */
export type MessageIndex = readonly IndexEntry[];

export function createIndexEntry({ id, occurredAt }: Message): IndexEntry {
  // A Date keeps only the first three of the six decimals.
  const microseconds = Number(/\.\d{3}(\d{3})/.exec(occurredAt)?.[1] ?? 0);
  return { id, occurredAtMs: parseISO(occurredAt).getTime() + microseconds / 1000 };
}

export function isNewer(entry: IndexEntry, otherEntry: IndexEntry): boolean {
  return entry.occurredAtMs === otherEntry.occurredAtMs
    ? isIdGreater(entry.id, otherEntry.id)
    : entry.occurredAtMs > otherEntry.occurredAtMs;
}

/** Returns, by binary search, the number of entries that are newer than entry. */
export function countNewerEntries(index: MessageIndex, entry: IndexEntry): number {
  let low = 0;
  let high = index.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleEntry = index[middle];
    if (middleEntry && isNewer(middleEntry, entry)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the number of entries that are newer than entry or equal to it. */
export function countEntriesThrough(index: MessageIndex, entry: IndexEntry): number {
  const newerCount = countNewerEntries(index, entry);
  return index[newerCount]?.id === entry.id ? newerCount + 1 : newerCount;
}

/** Returns index itself when it already contains entry. */
export function insertEntry(index: MessageIndex, entry: IndexEntry): MessageIndex {
  const position = countNewerEntries(index, entry);
  if (index[position]?.id === entry.id) {
    return index;
  }
  // Spread copies a frozen array in bulk, whereas slice copies it element by element.
  const olderEntries = [...index];
  const newerEntries = olderEntries.splice(0, position);
  return Object.freeze(newerEntries.concat([entry], olderEntries));
}

/** Returns index itself when messageIds is empty. */
export function removeEntries(index: MessageIndex, messageIds: string[]): MessageIndex {
  if (messageIds.length === 0) {
    return index;
  }
  const removedIds = new Set(messageIds);
  return Object.freeze(index.filter((entry) => !removedIds.has(entry.id)));
}
