import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";
import type { Message } from "@/services/api/schema";
import { useAppSelector } from "@/store/hooks";

import { selectMessageById } from "../state";
import { type ImageFailures, useImageFailures } from "./useImageFailures";
import { type ImageSharing, useImageSharing } from "./useImageSharing";

export interface ImageViewerViewModel extends ImageFailures, ImageSharing {
  message: Message | undefined;
  imageIndex: number;
  isOverlayVisible: boolean;
  areControlsVisible: boolean;
  selectImage: (imageIndex: number) => void;
  toggleOverlay: () => void;
  toggleControls: () => void;
  closeViewer: () => void;
}

export function useImageViewerViewModel(
  messageId: string,
  initialImageIndex: number,
): ImageViewerViewModel {
  const navigation = useNavigation();
  const { orientation, haptics, crashReporter } = useServices();
  const message = useAppSelector((state) => selectMessageById(state, messageId));
  const [imageIndex, selectImage] = useState(initialImageIndex);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const imageFailures = useImageFailures(messageId);
  const imageSharing = useImageSharing(message, imageIndex);

  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);

  // Message detail, beneath the viewer, explains that the message no longer exists.
  useEffect(() => {
    if (message === undefined) {
      closeViewer();
    }
  }, [closeViewer, message]);

  useFocusEffect(
    useCallback(() => {
      orientation.allowRotation().catch(crashReporter.recordError);
      return () => void orientation.lockPortrait().catch(crashReporter.recordError);
    }, [crashReporter, orientation]),
  );

  return {
    ...imageFailures,
    ...imageSharing,
    message,
    imageIndex,
    isOverlayVisible,
    areControlsVisible,
    selectImage,
    toggleOverlay() {
      haptics.playSelection();
      setIsOverlayVisible(!isOverlayVisible);
    },
    toggleControls: () => setAreControlsVisible(!areControlsVisible),
    closeViewer,
  };
}
