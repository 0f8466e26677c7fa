/** Message ids are decimal integers that increase in order of arrival. Null precedes every id. */
export function isIdGreater(messageId: string | null, otherMessageId: string | null): boolean {
  return Number(messageId ?? 0) > Number(otherMessageId ?? 0);
}

export function getGreaterId(
  messageId: string | null,
  otherMessageId: string | null,
): string | null {
  return isIdGreater(messageId, otherMessageId) ? messageId : otherMessageId;
}
