import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { syncInbox } from "@/features/messages/state";
import { selectIsPushUnavailable } from "@/features/push/state";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { type InboxFilters, useInboxFilters } from "./inbox/useInboxFilters";
import { type MarkAllRead, useMarkAllRead } from "./inbox/useMarkAllRead";

/** Holds nothing that changes with a message; the header, list and rows subscribe separately. */
interface InboxViewModel {
  filters: InboxFilters;
  markAllRead: MarkAllRead;
}

export function useInboxViewModel(): InboxViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPushUnavailable = useAppSelector(selectIsPushUnavailable);

  // Without pushes, opening the Inbox is the only cue that a message may have been missed.
  useEffect(() => {
    if (isPushUnavailable) {
      return navigation.addListener("focus", () => void dispatch(syncInbox()));
    }
  }, [dispatch, isPushUnavailable, navigation]);

  return { filters: useInboxFilters(), markAllRead: useMarkAllRead() };
}
