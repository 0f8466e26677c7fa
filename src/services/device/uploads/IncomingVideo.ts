/** A temporary copy of a picked or shared file. The receiver stores or discards it. */
export interface IncomingVideo {
  uri: string;
  fileName: string;
  sizeBytes: number;
  durationMs: number | null;
  mimeType: string | null;
}

export type ImportFailure = "permissionDenied" | "diskFull" | "unreadable";

/** The outcome of one pick or share. A dismissed picker has neither videos nor a failure. */
export interface VideoSelection {
  videos: IncomingVideo[];
  /** Set when at least one selected file could not be copied. */
  failure: ImportFailure | null;
}
