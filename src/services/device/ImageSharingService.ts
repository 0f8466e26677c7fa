export interface SharedImage {
  url: string;
  /** The image cache's key. A cached image is shared without a download. */
  cacheKey: string;
  fileName: string;
}

export interface ImageSharingService {
  /** Opens the system share sheet. Rejects when the image cannot be downloaded. */
  shareImage(image: SharedImage): Promise<void>;
}
