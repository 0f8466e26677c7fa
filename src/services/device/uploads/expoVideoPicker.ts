import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { describeIncomingVideo } from "./describeIncomingVideo";
import { isCausedByFullDisk } from "./diskSpace";
import { deletePickerCopies } from "./expoVideoStorage";
import type { VideoSelection } from "./IncomingVideo";
import type { VideoPicker } from "./VideoPicker";

type PickerResult = ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | null;

async function toSelection(pendingResult: Promise<PickerResult>): Promise<VideoSelection> {
  try {
    const result = await pendingResult;
    if (result !== null && "code" in result) {
      throw new Error(`The picker failed: code=${result.code} message=${result.message}`);
    }
    const assets = result?.assets ?? [];
    return {
      videos: assets.map((asset) => describeIncomingVideo(new File(asset.uri), asset)),
      failure: null,
    };
  } catch (error) {
    const isDiskFull = isCausedByFullDisk(error);
    // The picker leaves its finished and partial copies behind when one of them fails.
    deletePickerCopies();
    if (isDiskFull) {
      return { videos: [], failure: "diskFull" };
    }
    throw error;
  }
}

/** Android's system picker needs no permission. iOS needs it to export the original file. */
async function requestPermission(): Promise<boolean> {
  return (
    Platform.OS === "android" || (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted
  );
}

export function createExpoVideoPicker(): VideoPicker {
  return {
    async pickVideos() {
      if (!(await requestPermission())) {
        return { videos: [], failure: "permissionDenied" };
      }
      return toSelection(
        ImagePicker.launchImageLibraryAsync({
          mediaTypes: ["videos"],
          allowsMultipleSelection: true,
          orderedSelection: true,
          // Editing, or any other preset or representation, would transcode the video.
          allowsEditing: false,
          videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
          preferredAssetRepresentationMode:
            ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
          shouldDownloadFromNetwork: true,
        }),
      );
    },
    getPendingSelection: () => toSelection(ImagePicker.getPendingResultAsync()),
  };
}
