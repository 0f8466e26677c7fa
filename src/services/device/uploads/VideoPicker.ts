import type { VideoSelection } from "./IncomingVideo";

export interface VideoPicker {
  /** Opens the gallery and resolves once the selected videos are copied, which can take minutes. */
  pickVideos(): Promise<VideoSelection>;
  /** Returns a selection that was made while Android had destroyed the app's activity. */
  getPendingSelection(): Promise<VideoSelection>;
}
