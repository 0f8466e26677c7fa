import { messageCacheSlice } from "./cache/messageCacheSlice";
import { pendingChangesSlice } from "./changes/pendingChangesSlice";
import { messageListSlice } from "./list/messageListSlice";
import { messageCachePersistence, pendingChangesPersistence } from "./messagePersistence";
import { messageSyncSlice } from "./sync/messageSyncSlice";

export {
  markAllMessagesRead,
  markMessageRead,
  markMessageUnread,
  reopenMessage,
  resolveMessage,
} from "./changes/changeThunks";
export { fetchMessage } from "./cache/fetchMessage";
export {
  type ConnectionProblem,
  type EmptyListReason,
  type ListEnd,
  selectConnectionProblem,
  selectEmptyListReason,
  selectListEnd,
} from "./list/listStatusSelectors";
export { loadNextPage, setScrollAnchor, syncInbox } from "./list/listThunks";
export { EMPTY_FILTER } from "./messageFilter";
export { countNewerEntries, type IndexEntry, type MessageIndex } from "./cache/messageIndex";
export { filterChanged, selectFilter } from "./list/messageListSlice";
export {
  type ConnectionStatus,
  selectConnectionStatus,
  selectHasMessages,
  selectLastUpdatedAt,
  selectListEntries,
  selectMessageById,
  selectUnreadCount,
  selectUnreadCounts,
} from "./messageSelectors";
export { selectPendingChanges } from "./changes/pendingChangesSlice";
export { getReadAllScope, type ReadAllScope } from "./changes/readAllScope";
export { sendPendingChanges } from "./changes/sendPendingChanges";
export { startMessages } from "./startMessages";
export { SEVERITIES, type UnreadCounts } from "./unreadCounts";

export const messagesReducers = {
  messageCache: messageCacheSlice.reducer,
  messageList: messageListSlice.reducer,
  messageSync: messageSyncSlice.reducer,
  pendingChanges: pendingChangesSlice.reducer,
};

// Separate storage keys: an unreadable cache must not discard the queue.
export const messagesPersistence = {
  messageCache: messageCachePersistence,
  pendingChanges: pendingChangesPersistence,
};
