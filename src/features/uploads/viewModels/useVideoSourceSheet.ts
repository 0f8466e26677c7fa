import { useRef, useState } from "react";

import { useAppDispatch } from "@/store/hooks";

import { pickVideos } from "../state/videoImport/videoImportThunks";

export interface VideoSourceSheetModel {
  isVisible: boolean;
  open: () => void;
  close: () => void;
  chooseGallery: () => void;
  handleClosed: () => void;
}

export function useVideoSourceSheet(): VideoSourceSheetModel {
  const dispatch = useAppDispatch();
  const [isVisible, setIsVisible] = useState(false);
  const isGalleryChosen = useRef(false);

  return {
    isVisible,
    open: () => setIsVisible(true),
    close: () => setIsVisible(false),
    chooseGallery() {
      isGalleryChosen.current = true;
      setIsVisible(false);
    },
    // iOS cannot present the picker until the sheet is gone.
    handleClosed() {
      if (isGalleryChosen.current) {
        isGalleryChosen.current = false;
        void dispatch(pickVideos());
      }
    },
  };
}
