import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  getReadAllScope,
  markAllMessagesRead,
  type ReadAllScope,
  selectUnreadCount,
} from "@/features/messages/state";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

export interface MarkAllRead {
  isAvailable: boolean;
  isCounting: boolean;
  isDialogVisible: boolean;
  /** Null when the number of matching unread messages is unknown. */
  unreadCount: number | null;
  openDialog: () => void;
  closeDialog: () => void;
  confirmDialog: () => void;
}

export function useMarkAllRead(): MarkAllRead {
  const dispatch = useAppDispatch();
  const { haptics, toast } = useServices();
  const { t } = useTranslation("inbox");
  const isAvailable = useAppSelector((state) => selectUnreadCount(state) > 0);
  const [isCounting, setIsCounting] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  // Fixed when the dialog opens, so an alert that arrives behind the dialog stays unread.
  const [scope, setScope] = useState<ReadAllScope | null>(null);

  async function openDialog(): Promise<void> {
    setIsCounting(true);
    const nextScope = await dispatch(getReadAllScope());
    setIsCounting(false);
    if (!nextScope) {
      toast.showInfo(t("markAllRead.noMatches"));
      return;
    }
    setScope(nextScope);
    setIsDialogVisible(true);
  }

  function confirmDialog(): void {
    if (scope) {
      dispatch(markAllMessagesRead(scope.filter, scope.maxMessageId));
      haptics.playSuccess();
    }
    setIsDialogVisible(false);
  }

  return {
    isAvailable,
    isCounting,
    isDialogVisible,
    unreadCount: scope?.unreadCount ?? null,
    openDialog: () => void openDialog(),
    closeDialog: () => setIsDialogVisible(false),
    confirmDialog,
  };
}
