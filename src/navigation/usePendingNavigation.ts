import { type NavigationContainerRef, StackActions } from "@react-navigation/native";
import { useEffect } from "react";

import { selectTappedMessageId, tappedMessageOpened } from "@/features/push/state";
import { selectIsUploadsTabRequested, uploadsTabOpened } from "@/features/uploads/state";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import type { RootStackParamList } from "./types";

/**
 * Opens the screen for a shared video or a tapped notification. Both wait in the store until
 * canNavigate, that is until the navigator is mounted and the user is signed in.
 */
export function usePendingNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  canNavigate: boolean,
): void {
  const dispatch = useAppDispatch();
  const isUploadsTabRequested = useAppSelector(selectIsUploadsTabRequested);
  const tappedMessageId = useAppSelector(selectTappedMessageId);

  useEffect(() => {
    if (canNavigate && isUploadsTabRequested) {
      navigation.dispatch(StackActions.popTo("Tabs", { screen: "Uploads" }));
      dispatch(uploadsTabOpened());
    }
  }, [canNavigate, dispatch, isUploadsTabRequested, navigation]);

  useEffect(() => {
    if (canNavigate && tappedMessageId !== null) {
      navigation.dispatch(StackActions.popTo("Tabs", { screen: "Inbox" }));
      navigation.dispatch(StackActions.push("MessageDetail", { messageId: tappedMessageId }));
      dispatch(tappedMessageOpened());
    }
  }, [canNavigate, dispatch, navigation, tappedMessageId]);
}
