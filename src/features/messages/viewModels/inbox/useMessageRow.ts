import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { markMessageRead, markMessageUnread, selectMessageById } from "@/features/messages/state";
import { useFormatters } from "@/hooks/useFormatters";
import { useServices } from "@/hooks/useServices";
import type { Message, Resolution } from "@/services/api/schema";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

export interface MessageRowViewModel {
  message: Message;
  /** The camera or source, and the zone. */
  originText: string;
  timeText: string;
  resolutionText: string | null;
  /** The whole row as one sentence. */
  accessibilityLabel: string;
  toggleReadLabel: string;
  openMessage: () => void;
  toggleRead: () => void;
}

/** Returns null once the message has left the cache. */
export function useMessageRow(messageId: string, now: Date): MessageRowViewModel | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { t } = useTranslation(["inbox", "events"]);
  const { formatRelativeTime, formatTimeOrDateTime } = useFormatters();
  const message = useAppSelector((state) => selectMessageById(state, messageId));
  if (!message) {
    return null;
  }

  function formatResolution({ outcome, userName, createdAt }: Resolution): string {
    const outcomeText = userName
      ? t(`row.resolution.${outcome}`, { userName })
      : t(`row.anonymousResolution.${outcome}`);
    return `${outcomeText}, ${formatTimeOrDateTime(createdAt, now)}`;
  }

  const originNames = [message.cameraName ?? message.sourceName, message.zoneName].filter(Boolean);
  const timeText = formatRelativeTime(message.occurredAt, now);
  const resolutionText = message.resolution && formatResolution(message.resolution);
  const labelParts = [
    t(message.read ? "row.read" : "row.unread"),
    t(`events:severity.${message.severity}`),
    message.title,
    ...originNames,
    timeText,
    message.images.length > 0 && t("row.imageCount", { count: message.images.length }),
    resolutionText,
  ];

  return {
    message,
    originText: originNames.join(" · "),
    timeText,
    resolutionText,
    accessibilityLabel: labelParts.filter(Boolean).join(", "),
    toggleReadLabel: t(message.read ? "row.markUnread" : "row.markRead"),
    openMessage: () => navigation.navigate("MessageDetail", { messageId }),
    toggleRead: () => {
      haptics.playSelection();
      dispatch(message.read ? markMessageUnread(messageId) : markMessageRead(messageId));
    },
  };
}
