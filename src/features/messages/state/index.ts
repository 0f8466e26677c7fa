import { messageCacheSlice } from "./messageCacheSlice";
import { messageListSlice } from "./messageListSlice";
import { messageCachePersistence, pendingChangesPersistence } from "./messagePersistence";
import { messageSyncSlice } from "./messageSyncSlice";
import { pendingChangesSlice } from "./pendingChangesSlice";

export {
  markAllMessagesRead,
  markMessageRead,
  markMessageUnread,
  reopenMessage,
  resolveMessage,
} from "./changeThunks";
export { fetchMessage } from "./fetchMessage";
export {
  type ConnectionProblem,
  type EmptyListReason,
  type ListEnd,
  selectConnectionProblem,
  selectEmptyListReason,
  selectListEnd,
} from "./listStatusSelectors";
export { loadNextPage, setScrollAnchor, syncInbox } from "./listThunks";
export { EMPTY_FILTER } from "./messageFilter";
export { countNewerEntries, type IndexEntry, type MessageIndex } from "./messageIndex";
export { filterChanged, selectFilter } from "./messageListSlice";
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
export { selectPendingChanges } from "./pendingChangesSlice";
export { getReadAllScope, type ReadAllScope } from "./readAllScope";
export { sendPendingChanges } from "./sendPendingChanges";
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
