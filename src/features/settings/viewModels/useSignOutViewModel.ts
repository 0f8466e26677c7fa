import { useRef, useState } from "react";

import { signOut } from "@/features/auth/state";
import { selectIsOnline } from "@/features/connectivity/state";
import { sendPendingChanges } from "@/features/messages/state";
import { cancelUnfinishedUploads, selectUnfinishedUploadCount } from "@/features/uploads/state";
import { sleep } from "@/services/sleep";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** An abort that takes longer is sent at the same user's next sign-in. */
export const UPLOAD_ABORT_TIMEOUT_MS = 3_000;

type SignOutStep = "confirming" | "sendingChanges" | "signingOut";

interface SignOutViewModel {
  isOnline: boolean;
  isBusy: boolean;
  canCancel: boolean;
  unfinishedUploadCount: number;
  /** Above 0 after a confirmation that could not send every change; the next one discards them. */
  unsentChangeCount: number;
  confirmSignOut: () => Promise<void>;
  cancelSignOut: () => void;
}

export function useSignOutViewModel(closeDialog: () => void): SignOutViewModel {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const unfinishedUploadCount = useAppSelector(selectUnfinishedUploadCount);
  const [step, setStep] = useState<SignOutStep>("confirming");
  const [unsentChangeCount, setUnsentChangeCount] = useState(0);
  const attemptController = useRef<AbortController>(null);
  const canCancel = step !== "signingOut";

  async function completeSignOut(): Promise<void> {
    setStep("signingOut");
    await Promise.race([dispatch(cancelUnfinishedUploads()), sleep(UPLOAD_ABORT_TIMEOUT_MS)]);
    await dispatch(signOut());
  }

  async function sendChangesAndSignOut(): Promise<void> {
    attemptController.current = new AbortController();
    const { signal } = attemptController.current;
    setStep("sendingChanges");
    const remainingCount = await dispatch(sendPendingChanges());
    if (signal.aborted) {
      return;
    }
    if (remainingCount > 0) {
      setUnsentChangeCount(remainingCount);
      setStep("confirming");
      return;
    }
    await completeSignOut();
  }

  function cancelSignOut(): void {
    if (canCancel) {
      attemptController.current?.abort();
      setStep("confirming");
      setUnsentChangeCount(0);
      closeDialog();
    }
  }

  return {
    isOnline,
    isBusy: step !== "confirming",
    canCancel,
    unfinishedUploadCount,
    unsentChangeCount,
    confirmSignOut: unsentChangeCount > 0 ? completeSignOut : sendChangesAndSignOut,
    cancelSignOut,
  };
}
