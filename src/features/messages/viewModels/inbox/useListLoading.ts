import { useState } from "react";

import {
  EMPTY_FILTER,
  type EmptyListReason,
  filterChanged,
  type ListEnd,
  loadNextPage,
  selectEmptyListReason,
  selectListEnd,
  syncInbox,
} from "@/features/messages/state";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

export interface ListLoading {
  /** Null while the list has rows. */
  emptyReason: EmptyListReason | null;
  listEnd: ListEnd;
  /** Whether a refresh that the user started is running. */
  isRefreshing: boolean;
  refreshList: () => void;
  retryNextPage: () => void;
  resetFilter: () => void;
}

export function useListLoading(): ListLoading {
  const dispatch = useAppDispatch();
  const emptyReason = useAppSelector(selectEmptyListReason);
  const listEnd = useAppSelector(selectListEnd);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(syncInbox());
    setIsRefreshing(false);
  }

  return {
    emptyReason,
    listEnd,
    isRefreshing,
    refreshList: () => void refreshList(),
    retryNextPage: () => void dispatch(loadNextPage()),
    resetFilter: () => dispatch(filterChanged(EMPTY_FILTER)),
  };
}
