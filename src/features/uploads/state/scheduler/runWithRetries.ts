import { selectIsWifiOnly } from "@/features/settings/state";
import { ApiError } from "@/services/api/ApiError";
import { sleep } from "@/services/sleep";

import { getNetworkCondition, selectTransfer } from "../selectors";
import type { TransferContext } from "./TransferContext";
import { getPermanentError, SourceMissingError } from "./transferErrors";

export const MAX_RETRY_COUNT = 5;
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const READINESS_POLL_INTERVAL_MS = 1_000;

export function getRetryDelayMs(retryNumber: number, error: unknown): number {
  const backoffMs = MIN_RETRY_DELAY_MS * 2 ** (retryNumber - 1);
  const retryAfterMs = error instanceof ApiError ? (error.retryAfterSec ?? 0) * 1000 : 0;
  return Math.min(Math.max(backoffMs, retryAfterMs), MAX_RETRY_DELAY_MS);
}

async function isReadyToSend({ getUpload, getState, services }: TransferContext): Promise<boolean> {
  // The store's network type is debounced, so it lags behind a disconnection.
  const networkType = await services.network.getNetworkType();
  const networkCondition = getNetworkCondition(networkType, selectIsWifiOnly(getState()));
  return getUpload().state === "uploading" && networkCondition === "usable";
}

/** Resolves once the upload is in the `uploading` state on a usable network. */
export async function waitUntilReadyToSend(context: TransferContext): Promise<void> {
  while (!(await isReadyToSend(context))) {
    await sleep(READINESS_POLL_INTERVAL_MS, context.signal);
  }
}

async function waitForRetry(
  context: TransferContext,
  retryNumber: number,
  error: unknown,
): Promise<void> {
  const delayMs = getRetryDelayMs(retryNumber, error);
  const retry = { retryNumber, dueAtMs: Date.now() + delayMs };
  context.updateTransfer({ retry });
  await sleep(delayMs, context.signal);
  // Another part may have replaced the countdown with its own.
  if (selectTransfer(context.getState(), context.uploadId)?.retry === retry) {
    context.updateTransfer({ retry: null });
  }
}

/**
 * Runs `operation` until it succeeds, fails permanently or has been retried MAX_RETRY_COUNT times.
 * A failure while the upload waits for the network or for its turn uses no retry.
 */
export async function runWithRetries<Result>(
  context: TransferContext,
  operation: (attempt: { isFirstAttempt: boolean }) => Promise<Result>,
): Promise<Result> {
  let retryCount = 0;
  let isFirstAttempt = true;
  while (true) {
    context.signal.throwIfAborted();
    try {
      return await operation({ isFirstAttempt });
    } catch (error) {
      isFirstAttempt = false;
      if (error instanceof SourceMissingError) {
        throw error;
      }
      if (await isReadyToSend(context)) {
        if (getPermanentError(error) !== null || retryCount === MAX_RETRY_COUNT) {
          throw error;
        }
        retryCount += 1;
        await waitForRetry(context, retryCount, error);
      }
      await waitUntilReadyToSend(context);
    }
  }
}
