import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import { selectIsOnline } from "@/features/connectivity/state";
import { useAppSelector } from "@/store/hooks";

import { selectListedUploadIds, selectUploadCounts } from "../state/selectors";
import { selectIsPicking } from "../state/videoImport/videoImportSlice";
import { type CancelConfirmation, useCancelConfirmation } from "./useCancelConfirmation";
import { useVideoSourceSheet, type VideoSourceSheetModel } from "./useVideoSourceSheet";

interface UploadsViewModel {
  subtitle: string;
  uploadIds: string[];
  isPicking: boolean;
  isOffline: boolean;
  sourceSheet: VideoSourceSheetModel;
  cancelConfirmation: CancelConfirmation;
  openUpload: (uploadId: string) => void;
}

export function useUploadsViewModel(): UploadsViewModel {
  const { t } = useTranslation("uploads");
  const navigation = useNavigation();
  const counts = useAppSelector(selectUploadCounts, shallowEqual);
  const summary = (["uploading", "waiting"] as const)
    .filter((group) => counts[group] > 0)
    .map((group) => t(`summary.${group}`, { count: counts[group] }))
    .join(" · ");

  return {
    subtitle: summary || t("subtitle"),
    uploadIds: useAppSelector(selectListedUploadIds, shallowEqual),
    isPicking: useAppSelector(selectIsPicking),
    isOffline: !useAppSelector(selectIsOnline),
    sourceSheet: useVideoSourceSheet(),
    cancelConfirmation: useCancelConfirmation(),
    openUpload: (uploadId) => navigation.navigate("UploadDetail", { uploadId }),
  };
}
