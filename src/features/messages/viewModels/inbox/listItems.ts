import { startOfDay } from "date-fns/startOfDay";

import type { IndexEntry, MessageIndex } from "@/features/messages/state";

export interface ListItem {
  /** A day header shows the date of entry, the day's newest message. */
  type: "dayHeader" | "firstMessage" | "message";
  key: string;
  entry: IndexEntry;
}

// FlashList keeps the top item in position by its key. Were this key the date, the first message of
// a new day would be inserted above the visible area.
const FIRST_HEADER_KEY = "first-day";

/** Inserts a header before the first entry of each day in the phone's time zone. */
export function buildListItems(entries: MessageIndex): ListItem[] {
  const items: ListItem[] = [];
  let dayStartMs = Infinity;
  for (const entry of entries) {
    const isFirstEntry = items.length === 0;
    if (entry.occurredAtMs < dayStartMs) {
      dayStartMs = startOfDay(entry.occurredAtMs).getTime();
      items.push({
        type: "dayHeader",
        key: isFirstEntry ? FIRST_HEADER_KEY : `day-${dayStartMs}`,
        entry,
      });
    }
    items.push({ type: isFirstEntry ? "firstMessage" : "message", key: entry.id, entry });
  }
  return items;
}
