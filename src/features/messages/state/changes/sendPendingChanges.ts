import { addListener } from "@reduxjs/toolkit";

import { i18n } from "@/locales/i18n";
import { ApiError } from "@/services/api/ApiError";
import type { MessagesApi } from "@/services/api/messagesApi";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { Resolution } from "@/services/api/schema";
import type { AppDispatch, AppThunk } from "@/store/types";

import { changeConfirmed } from "../actions";
import { fetchMessage } from "../cache/fetchMessage";
import { messageNotFound } from "../cache/messageCacheSlice";
import { selectCanRequest, selectMessageById, selectRevision } from "../messageSelectors";
import { isSameResolution, type PendingChange } from "./pendingChange";
import {
  changeRejected,
  selectIsSending,
  selectPendingChanges,
  sendingFinished,
  sendingStarted,
} from "./pendingChangesSlice";

const ALREADY_HANDLED_CODE = "already_handled";

/**
 * The route deletes whichever resolution exists. When a colleague has replaced expectedResolution
 * while the change was queued, this rejects as a conflicting "resolve" does.
 */
async function deleteExpectedResolution(
  api: MessagesApi,
  messageId: string,
  expectedResolution: Resolution,
): Promise<void> {
  const { resolution } = await api.getMessage(messageId);
  if (resolution === null) {
    return;
  }
  if (!isSameResolution(resolution, expectedResolution)) {
    throw new ApiError({ kind: "response", status: 409, code: ALREADY_HANDLED_CODE });
  }
  await api.deleteResolution(messageId);
}

/** Sends change and returns it as the server stored it. */
async function requestChange(api: MessagesApi, change: PendingChange): Promise<PendingChange> {
  switch (change.kind) {
    case "read":
      await api.markRead(change.messageId);
      return change;
    case "unread":
      await api.markUnread(change.messageId);
      return change;
    case "readAll":
      await api.markAllRead(change.filter, change.maxMessageId);
      return change;
    case "resolve": {
      const { outcome, note } = change.resolution;
      const { resolution } = await api.createResolution(change.messageId, { outcome, note });
      return { ...change, resolution: resolution ?? change.resolution };
    }
    case "reopen":
      await deleteExpectedResolution(api, change.messageId, change.removedResolution);
      return change;
  }
}

function reportResolutionConflict(messageId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { toast, crashReporter }) => {
    await dispatch(fetchMessage(messageId)).catch((error: unknown) =>
      reportUnexpectedError(crashReporter, error),
    );
    const message = selectMessageById(getState(), messageId);
    if (!message) {
      return;
    }
    const { title, resolution } = message;
    toast.showInfo(
      resolution?.userName
        ? i18n.t("inbox:changes.alreadyHandledBy", { title, userName: resolution.userName })
        : i18n.t("inbox:changes.alreadyHandled", { title }),
    );
  };
}

function discardRejectedChange(change: PendingChange, error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { toast, crashReporter }) => {
    dispatch(changeRejected());
    const { status, code } = error instanceof ApiError ? error : { status: null, code: null };
    if (change.kind !== "readAll" && code === ALREADY_HANDLED_CODE) {
      await dispatch(reportResolutionConflict(change.messageId));
    } else if (change.kind !== "readAll" && status === 404) {
      dispatch(messageNotFound(change.messageId));
    } else {
      crashReporter.recordError(error);
      toast.showError(i18n.t("inbox:changes.rejected"));
    }
  };
}

/** Resolves with whether the first change left the queue. */
function sendFirstChange(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api }) => {
    const [change] = selectPendingChanges(getState());
    if (!change || !selectCanRequest(getState())) {
      return false;
    }
    const requestRevision = selectRevision(getState());
    try {
      const confirmedChange = await requestChange(api.messages, change);
      dispatch(changeConfirmed({ change: confirmedChange, requestRevision }));
    } catch (error) {
      if (isRetryable(error)) {
        return false;
      }
      await dispatch(discardRejectedChange(change, error));
    }
    return true;
  };
}

/** A response without an error code comes from a proxy or captive portal, not from the server. */
function isRetryable(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.isTransient || error.status === 401 || error.code === null)
  );
}

function waitUntilSendingFinishes(dispatch: AppDispatch): Promise<void> {
  return new Promise((resolve) => {
    dispatch(
      addListener({
        actionCreator: sendingFinished,
        effect(_action, { unsubscribe }) {
          unsubscribe();
          resolve();
        },
      }),
    );
  });
}

/**
 * Sends the queue in order, one request at a time, and stops at the first failure that a retry can
 * fix. Resolves with the number of changes still unsent; never rejects.
 */
export function sendPendingChanges(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const countUnsent = (): number => selectPendingChanges(getState()).length;
    if (selectIsSending(getState())) {
      await waitUntilSendingFinishes(dispatch);
    } else if (countUnsent() > 0) {
      dispatch(sendingStarted());
      let canContinue = true;
      while (canContinue && countUnsent() > 0) {
        canContinue = await dispatch(sendFirstChange());
      }
      dispatch(sendingFinished());
    }
    return countUnsent();
  };
}
