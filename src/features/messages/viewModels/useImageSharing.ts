import { format } from "date-fns/format";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getImageCacheKey } from "@/components/CameraImage";
import { useServices } from "@/hooks/useServices";
import type { Message } from "@/services/api/schema";

export interface ImageSharing {
  isSharing: boolean;
  shareImage: () => Promise<void>;
}

export function useImageSharing(message: Message | undefined, imageIndex: number): ImageSharing {
  const { imageSharing, toast } = useServices();
  const { t } = useTranslation("detail");
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(): Promise<void> {
    const image = message?.images[imageIndex];
    if (!message || !image) {
      return;
    }
    const timestamp = format(message.occurredAt, "yyyyMMdd-HHmmss");
    setIsSharing(true);
    try {
      await imageSharing.shareImage({
        url: image.url,
        cacheKey: getImageCacheKey(image, "full"),
        fileName: `watchpost-${timestamp}-${imageIndex + 1}.jpg`,
      });
    } catch {
      // The download failed. Its error contains the signed URL, so it is not reported.
      toast.showError(t("image.shareFailed"));
    }
    setIsSharing(false);
  }

  return { isSharing, shareImage };
}
