import { ApiError } from "./ApiError";

/** Returns the key, in the common namespace, of the text that says what to do about `error`. */
export function getErrorAdviceKey(error: unknown): "checkConnection" | "tryAgainLater" {
  const isUnreachable = error instanceof ApiError && error.kind !== "response";
  return isUnreachable ? "checkConnection" : "tryAgainLater";
}
