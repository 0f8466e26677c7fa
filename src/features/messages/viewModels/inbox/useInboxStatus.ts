import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import {
  type ConnectionStatus,
  selectConnectionStatus,
  selectHasMessages,
  selectUnreadCount,
  selectUnreadCounts,
  type UnreadCounts,
} from "@/features/messages/state";
import { selectIsPushUnavailable } from "@/features/push/state";
import { useAppSelector } from "@/store/hooks";

export interface InboxStatus {
  connectionStatus: ConnectionStatus;
  /** Such as "Live · 7 unread". */
  statusText: string;
  unreadCounts: UnreadCounts;
  isPushUnavailable: boolean;
  openNotificationSettings: () => void;
}

export function useInboxStatus(): InboxStatus {
  const navigation = useNavigation();
  const { t } = useTranslation("inbox");
  const connectionStatus = useAppSelector(selectConnectionStatus);
  const unreadCount = useAppSelector(selectUnreadCount);
  const hasMessages = useAppSelector(selectHasMessages);

  const connectionText = t(`status.${connectionStatus}`);
  const unreadText = unreadCount > 0 ? t("status.unread", { unreadCount }) : t("status.allRead");

  return {
    connectionStatus,
    statusText:
      hasMessages || unreadCount > 0 ? `${connectionText} · ${unreadText}` : connectionText,
    unreadCounts: useAppSelector(selectUnreadCounts, shallowEqual),
    isPushUnavailable: useAppSelector(selectIsPushUnavailable),
    openNotificationSettings: () => navigation.navigate("NotificationSettings"),
  };
}
