import { useState } from "react";

import { useLinks } from "@/hooks/useLinks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import {
  type ImportError,
  importErrorDismissed,
  selectImportError,
} from "../state/videoImport/videoImportSlice";

export type ImportErrorReason = ImportError["reason"];

interface ImportErrorViewModel {
  error: ImportError | null;
  isVisible: boolean;
  close: () => void;
  handleClosed: () => void;
  openSettings: () => void;
}

export function useImportErrorViewModel(): ImportErrorViewModel {
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useLinks();
  const error = useAppSelector(selectImportError);
  // The error stays in the store until the dialog has faded out.
  const [isClosing, setIsClosing] = useState(false);

  return {
    error,
    isVisible: !isClosing,
    close: () => setIsClosing(true),
    handleClosed() {
      if (isClosing) {
        dispatch(importErrorDismissed());
        setIsClosing(false);
      }
    },
    openSettings() {
      setIsClosing(true);
      openSystemSettings();
    },
  };
}
