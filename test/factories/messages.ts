import type { Message, MessageImage, Resolution } from "@/services/api/schema";

let lastMessageId = 0;
let lastImageId = 0;

export function buildImage(overrides: Partial<MessageImage> = {}): MessageImage {
  lastImageId += 1;
  const id = overrides.id ?? `image-${lastImageId}`;
  return {
    id,
    messageId: "0",
    url: `https://api.example.com/images/${id}/full`,
    previewUrl: `https://api.example.com/images/${id}/preview`,
    thumbUrl: `https://api.example.com/images/${id}/thumbnail`,
    width: 1920,
    height: 1080,
    detections: [],
    zonePolygon: [],
    ...overrides,
  };
}

/** Builds an unread camera alert that occurred now. Like the server's, its id is an integer. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  lastMessageId += 1;
  const occurredAt = overrides.occurredAt ?? new Date().toISOString();
  return {
    id: String(lastMessageId),
    userId: "user-1",
    type: "no_helmet",
    severity: "critical",
    title: "Person without a helmet",
    body: "A person without a helmet was detected.",
    siteName: "Riverside site",
    sourceName: "Yard recorder",
    cameraId: "1",
    cameraName: "Construction yard",
    zoneName: null,
    occurredAt,
    receivedAt: occurredAt,
    read: false,
    readAt: null,
    images: [],
    dwellSeconds: null,
    reportKind: null,
    analysisJobId: null,
    webUrl: null,
    resolvable: true,
    resolution: null,
    ...overrides,
  };
}

/** Builds messageCount messages in order of arrival, so the last one is the Inbox's first row. */
export function buildMessages(messageCount: number, overrides: Partial<Message> = {}): Message[] {
  return Array.from({ length: messageCount }, () => buildMessage(overrides));
}

export function buildResolution(overrides: Partial<Resolution> = {}): Resolution {
  return {
    outcome: "resolved",
    note: null,
    userName: "Night Operator",
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
