import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorToast } from "@/hooks/useErrorToast";
import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { selectTransfer } from "../state/selectors";
import { uploadDeleted, uploadTransitioned } from "../state/uploadsSlice";
import type { UploadPresentation } from "./presentUpload";
import { getHint, listActions, type UploadAction, type UploadHint } from "./uploadDetailRules";
import { type CancelConfirmation, useCancelConfirmation } from "./useCancelConfirmation";
import { useUploadPresentation } from "./useUploadPresentation";

export interface UploadDetailViewModel extends UploadPresentation {
  subtitle: string;
  sentText: string;
  completedAtText: string | null;
  hint: UploadHint | null;
  actions: UploadAction[];
  isOpeningWebsite: boolean;
  cancelConfirmation: CancelConfirmation;
  performAction: (action: UploadAction) => void;
}

export function useUploadDetailViewModel(uploadId: string): UploadDetailViewModel | null {
  const { t } = useTranslation(["uploads", "common"]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { api, links, toast, uploads } = useServices();
  const { formatByteSize, formatDateTime, formatDuration } = useFormatters();
  const showErrorToast = useErrorToast();
  const now = useNow();
  const presentation = useUploadPresentation(uploadId);
  const cancelConfirmation = useCancelConfirmation();
  // Where the system transfers in the background, it does so only for parts already enqueued.
  const canContinueInBackground = useAppSelector(
    (state) =>
      !uploads.partTransfer.isSystemManaged ||
      selectTransfer(state, uploadId)?.areAllPartsEnqueued === true,
  );
  const [isOpeningWebsite, setIsOpeningWebsite] = useState(false);
  if (presentation === null) {
    return null;
  }

  async function openWebsite(): Promise<void> {
    setIsOpeningWebsite(true);
    try {
      const { websiteUrl } = await api.config.getConfig();
      if (websiteUrl === null) {
        toast.showInfo(t("websiteMissing"));
      } else {
        await links.openWebPage(websiteUrl);
      }
    } catch (error) {
      showErrorToast(error, t("common:openFailed"));
    } finally {
      setIsOpeningWebsite(false);
    }
  }

  const handlers: Record<UploadAction, () => void> = {
    cancel: () => cancelConfirmation.open(uploadId),
    pause: () => dispatch(uploadTransitioned({ uploadId, event: { type: "pausedByUser" } })),
    resume: () => dispatch(uploadTransitioned({ uploadId, event: { type: "resumed" } })),
    retry: () => dispatch(uploadTransitioned({ uploadId, event: { type: "retried" } })),
    openWebsite: () => void openWebsite(),
    delete() {
      navigation.goBack();
      dispatch(uploadDeleted(uploadId));
    },
  };

  const { upload, sizeText, bytesSent } = presentation;
  return {
    ...presentation,
    subtitle:
      upload.durationSec === null
        ? sizeText
        : `${sizeText} · ${formatDuration(upload.durationSec)}`,
    sentText: t("detail.sentOfTotal", { sent: formatByteSize(bytesSent), total: sizeText }),
    completedAtText: upload.completedAt === null ? null : formatDateTime(upload.completedAt, now),
    hint: getHint(presentation.status, canContinueInBackground),
    actions: listActions(upload),
    isOpeningWebsite,
    cancelConfirmation,
    performAction: (action) => handlers[action](),
  };
}
