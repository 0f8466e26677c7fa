import { selectIsAppActive } from "@/features/connectivity/state";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { FeatureContext, RootState } from "@/store/types";

import { selectUploadById } from "../selectors";
import { uploadTransitioned } from "../uploadsSlice";
import { uploadsTabRequested } from "../videoImport/videoImportSlice";
import { selectIsJavaScriptRequired } from "./backgroundSelectors";
import {
  buildFailureNotification,
  buildInterruptionNotification,
  INTERRUPTION_NOTIFICATION_ID,
} from "./uploadNotifications";

export const INTERRUPTION_DELAY_SEC = 180;
const POSTPONE_INTERVAL_MS = 60_000;

function reportOutcomes({ startListening, services }: FeatureContext): void {
  startListening({
    actionCreator: uploadTransitioned,
    async effect({ payload: { uploadId } }, { getState, getOriginalState }) {
      const upload = selectUploadById(getState(), uploadId);
      if (!upload || upload.state === selectUploadById(getOriginalState(), uploadId)?.state) {
        return;
      }
      const isAppActive = selectIsAppActive(getState());
      if (upload.state === "completed" && isAppActive) {
        services.haptics.playSuccess();
      }
      if (upload.error !== null && !isAppActive) {
        await services.uploads.notifier.showNotification(
          buildFailureNotification(upload, upload.error),
        );
      }
    },
  });
}

/**
 * The system stops an app without an event. A notification is therefore scheduled in advance and
 * postponed for as long as JavaScript runs, so that it appears only once JavaScript has stopped.
 */
function reportInterruptions({ startListening, services }: FeatureContext): Unsubscribe {
  const { notifier, partTransfer } = services.uploads;
  const { recordError } = services.crashReporter;
  let postponeTimer: ReturnType<typeof setInterval> | undefined;

  function isJavaScriptRequired(state: RootState): boolean {
    return selectIsJavaScriptRequired(state, partTransfer.isSystemManaged);
  }

  function postponeNotification(): void {
    notifier
      .scheduleNotification(buildInterruptionNotification(), INTERRUPTION_DELAY_SEC)
      .catch(recordError);
  }

  function removeNotification(): void {
    notifier.removeNotification(INTERRUPTION_NOTIFICATION_ID).catch(recordError);
  }

  // The previous launch may have left one behind.
  removeNotification();
  startListening({
    predicate: (_action, state) => isJavaScriptRequired(state) !== (postponeTimer !== undefined),
    effect(_action, { getState }) {
      clearInterval(postponeTimer);
      postponeTimer = undefined;
      if (isJavaScriptRequired(getState())) {
        postponeNotification();
        postponeTimer = setInterval(postponeNotification, POSTPONE_INTERVAL_MS);
      } else {
        removeNotification();
      }
    },
  });
  return () => clearInterval(postponeTimer);
}

/** Tells the user when an upload completes, fails in the background or is stopped by the system. */
export function startUploadNotifications(context: FeatureContext): Unsubscribe {
  reportOutcomes(context);
  const stopReporting = reportInterruptions(context);
  const unsubscribe = context.services.uploads.notifier.onTap(() =>
    context.dispatch(uploadsTabRequested()),
  );
  return () => {
    stopReporting();
    unsubscribe();
  };
}
