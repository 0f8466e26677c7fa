/** The app's own copies of videos. A `localUri` is relative, so it survives a container move. */
export interface VideoStorage {
  /** Moves an incoming copy into permanent storage and returns its `localUri`. */
  storeVideo(incomingUri: string, uploadId: string): Promise<string>;
  discardIncomingVideo(incomingUri: string): void;
  hasVideo(localUri: string): boolean;
  /** Deletes the video and its part files, if they exist. */
  deleteVideo(localUri: string): void;
  /** Deletes the copies left in the cache and every stored video other than `referencedLocalUris`. */
  deleteUnreferencedFiles(referencedLocalUris: string[]): void;
}
