import type { ImportFailure, VideoSelection } from "@/services/device/uploads/IncomingVideo";
import type { VideoPicker } from "@/services/device/uploads/VideoPicker";

import type { FakeVideoStorage } from "./fakeVideoStorage";

export interface BrowserVideoPicker extends VideoPicker {
  /** While set, a pick fails with it instead of opening the file dialog. */
  forcedFailure: ImportFailure | null;
  /** Replaces the measured duration, to try the limit without a day-long file. */
  durationOverrideMs: number | null;
  createSelection(files: File[]): Promise<VideoSelection>;
}

function openFileDialog(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "video/*,.mkv";
    input.multiple = true;
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

/** Resolves with null for a container that the browser cannot read. */
async function measureDurationMs(file: File): Promise<number | null> {
  const video = document.createElement("video");
  video.preload = "metadata";
  video.src = URL.createObjectURL(file);
  await new Promise((resolve) => {
    video.addEventListener("loadedmetadata", resolve);
    video.addEventListener("error", resolve);
  });
  URL.revokeObjectURL(video.src);
  return Number.isFinite(video.duration) ? video.duration * 1000 : null;
}

export function createBrowserVideoPicker(videoStorage: FakeVideoStorage<Blob>): BrowserVideoPicker {
  const picker: BrowserVideoPicker = {
    forcedFailure: null,
    durationOverrideMs: null,
    async createSelection(files) {
      const videos = files.map(async (file) => ({
        uri: videoStorage.addIncomingFile(file),
        fileName: file.name,
        sizeBytes: file.size,
        durationMs: picker.durationOverrideMs ?? (await measureDurationMs(file)),
        mimeType: file.type || null,
      }));
      return { videos: await Promise.all(videos), failure: null };
    },
    async pickVideos() {
      if (picker.forcedFailure !== null) {
        return { videos: [], failure: picker.forcedFailure };
      }
      return picker.createSelection(await openFileDialog());
    },
    getPendingSelection: () => picker.createSelection([]),
  };
  return picker;
}
