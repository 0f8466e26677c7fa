import { IOSConfig } from "expo/config-plugins";

import { PREBUILD_TIMEOUT_MS, TemporaryProject } from "./TemporaryProject";

const APP_GROUP_KEY = "com.apple.security.application-groups";
const project = new TemporaryProject();

const readInfoPlist = () => project.readPlist("ios/Watchpost/Info.plist");
const readEntitlements = () => project.readPlist("ios/Watchpost/Watchpost.entitlements");
const readPermissionKeys = () =>
  Object.keys(readInfoPlist()).filter((key) => key.endsWith("UsageDescription"));

beforeAll(() => project.runPrebuild("ios"), PREBUILD_TIMEOUT_MS);
afterAll(() => project.deleteFiles());

it.each(["WatchpostNotificationService", "UploadtoWatchpost"])(
  "embeds the extension %s",
  (name) => {
    expect(project.readFile("ios/Watchpost.xcodeproj/project.pbxproj")).toMatch(
      new RegExp(`${name}\\.appex in (Embed Foundation Extensions|Copy Files)`),
    );
  },
);

it("builds the notification extension from our files, for the app's oldest iOS version", () => {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
    IOSConfig.XcodeUtils.getPbxproj(project.root),
    { targetName: "WatchpostNotificationService" },
  )!;

  expect(String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe("16.4");
  expect(buildSettings.INFOPLIST_FILE).toContain("targets/notification-service/Info.plist");
});

it("declares the notification extension without an activation rule, which the App Store rejects", () => {
  expect(project.readPlist("targets/notification-service/Info.plist").NSExtension).toEqual({
    NSExtensionPointIdentifier: "com.apple.usernotifications.service",
    NSExtensionPrincipalClass: "$(PRODUCT_MODULE_NAME).NotificationService",
  });
});

it("is entitled to time-sensitive pushes", () => {
  expect(readEntitlements()).toMatchObject({
    "aps-environment": "development",
    "com.apple.developer.usernotifications.time-sensitive": true,
  });
});

it("shares one App Group with the share extension", () => {
  const extensionEntitlements = project.readPlist(
    "ios/UploadtoWatchpost/ShareExtension.entitlements",
  );

  expect(readEntitlements()[APP_GROUP_KEY]).toEqual(["group.app.watchpost"]);
  expect(extensionEntitlements[APP_GROUP_KEY]).toEqual(["group.app.watchpost"]);
});

it("accepts shares of several videos and files", () => {
  const { NSExtension } = project.readPlist("ios/UploadtoWatchpost/ShareExtension-Info.plist");

  expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
    NSExtensionActivationSupportsMovieWithMaxCount: 20,
    NSExtensionActivationSupportsFileWithMaxCount: 20,
  });
});

it("has no camera, microphone or Face ID permission", () => {
  expect(readPermissionKeys()).toEqual([
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

it.each(["en", "hu", "de"])("has every permission text in %s", (language) => {
  const strings = project.readFile(`ios/Watchpost/Supporting/${language}.lproj/InfoPlist.strings`);

  expect(strings.match(/NS\w+UsageDescription/g)?.sort()).toEqual(readPermissionKeys());
});

it("permits the background task", () => {
  expect(readInfoPlist()).toMatchObject({
    UIBackgroundModes: ["fetch", "processing"],
    BGTaskSchedulerPermittedIdentifiers: ["com.expo.modules.backgroundtask.processing"],
  });
});

it("starts in portrait and lets the viewer rotate", () => {
  expect(readInfoPlist()).toMatchObject({
    EXDefaultScreenOrientationMask: "UIInterfaceOrientationMaskPortrait",
    UISupportedInterfaceOrientations: expect.arrayContaining([
      "UIInterfaceOrientationLandscapeLeft",
    ]),
  });
});

it("compiles Expo modules from source, so that patches apply", () => {
  const properties = JSON.parse(project.readFile("ios/Podfile.properties.json"));

  expect(properties.EXPO_USE_PRECOMPILED_MODULES).toBe("false");
});

it("does not refer to Firebase without its configuration file", () => {
  expect(project.readFile("ios/Watchpost/AppDelegate.swift")).not.toContain("Firebase");
  expect(project.getLinkedPackages("ios").join()).not.toContain("firebase");
});
