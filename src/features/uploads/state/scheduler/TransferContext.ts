import type { FeatureContext } from "@/store/types";

import type { Transfer } from "../transfersSlice";
import type { Upload } from "../Upload";

/** What the steps of one running transfer share. */
export interface TransferContext extends Omit<FeatureContext, "startListening"> {
  uploadId: string;
  allowsCellularAccess: boolean;
  /** Aborts synchronously when the upload leaves the queue or loses its turn. */
  signal: AbortSignal;
  /** Returns the upload's current record. Throws once `signal` has aborted. */
  getUpload: () => Upload;
  updateTransfer: (changes: Partial<Transfer>) => void;
}
