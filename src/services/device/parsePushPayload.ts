import type { PushPayload } from "@/services/api/schema";

/** Returns a notification's data as a PushPayload, or null when the server did not send it. */
export function parsePushPayload(
  data: Record<string, unknown> | null | undefined,
): PushPayload | null {
  if (typeof data?.severity !== "string" || !Array.isArray(data.imageUrls)) {
    return null;
  }
  // Enum values are not validated, so that a tap on a type from a newer server still opens it.
  const { messageId, type, severity, imageUrls } = data as PushPayload;
  return { messageId: messageId ?? null, type: type ?? null, severity, imageUrls };
}
