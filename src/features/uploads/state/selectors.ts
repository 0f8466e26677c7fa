import { createSelector } from "@reduxjs/toolkit";

import { selectAuthStatus } from "@/features/auth/state";
import { selectNetworkType } from "@/features/connectivity/state";
import { selectIsWifiOnly } from "@/features/settings/state";
import type { NetworkType } from "@/services/device/NetworkService";
import type { RootState } from "@/store/types";

import type { Transfer, TransfersState } from "./transfersSlice";
import { isFinished, isInQueue, type Upload } from "./Upload";
import { uploadsAdapter } from "./uploadsSlice";

export type NetworkCondition = "usable" | "offline" | "wifiRequired";

export function getNetworkCondition(
  networkType: NetworkType,
  isWifiOnly: boolean,
): NetworkCondition {
  if (networkType === "none") {
    return "offline";
  }
  return isWifiOnly && networkType === "cellular" ? "wifiRequired" : "usable";
}

export function selectNetworkCondition(state: RootState): NetworkCondition {
  return getNetworkCondition(selectNetworkType(state), selectIsWifiOnly(state));
}

/** Oldest first. */
export const { selectAll: selectUploads } = uploadsAdapter.getSelectors(
  (state: RootState) => state.uploads,
);

export function selectUploadById(state: RootState, uploadId: string): Upload | undefined {
  return state.uploads.entities[uploadId];
}

export function selectPendingAborts(state: RootState): Upload[] {
  return state.uploads.pendingAborts;
}

export function selectTransfers(state: RootState): TransfersState {
  return state.transfers;
}

export function selectTransfer(state: RootState, uploadId: string): Transfer | undefined {
  return state.transfers[uploadId];
}

export const selectUnfinishedUploads = createSelector([selectUploads], (uploads) =>
  uploads.filter((upload) => !isFinished(upload)),
);

export function selectUnfinishedUploadCount(state: RootState): number {
  return selectUnfinishedUploads(state).length;
}

/** The uploads that the scheduler works on, in order. Empty while no user is signed in. */
export const selectQueue = createSelector(
  [selectUploads, selectAuthStatus],
  (uploads, authStatus) => (authStatus === "signedIn" ? uploads.filter(isInQueue) : []),
);

/** Ids in display order: the order of transfer, then failed and finished uploads, newest first. */
export const selectListedUploadIds = createSelector([selectUploads], (uploads) => {
  const newestFirst = [...uploads].reverse();
  return [
    ...uploads.filter((upload) => upload.state !== "failed" && !isFinished(upload)),
    ...newestFirst.filter((upload) => upload.state === "failed"),
    ...newestFirst.filter(isFinished),
  ].map(({ id }) => id);
});

/** Only the first upload in the queue is sending; paused uploads count as waiting. */
export const selectUploadCounts = createSelector(
  [selectUnfinishedUploads, selectQueue],
  (uploads, queue) => {
    const uploading = queue[0]?.state === "uploading" ? 1 : 0;
    return {
      uploading,
      waiting: uploads.filter(({ state }) => state !== "failed").length - uploading,
    };
  },
);

export function selectCanCancelUpload(state: RootState, uploadId: string): boolean {
  const upload = selectUploadById(state, uploadId);
  return upload !== undefined && !isFinished(upload);
}
