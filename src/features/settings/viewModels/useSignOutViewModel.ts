import { useState } from "react";

import { signOut } from "@/features/auth/state";
import { selectIsOnline } from "@/features/connectivity/state";
import { sendPendingChanges } from "@/features/messages/state";
import { cancelUnfinishedUploads, selectUnfinishedUploadCount } from "@/features/uploads/state";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

interface SignOutViewModel {
  isOnline: boolean;
  isBusy: boolean;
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
  const [isBusy, setIsBusy] = useState(false);
  const [unsentChangeCount, setUnsentChangeCount] = useState(0);

  async function confirmSignOut(): Promise<void> {
    setIsBusy(true);
    const hasAcceptedLoss = unsentChangeCount > 0;
    const remainingCount = hasAcceptedLoss ? 0 : await dispatch(sendPendingChanges());
    if (remainingCount > 0) {
      setUnsentChangeCount(remainingCount);
      setIsBusy(false);
      return;
    }
    await dispatch(cancelUnfinishedUploads());
    await dispatch(signOut());
  }

  function cancelSignOut(): void {
    if (!isBusy) {
      setUnsentChangeCount(0);
      closeDialog();
    }
  }

  return {
    isOnline,
    isBusy,
    unfinishedUploadCount,
    unsentChangeCount,
    confirmSignOut,
    cancelSignOut,
  };
}
