import { useEffect } from "react";

import { selectTappedMessageId, tappedMessageOpened } from "@/features/push/state";
import { uploadsTabOpened, selectIsUploadsTabRequested } from "@/features/uploads/state";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import type { ScreenProps } from "./types";

/**
 * Opens the screen for a shared video or a tapped notification. Both wait in the store until
 * the user is signed in and the tabs are mounted.
 */
export function usePendingNavigation(navigation: ScreenProps<"Tabs">["navigation"]): void {
  const dispatch = useAppDispatch();
  const isUploadsTabRequested = useAppSelector(selectIsUploadsTabRequested);
  const tappedMessageId = useAppSelector(selectTappedMessageId);

  useEffect(() => {
    if (isUploadsTabRequested) {
      navigation.popTo("Tabs", { screen: "Uploads" });
      dispatch(uploadsTabOpened());
    }
  }, [dispatch, isUploadsTabRequested, navigation]);

  useEffect(() => {
    if (tappedMessageId !== null) {
      navigation.popTo("Tabs", { screen: "Inbox" });
      navigation.push("MessageDetail", { messageId: tappedMessageId });
      dispatch(tappedMessageOpened());
    }
  }, [dispatch, navigation, tappedMessageId]);
}
