import { useCallback, useState } from "react";

import { useServices } from "@/hooks/useServices";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import { useAppDispatch } from "@/store/hooks";

import { fetchMessage } from "../state";

export interface ImageFailures {
  /** A failure belongs to a URL, so an image loads again as soon as its URL is renewed. */
  failedUrls: string[];
  isRetrying: boolean;
  recordFailure: (url: string) => void;
  retryImages: () => Promise<void>;
}

export function useImageFailures(messageId: string): ImageFailures {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const [isRetrying, setIsRetrying] = useState(false);
  const recordFailure = useCallback((url: string) => setFailedUrls((urls) => [...urls, url]), []);

  async function retryImages(): Promise<void> {
    setIsRetrying(true);
    try {
      // Renews the signed URLs, which may have expired.
      await dispatch(fetchMessage(messageId));
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
    }
    setFailedUrls([]);
    setIsRetrying(false);
  }

  return { failedUrls, isRetrying, recordFailure, retryImages };
}
