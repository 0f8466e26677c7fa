import type { ExpoConfig } from "expo/config";

import englishLocale from "./assets/locales/en.json";
import { firebaseFiles } from "./plugins/firebaseFiles";

type Plugins = NonNullable<ExpoConfig["plugins"]>;

const APP_ID = process.env.APP_ID || "app.watchpost";
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER || 1);
const LANGUAGES = ["en", "hu", "de"];
const PRIMARY_COLOR = "#5138D6";
const SPLASH_COLOR = "#241765";
const MAX_SHARED_FILE_COUNT = 20;
// Recorder apps share their exports as application/octet-stream.
const SHARED_MIME_TYPES = ["video/*", "application/octet-stream"];

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
// Expo sets NODE_ENV to production whenever it bundles for a release.
if (
  process.env.NODE_ENV === "production" &&
  !(apiUrl.startsWith("https://") && URL.canParse(apiUrl))
) {
  throw new Error(
    `A release build needs an HTTPS URL in EXPO_PUBLIC_API_URL, received "${apiUrl}"`,
  );
}

const pushPlugins: Plugins = [
  [
    "expo-notifications",
    { icon: "./assets/notification-icon.png", color: PRIMARY_COLOR, defaultChannel: "warning" },
  ],
  // Builds targets/notification-service, which attaches a push's image on iOS.
  "@bacons/apple-targets",
];

const uploadPlugins: Plugins = [
  ["expo-image-picker", { cameraPermission: false, microphonePermission: false }],
  [
    "expo-share-intent",
    {
      iosShareExtensionName: "Upload to Watchpost",
      iosActivationRules: {
        NSExtensionActivationSupportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
        NSExtensionActivationSupportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
      },
      androidIntentFilters: SHARED_MIME_TYPES,
      androidMultiIntentFilters: SHARED_MIME_TYPES,
    },
  ],
  "expo-background-task",
  "./plugins/withUploadService",
];

// @react-native-firebase/app's plugin fails for a platform without a file. Android, whose push needs
// its file, works without that plugin, because Expo applies google-services.json itself.
const firebasePlugins: Plugins = [];
if (firebaseFiles.ios) {
  firebasePlugins.push(
    ["@react-native-firebase/app", { ios: { disableSPM: true } }],
    "./plugins/withFirebaseInitialization",
  );
}
if (firebaseFiles.android) {
  firebasePlugins.push("@react-native-firebase/crashlytics");
}

const iosBuildProperties = {
  // A precompiled expo-file-system would not contain the change in patches/.
  usePrecompiledModules: false,
  ...(firebaseFiles.ios && {
    useFrameworks: "static",
    forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"],
  }),
};

const config: ExpoConfig = {
  name: "Watchpost",
  slug: "watchpost",
  scheme: "watchpost",
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  primaryColor: PRIMARY_COLOR,
  userInterfaceStyle: "automatic",
  // The image viewer unlocks the orientation at run time.
  orientation: "portrait",
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: {
      ...englishLocale.ios,
      UISupportedInterfaceOrientations: [
        "UIInterfaceOrientationPortrait",
        "UIInterfaceOrientationLandscapeLeft",
        "UIInterfaceOrientationLandscapeRight",
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: firebaseFiles.android,
    // Cached alerts and queued videos must not be copied to a cloud backup.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
      monochromeImage: "./assets/monochrome-icon.png",
    },
  },
  plugins: [
    ["expo-build-properties", { ios: iosBuildProperties }],
    ["expo-localization", { supportedLocales: LANGUAGES, supportsRTL: false }],
    ["expo-screen-orientation", { initialOrientation: "PORTRAIT_UP" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: SPLASH_COLOR },
    ],
    ...uploadPlugins,
    ...pushPlugins,
    ...firebasePlugins,
  ],
  extra: {
    isFirebaseConfigured: {
      ios: Boolean(firebaseFiles.ios),
      android: Boolean(firebaseFiles.android),
    },
  },
};

export default config;
