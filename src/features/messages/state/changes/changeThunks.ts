import { selectCurrentUser } from "@/features/auth/state";
import type { MessageFilter } from "@/services/api/messagesApi";
import type { ResolutionOutcome } from "@/services/api/schema";
import type { AppThunk } from "@/store/types";

import { selectMessageById } from "../messageSelectors";
import type { PendingChange } from "./pendingChange";
import { changeQueued } from "./pendingChangesSlice";
import { sendPendingChanges } from "./sendPendingChanges";

interface ResolveMessageOptions {
  messageId: string;
  outcome: ResolutionOutcome;
  note?: string;
}

/** Shows change at once, and sends it now or when the server can next be reached. */
function queueChange(change: PendingChange): AppThunk {
  return (dispatch) => {
    dispatch(changeQueued(change));
    void dispatch(sendPendingChanges());
  };
}

export function markMessageRead(messageId: string): AppThunk {
  return queueChange({ kind: "read", messageId });
}

export function markMessageUnread(messageId: string): AppThunk {
  return queueChange({ kind: "unread", messageId });
}

export function markAllMessagesRead(filter: MessageFilter, maxMessageId: string): AppThunk {
  return queueChange({ kind: "readAll", filter: { ...filter, isUnreadOnly: true }, maxMessageId });
}

export function resolveMessage({ messageId, outcome, note = "" }: ResolveMessageOptions): AppThunk {
  return (dispatch, getState) => {
    const resolution = {
      outcome,
      // The server also returns a blank note as null.
      note: note.trim() || null,
      userName: selectCurrentUser(getState())?.name ?? null,
      createdAt: new Date().toISOString(),
    };
    dispatch(queueChange({ kind: "resolve", messageId, resolution }));
  };
}

export function reopenMessage(messageId: string): AppThunk {
  return (dispatch, getState) => {
    const removedResolution = selectMessageById(getState(), messageId)?.resolution;
    if (removedResolution) {
      dispatch(queueChange({ kind: "reopen", messageId, removedResolution }));
    }
  };
}
