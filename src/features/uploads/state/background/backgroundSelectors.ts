import type { RootState } from "@/store/types";

import { selectNetworkCondition, selectQueue, selectTransfer } from "../selectors";
import { selectUploadProgress, type UploadProgress } from "../uploadProgress";

export function selectCurrentUploadProgress(state: RootState): UploadProgress | null {
  const [currentUpload] = selectQueue(state);
  return currentUpload ? selectUploadProgress(state, currentUpload) : null;
}

/** Whether stopping JavaScript now would halt an upload that could otherwise proceed. */
export function selectIsJavaScriptRequired(state: RootState, isSystemManaged: boolean): boolean {
  if (selectNetworkCondition(state) !== "usable") {
    return false;
  }
  return selectQueue(state).some(({ id }) => {
    const transfer = selectTransfer(state, id);
    return !isSystemManaged || !transfer?.areAllPartsEnqueued || transfer.retry !== null;
  });
}
