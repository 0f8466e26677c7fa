import * as Linking from "expo-linking";
import { ShareIntentModule } from "expo-share-intent";
import { AppState } from "react-native";

import { disk } from "@test/uploads/fileSystemModel";

import { createAndroidShareReceiver, createIosShareReceiver } from "../expoShareReceiver";
import type { VideoSelection } from "../IncomingVideo";
import type { ShareReceiver } from "../ShareReceiver";

jest.mock("expo-file-system", () => jest.requireActual("@test/uploads/fileSystemModel"));
jest.mock("expo-linking", () => ({
  createURL: () => "watchpost://",
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("expo-share-intent", () => ({
  ...jest.requireActual("expo-share-intent"),
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  },
}));

const nativeModule = jest.mocked(ShareIntentModule!);

beforeEach(() => jest.clearAllMocks());

function emitNativeEvent(eventName: string, value: unknown) {
  const listener = nativeModule.addListener.mock.calls.find(([name]) => name === eventName)?.[1];
  // The library types every value as a string, although Android emits an object.
  listener?.({ value } as never);
}

function collectSelections(receiver: ShareReceiver) {
  const selections: VideoSelection[] = [];
  receiver.onShare((selection) => selections.push(selection));
  return selections;
}

describe("iOS", () => {
  const SHARE_URL = "watchpost://dataUrl=watchpostShareKey?nonce=1#media";
  const PATH = "file:///app-group/9C1E.mov";

  function shareVideo() {
    disk.files.set(PATH, { size: 2_000 });
    const files = [
      { path: PATH, fileName: "gate.mov", duration: 1_500, mimeType: "video/quicktime", type: 1 },
    ];
    emitNativeEvent("onChange", JSON.stringify({ type: "media", files }));
  }

  it("requests the share that launched the app once", () => {
    jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(SHARE_URL);
    collectSelections(createIosShareReceiver());

    jest.mocked(Linking.addEventListener).mock.calls[0][1]({ url: SHARE_URL });

    expect(nativeModule.getShareIntent.mock.calls).toEqual([[SHARE_URL]]);
  });

  it("reports the copy in the App Group", () => {
    const selections = collectSelections(createIosShareReceiver());

    shareVideo();

    expect(selections[0].videos).toEqual([
      {
        uri: PATH,
        fileName: "gate.mov",
        sizeBytes: 2_000,
        durationMs: 1_500,
        mimeType: "video/quicktime",
      },
    ]);
  });

  it("clears the delivered share", () => {
    collectSelections(createIosShareReceiver());

    shareVideo();

    expect(nativeModule.clearShareIntent).toHaveBeenCalledWith("watchpostShareKey");
  });

  it("deletes the thumbnail but not the system's metadata", () => {
    const metadataUri = "file:///app-group/.com.apple.mobile_container_manager.metadata.plist";
    disk.files.set(metadataUri, { size: 1 }).set("file:///app-group/OUMxRQ.jpg", { size: 1 });
    collectSelections(createIosShareReceiver());

    shareVideo();

    expect([...disk.files.keys()]).toEqual([metadataUri, PATH]);
  });

  it("reports a share from which the extension dropped every file", () => {
    const selections = collectSelections(createIosShareReceiver());

    emitNativeEvent("onChange", JSON.stringify({ type: "text" }));

    expect(selections).toEqual([{ videos: [], failure: "unreadable" }]);
  });
});

describe("Android", () => {
  function shareFile(filePath: string | null) {
    const file = {
      contentUri: "content://media/1",
      filePath,
      fileName: "ch #1.mp4",
      mimeType: "video/mp4",
      duration: "1500",
    };
    emitNativeEvent("onChange", { type: "file", files: [file] });
  }

  it("requests the share that launched the app", () => {
    collectSelections(createAndroidShareReceiver());

    expect(nativeModule.getShareIntent).toHaveBeenCalled();
  });

  it("requests a share that resumes the running app", () => {
    collectSelections(createAndroidShareReceiver());
    nativeModule.getShareIntent.mockClear();

    jest.mocked(AppState.addEventListener).mock.calls[0][1]("active");

    expect(nativeModule.getShareIntent).toHaveBeenCalled();
  });

  it("keeps the copy of a second share that is in progress", () => {
    const secondCopyUri = "file:///cache/expo-share-intent/2/dock.mp4";
    disk.files.set("file:///cache/expo-share-intent/1/gate.mp4", { size: 2_000 });
    disk.files.set(secondCopyUri, { size: 1_000 });
    collectSelections(createAndroidShareReceiver());

    shareFile("/cache/expo-share-intent/1/gate.mp4");

    expect(disk.files.has(secondCopyUri)).toBe(true);
  });

  it("finds a copy whose name contains URI delimiters", () => {
    const uri = "file:///cache/expo-share-intent/1/ch%20%231.mp4";
    disk.files.set(uri, { size: 2_000 });
    const selections = collectSelections(createAndroidShareReceiver());

    shareFile("/cache/expo-share-intent/1/ch #1.mp4");

    expect(selections[0].videos).toMatchObject([{ uri, fileName: "ch #1.mp4", durationMs: 1_500 }]);
  });

  it("refuses a path that is not the library's copy", () => {
    disk.files.set("file:///documents/private.mp4", { size: 2_000 });
    const selections = collectSelections(createAndroidShareReceiver());

    shareFile("/documents/private.mp4");

    expect(selections).toEqual([{ videos: [], failure: "unreadable" }]);
  });

  it("reports a copy that ran out of space as diskFull", () => {
    const selections = collectSelections(createAndroidShareReceiver());

    emitNativeEvent("onError", "write failed: ENOSPC (No space left on device)");
    shareFile(null);

    expect(selections).toEqual([{ videos: [], failure: "diskFull" }]);
  });

  it("deletes the partial copy of a failed share", () => {
    disk.files.set("file:///cache/expo-share-intent/1/gate.mp4", { size: 1_000 });
    collectSelections(createAndroidShareReceiver());

    shareFile(null);

    expect(disk.files.size).toBe(0);
  });
});
