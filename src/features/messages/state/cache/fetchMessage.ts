import { ApiError } from "@/services/api/ApiError";
import type { Message } from "@/services/api/schema";
import type { AppThunk } from "@/store/types";

import { selectRevision } from "../messageSelectors";
import { messageFetched, messageNotFound } from "./messageCacheSlice";

/**
 * Loads one message into the cache, which also renews its image URLs. Rejects with the ApiError;
 * after a 404 the message is no longer cached.
 */
export function fetchMessage(messageId: string): AppThunk<Promise<Message>> {
  return async (dispatch, getState, { api }) => {
    const requestRevision = selectRevision(getState());
    try {
      const message = await api.messages.getMessage(messageId);
      dispatch(messageFetched({ message, requestRevision }));
      return message;
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) {
        dispatch(messageNotFound(messageId));
      }
      throw error;
    }
  };
}
