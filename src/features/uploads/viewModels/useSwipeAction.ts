import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { selectCanCancelUpload } from "../state/selectors";
import { uploadDeleted } from "../state/uploadsSlice";

interface SwipeAction {
  icon: IconName;
  label: string;
  perform: () => void;
}

/** A row's one action: Cancel until the upload is finished, and Delete afterwards. */
export function useSwipeAction(
  uploadId: string,
  onRequestCancel: (uploadId: string) => void,
): SwipeAction {
  const { t } = useTranslation("uploads");
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const canCancel = useAppSelector((state) => selectCanCancelUpload(state, uploadId));

  return {
    icon: canCancel ? "close" : "trash-can-outline",
    label: t(canCancel ? "action.cancel" : "action.delete"),
    perform() {
      haptics.playSelection();
      if (canCancel) {
        onRequestCancel(uploadId);
      } else {
        dispatch(uploadDeleted(uploadId));
      }
    },
  };
}
