import { isAnyOf } from "@reduxjs/toolkit";

import { selectAuthStatus, selectCurrentUser, sessionStarted } from "@/features/auth/state";
import { appActivityChanged, networkTypeChanged } from "@/features/connectivity/state";
import { i18n } from "@/locales/i18n";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { FeatureContext, RootState } from "@/store/types";

import { startBackgroundExecution } from "./background/startBackgroundExecution";
import { startUploadNotifications } from "./background/startUploadNotifications";
import { startScheduler } from "./scheduler/startScheduler";
import { selectPendingAborts, selectQueue, selectUnfinishedUploads } from "./selectors";
import { reconcileUploads, sendPendingAborts } from "./uploadThunks";
import { uploadsTabRequested } from "./videoImport/videoImportSlice";
import { importPendingSelection, importSelection } from "./videoImport/videoImportThunks";

const triggersServerSync = isAnyOf(sessionStarted, appActivityChanged, networkTypeChanged);

function selectReferencedLocalUris(state: RootState): string[] {
  return selectUnfinishedUploads(state).map(({ localUri }) => localUri);
}

/** Deletes a video once its upload is finished or discarded, and unreferenced files at launch. */
function startFileCleanup({ getState, startListening, services }: FeatureContext): void {
  const { videoStorage } = services.uploads;
  try {
    videoStorage.deleteUnreferencedFiles(selectReferencedLocalUris(getState()));
  } catch (error) {
    services.crashReporter.recordError(error);
  }
  startListening({
    predicate: (_action, state, previousState) =>
      selectUnfinishedUploads(state).length < selectUnfinishedUploads(previousState).length,
    effect(_action, { getOriginalState }) {
      const referencedLocalUris = selectReferencedLocalUris(getState());
      selectReferencedLocalUris(getOriginalState())
        .filter((localUri) => !referencedLocalUris.includes(localUri))
        .forEach((localUri) => videoStorage.deleteVideo(localUri));
    },
  });
}

function startServerSync({ dispatch, startListening }: FeatureContext): void {
  startListening({
    predicate: (action, state) => triggersServerSync(action) && selectCurrentUser(state) !== null,
    async effect() {
      await Promise.all([dispatch(sendPendingAborts()), dispatch(reconcileUploads())]);
    },
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectPendingAborts(state).length > selectPendingAborts(previousState).length,
    effect: () => dispatch(sendPendingAborts()),
  });
}

/** Keeps the periodic system task registered only while it has something to resume. */
function startResumeTaskRegistration({ getState, startListening, services }: FeatureContext): void {
  let isEnabled: boolean | null = null;

  function hasPendingWork(): boolean {
    return selectQueue(getState()).length > 0 || selectPendingAborts(getState()).length > 0;
  }

  startListening({
    predicate: (_action, state) =>
      selectAuthStatus(state) !== "restoring" && hasPendingWork() !== isEnabled,
    async effect() {
      isEnabled = hasPendingWork();
      await services.uploads.backgroundExecution.setResumeTaskEnabled(isEnabled);
    },
  });
}

function startVideoImport({
  dispatch,
  getState,
  startListening,
  services,
}: FeatureContext): Unsubscribe {
  void dispatch(importPendingSelection());
  startListening({
    predicate: (action) => appActivityChanged.match(action) && action.payload,
    effect: () => dispatch(importPendingSelection()),
  });
  return services.uploads.shareReceiver.onShare((selection) => {
    dispatch(uploadsTabRequested());
    if (selectCurrentUser(getState()) === null) {
      services.toast.showInfo(i18n.t("uploads:signInToUpload"));
    }
    void dispatch(importSelection(selection));
  });
}

export function startUploads(context: FeatureContext): Unsubscribe {
  // The clean-up empties the cache into which videos are copied, so it must precede the import.
  startFileCleanup(context);
  startServerSync(context);
  startResumeTaskRegistration(context);
  const stopFunctions = [
    startScheduler(context),
    startBackgroundExecution(context),
    startUploadNotifications(context),
    startVideoImport(context),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
