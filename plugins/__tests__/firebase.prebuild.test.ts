import plist from "@expo/plist";

import { PREBUILD_TIMEOUT_MS, TemporaryProject } from "./TemporaryProject";

const CRASHLYTICS_PACKAGE = "@react-native-firebase/crashlytics";
const ANDROID_FILE = {
  "google-services.json": JSON.stringify({ project_info: { project_id: "test" } }),
};
const IOS_FILE = { "GoogleService-Info.plist": plist.build({ PROJECT_ID: "test" }) };

describe("with both Firebase files", () => {
  const project = new TemporaryProject({ ...ANDROID_FILE, ...IOS_FILE });

  beforeAll(() => project.runPrebuild("all"), PREBUILD_TIMEOUT_MS);
  afterAll(() => project.deleteFiles());

  it("initializes Firebase once, before React Native", () => {
    const statements = project
      .readFile("ios/Watchpost/AppDelegate.swift")
      .match(/import FirebaseCore|FirebaseApp\.configure\(\)|ReactNativeDelegate\(\)/g);

    expect(statements).toEqual([
      "import FirebaseCore",
      "FirebaseApp.configure()",
      "ReactNativeDelegate()",
    ]);
  });

  it("installs Firebase's pods as static frameworks", () => {
    expect(project.readFile("ios/Podfile")).toContain("$RNFirebaseDisableSPM = true");
    expect(JSON.parse(project.readFile("ios/Podfile.properties.json"))).toMatchObject({
      "ios.useFrameworks": "static",
    });
  });

  it.each(["com.google.gms.google-services", "com.google.firebase.crashlytics"])(
    "applies the Gradle plugin %s",
    (pluginId) => {
      expect(project.readFile("android/app/build.gradle")).toContain(pluginId);
    },
  );

  it.each(["ios", "android"])("links Crashlytics on %s", (platform) => {
    expect(project.getLinkedPackages(platform)).toContain(CRASHLYTICS_PACKAGE);
  });
});

describe("with only the Android file, which push needs", () => {
  const project = new TemporaryProject(ANDROID_FILE);

  beforeAll(() => project.runPrebuild("all"), PREBUILD_TIMEOUT_MS);
  afterAll(() => project.deleteFiles());

  it("configures Crashlytics on Android", () => {
    expect(project.readFile("android/app/build.gradle")).toMatch(/gms\.google-services/);
    expect(project.readFile("android/app/build.gradle")).toMatch(/firebase\.crashlytics/);
    expect(project.getLinkedPackages("android")).toContain(CRASHLYTICS_PACKAGE);
  });

  it("builds iOS without Firebase", () => {
    expect(project.readFile("ios/Watchpost/AppDelegate.swift")).not.toContain("Firebase");
    expect(project.getLinkedPackages("ios")).not.toContain(CRASHLYTICS_PACKAGE);
  });

  it("tells the app which platform has Firebase", () => {
    expect(project.readExpoConfig().extra.isFirebaseConfigured).toEqual({
      ios: false,
      android: true,
    });
  });
});
