import type { Upload } from "./Upload";

export interface Part {
  partNumber: number;
  offset: number;
  sizeBytes: number;
}

/** Returns the parts in order; none until the server has chosen `partSize`. */
function listParts({ sizeBytes, partSize }: Upload): Part[] {
  if (partSize === null) {
    return [];
  }
  return Array.from({ length: Math.ceil(sizeBytes / partSize) }, (_, index) => ({
    partNumber: index + 1,
    offset: index * partSize,
    sizeBytes: Math.min(partSize, sizeBytes - index * partSize),
  }));
}

export function listMissingParts(upload: Upload): Part[] {
  const partsDone = new Set(upload.partsDone);
  return listParts(upload).filter(({ partNumber }) => !partsDone.has(partNumber));
}

/** Sums the acknowledged parts and, for every other part, its entry in `partialBytesByPart`. */
export function countBytesSent(upload: Upload, partialBytesByPart?: Map<number, number>): number {
  const partsDone = new Set(upload.partsDone);
  return listParts(upload).reduce(
    (total, { partNumber, sizeBytes }) =>
      total + (partsDone.has(partNumber) ? sizeBytes : (partialBytesByPart?.get(partNumber) ?? 0)),
    0,
  );
}
