import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useDeferredValue, useMemo, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import {
  countNewerEntries,
  type IndexEntry,
  selectListEntries,
  setScrollAnchor,
} from "@/features/messages/state";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { buildListItems, type ListItem } from "./listItems";

// Less than the height of a day header, which is therefore the top item of an unscrolled list.
const SCROLLED_OFFSET_PT = 16;

interface ListScrolling {
  listRef: RefObject<FlashListRef<ListItem> | null>;
  items: ListItem[];
  /** The messages that are withheld from items until the list returns to its top. */
  newMessageCount: number;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToTop: () => void;
}

/** Keeps the rows of a scrolled list still while messages arrive and while it is refreshed. */
export function useListScrolling(): ListScrolling {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectListEntries);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  // The first entry when the list left its top; null while it is there.
  const [pinnedEntry, setPinnedEntry] = useState<IndexEntry | null>(null);
  useScrollToTop(listRef);

  // FlashList records its top item when it renders. Rows that are released before that render would
  // be offset against the previous top item, and end up above the visible area.
  const firstEntry = useDeferredValue(pinnedEntry);
  const newerCount = firstEntry ? countNewerEntries(entries, firstEntry) : 0;
  // Withholding every entry would show the empty state.
  const newMessageCount = newerCount < entries.length ? newerCount : 0;
  const items = useMemo(
    () => buildListItems(entries.slice(newMessageCount)),
    [entries, newMessageCount],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (nativeEvent.contentOffset.y <= SCROLLED_OFFSET_PT) {
      setPinnedEntry(null);
      dispatch(setScrollAnchor(null));
      return;
    }
    const lastVisibleIndex = listRef.current?.computeVisibleIndices().endIndex ?? 0;
    setPinnedEntry(pinnedEntry ?? entries[0] ?? null);
    dispatch(setScrollAnchor(items[lastVisibleIndex]?.entry ?? null));
  }

  return {
    listRef,
    items,
    newMessageCount,
    handleScroll,
    scrollToTop: () => listRef.current?.scrollToTop({ animated: !isMotionReduced }),
  };
}
