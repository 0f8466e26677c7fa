export interface PartRequest {
  localUri: string;
  partNumber: number;
  offset: number;
  sizeBytes: number;
  url: string;
  uploadToken: string;
  allowsCellularAccess: boolean;
  signal: AbortSignal;
  /** Called once the request has been handed to the platform's HTTP client. */
  onEnqueued: () => void;
  onProgress: (bytesSent: number) => void;
}

export interface PartResponse {
  status: number;
}

export interface PartTransferService {
  /**
   * True when the operating system owns enqueued requests: it sends them while the app is
   * suspended, holds them while offline and enforces `allowsCellularAccess`.
   */
  readonly isSystemManaged: boolean;
  /** Whether an upload with `inFlightCount` unfinished parts may start another one now. */
  hasCapacity(inFlightCount: number): boolean;
  /**
   * PUTs one byte range of a stored video and resolves on any HTTP status. Rejects on abort, on a
   * broken or idle connection and with DiskFullError, but never because the transfer is slow.
   */
  sendPart(request: PartRequest): Promise<PartResponse>;
}
