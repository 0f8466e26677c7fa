import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";

import type { MessageImage } from "@/services/api/schema";

const URL_FIELDS = { thumbnail: "thumbUrl", preview: "previewUrl", full: "url" } as const;

type Rendition = keyof typeof URL_FIELDS;

/** Signed URLs change, so the cache is keyed by the image's id. */
export function getImageCacheKey(image: MessageImage, rendition: Rendition): string {
  return `${image.id}-${rendition}`;
}

interface CameraImageProps extends Omit<ImageProps, "source"> {
  image: MessageImage;
  rendition: Rendition;
}

export function CameraImage({ image, rendition, ...props }: CameraImageProps): ReactElement {
  const cacheKey = getImageCacheKey(image, rendition);
  return (
    <Image
      source={{ uri: image[URL_FIELDS[rendition]], cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      {...props}
    />
  );
}
