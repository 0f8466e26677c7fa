import { useCallback, useState } from "react";

import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { selectCanCancelUpload, selectUploadById } from "../state/selectors";
import { uploadTransitioned } from "../state/uploadsSlice";

export interface CancelConfirmation {
  isVisible: boolean;
  fileName: string;
  open: (uploadId: string) => void;
  close: () => void;
  confirm: () => void;
}

export function useCancelConfirmation(): CancelConfirmation {
  const dispatch = useAppDispatch();
  // uploadId outlives isOpen, so the dialog keeps its text while it fades out.
  const [{ uploadId, isOpen }, setRequest] = useState({ uploadId: "", isOpen: false });
  const fileName = useAppSelector((state) => selectUploadById(state, uploadId)?.fileName ?? "");
  const canCancel = useAppSelector((state) => selectCanCancelUpload(state, uploadId));
  const open = useCallback((id: string) => setRequest({ uploadId: id, isOpen: true }), []);

  return {
    isVisible: isOpen && canCancel,
    fileName,
    open,
    close: () => setRequest({ uploadId, isOpen: false }),
    confirm: () => dispatch(uploadTransitioned({ uploadId, event: { type: "cancelled" } })),
  };
}
