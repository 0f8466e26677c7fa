import { AndroidConfig } from "expo/config-plugins";

import { PREBUILD_TIMEOUT_MS, TemporaryProject } from "./TemporaryProject";

const { getMainActivityOrThrow, getMainApplicationMetaDataValue, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const project = new TemporaryProject();
let manifest: AndroidConfig.Manifest.AndroidManifest;

function getPermissionNames({ isRemoved }: { isRemoved: boolean }) {
  return manifest.manifest["uses-permission"]
    ?.filter((permission) => (permission.$["tools:node"] === "remove") === isRemoved)
    .map((permission) => permission.$["android:name"].replace("android.permission.", ""));
}

beforeAll(async () => {
  project.runPrebuild("android");
  manifest = await project.readAndroidManifest();
}, PREBUILD_TIMEOUT_MS);
afterAll(() => project.deleteFiles());

it("declares only the expected permissions", () => {
  expect(getPermissionNames({ isRemoved: false })).toEqual([
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_DATA_SYNC",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WAKE_LOCK",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

it("removes the camera and microphone permissions that libraries declare", () => {
  expect(getPermissionNames({ isRemoved: true })).toEqual(
    expect.arrayContaining(["CAMERA", "RECORD_AUDIO"]),
  );
});

it("declares the upload service as dataSync", () => {
  expect(getMainApplicationOrThrow(manifest).service?.[0].$).toMatchObject({
    "android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
    "android:foregroundServiceType": "dataSync",
  });
});

it.each(["SEND", "SEND_MULTIPLE"])("accepts videos through %s", (actionName) => {
  const intentFilter = getMainActivityOrThrow(manifest)["intent-filter"]?.find(
    ({ action }) => action?.[0].$["android:name"] === `android.intent.action.${actionName}`,
  );

  expect(intentFilter?.data?.map((entry) => entry.$["android:mimeType"])).toEqual([
    "video/*",
    "application/octet-stream",
  ]);
});

it.each([
  ["icon", "@drawable/notification_icon"],
  ["color", "@color/notification_icon_color"],
])("gives Firebase the notification %s", (attribute, resource) => {
  expect(getMainApplicationOrThrow(manifest)["meta-data"]).toContainEqual({
    $: {
      "android:name": `com.google.firebase.messaging.default_notification_${attribute}`,
      "android:resource": resource,
    },
  });
});

it("shows a push of an unknown channel as a warning", () => {
  const name = "com.google.firebase.messaging.default_notification_channel_id";

  expect(getMainApplicationMetaDataValue(manifest, name)).toBe("warning");
});

it("starts in portrait", () => {
  expect(getMainActivityOrThrow(manifest).$["android:screenOrientation"]).toBe("portrait");
});

it("is excluded from backups", () => {
  expect(getMainApplicationOrThrow(manifest).$["android:allowBackup"]).toBe("false");
});

it("does not refer to Firebase without its configuration file", () => {
  expect(project.readFile("android/app/build.gradle")).not.toContain("google-services");
  expect(project.getLinkedPackages("android").join()).not.toContain("firebase");
});
