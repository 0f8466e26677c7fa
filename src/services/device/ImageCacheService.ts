export interface ImageCacheService {
  /** Deletes every camera image from memory and disk, including copies made for sharing. */
  clear(): Promise<void>;
}
