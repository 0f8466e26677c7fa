import { File, type FileHandle, FileMode } from "expo-file-system";

import { DiskFullError } from "./DiskFullError";
import { isCausedByFullDisk } from "./diskSpace";
import { deleteIfExists, getVideoFile } from "./expoVideoStorage";
import type { PartRequest } from "./PartTransferService";

const BLOCK_SIZE_BYTES = 2 * 1024 * 1024;

async function withOpenFile(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Promise<void>,
): Promise<void> {
  const handle = file.open(mode);
  try {
    await operation(handle);
  } finally {
    handle.close();
  }
}

// File.slice() is not an option: it loads the entire video into memory.
async function copyRange(
  source: FileHandle,
  target: FileHandle,
  { offset, sizeBytes, signal }: PartRequest,
): Promise<void> {
  source.offset = offset;
  let remainingBytes = sizeBytes;
  while (remainingBytes > 0) {
    signal.throwIfAborted();
    const block = await source.readBytes(Math.min(BLOCK_SIZE_BYTES, remainingBytes));
    if (block.length === 0) {
      throw new Error(`Unexpected end of file: offset=${offset} sizeBytes=${sizeBytes}`);
    }
    await target.writeBytes(block);
    remainingBytes -= block.length;
  }
}

/** Copies the request's byte range into a file, because an upload task sends only whole files. */
export async function writePartFile(request: PartRequest): Promise<File> {
  const videoFile = getVideoFile(request.localUri);
  const partFile = new File(videoFile.parentDirectory, `part-${request.partNumber}`);
  // A task that survived the app's termination may still be reading partFile.
  const temporaryFile = new File(`${partFile.uri}.tmp`);
  try {
    temporaryFile.create({ overwrite: true });
    await withOpenFile(videoFile, FileMode.ReadOnly, (source) =>
      withOpenFile(temporaryFile, FileMode.WriteOnly, (target) =>
        copyRange(source, target, request),
      ),
    );
    await temporaryFile.move(partFile, { overwrite: true });
    return partFile;
  } catch (error) {
    const isDiskFull = isCausedByFullDisk(error);
    deleteIfExists(temporaryFile);
    throw isDiskFull ? new DiskFullError({ cause: error }) : error;
  }
}
