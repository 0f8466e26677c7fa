import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { selectIsOnline } from "@/features/connectivity/state";
import { messageClosed } from "@/features/push/state";
import { useServices } from "@/hooks/useServices";
import { ApiError } from "@/services/api/ApiError";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { Message } from "@/services/api/schema";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { fetchMessage, markMessageRead, selectMessageById } from "../state";
import { type ImageSharing, useImageSharing } from "./useImageSharing";

export type UnavailableReason = "loading" | "notFound" | "offline" | "failed";

interface MessageDetailViewModel extends ImageSharing {
  message: Message | undefined;
  /** Why message is undefined. */
  unavailableReason: UnavailableReason;
  imageIndex: number;
  selectImage: (imageIndex: number) => void;
  openImage: (imageIndex: number) => void;
  retryLoading: () => void;
}

export function useMessageDetailViewModel(messageId: string): MessageDetailViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { crashReporter } = useServices();
  const message = useAppSelector((state) => selectMessageById(state, messageId));
  const isOnline = useAppSelector(selectIsOnline);
  const [requestStatus, setRequestStatus] = useState<"pending" | "completed" | "failed">("pending");
  const [imageIndex, selectImage] = useState(0);
  const imageSharing = useImageSharing(message, imageIndex);
  const isLoaded = message !== undefined;

  const loadMessage = useCallback(() => {
    dispatch(fetchMessage(messageId)).then(
      () => setRequestStatus("completed"),
      (error: unknown) => {
        if (error instanceof ApiError && error.status === 404) {
          setRequestStatus("completed");
          return;
        }
        reportUnexpectedError(crashReporter, error);
        setRequestStatus("failed");
      },
    );
  }, [crashReporter, dispatch, messageId]);

  useEffect(() => {
    if (isOnline) {
      loadMessage();
    }
  }, [isOnline, loadMessage]);

  // Does not depend on message.read, or it would undo "Mark unread" while the screen closes.
  useEffect(() => {
    if (isLoaded) {
      dispatch(markMessageRead(messageId));
    }
  }, [dispatch, isLoaded, messageId]);

  useEffect(() => () => void dispatch(messageClosed(messageId)), [dispatch, messageId]);

  function getUnavailableReason(): UnavailableReason {
    if (requestStatus === "completed") {
      return "notFound";
    }
    if (!isOnline) {
      return "offline";
    }
    return requestStatus === "pending" ? "loading" : "failed";
  }

  return {
    ...imageSharing,
    message,
    unavailableReason: getUnavailableReason(),
    imageIndex,
    selectImage,
    openImage: (index) => navigation.navigate("ImageViewer", { messageId, imageIndex: index }),
    retryLoading() {
      setRequestStatus("pending");
      loadMessage();
    },
  };
}
