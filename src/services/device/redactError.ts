const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\b(?:https?|wss?|file|content):\/\/\S+/gi, "[url]"],
  [/\bBearer\s+\S+/gi, "[token]"],
  [/\beyJ[\w.:-]+/g, "[token]"],
  [/[^\s@"'<>=]{1,64}@[^\s@"'<>]+/g, "[email]"],
  [/\b\d{1,3}(?:\.\d{1,3}){3}\b/g, "[ip]"],
];

function redactText(text: string): string {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Returns a copy of `thrownValue` whose message has no URLs, tokens or addresses. */
export function redactError(thrownValue: unknown): Error {
  const error = thrownValue instanceof Error ? thrownValue : new Error(String(thrownValue));
  const redactedError = new Error(redactText(error.message));
  redactedError.name = error.name;
  // The stack begins with the message. Its frames are kept for symbolication.
  redactedError.stack = error.stack?.replace(error.message, () => redactedError.message);
  return redactedError;
}
