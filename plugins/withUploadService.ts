import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const SERVICE_NAME = "com.asterinet.react.bgactions.RNBackgroundActionsTask";
const SERVICE_PERMISSIONS = [
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_DATA_SYNC",
  "android.permission.WAKE_LOCK",
];

/** Declares the type of react-native-background-actions' service, which Android 14 requires. */
const withUploadService: ConfigPlugin = (config) =>
  withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, SERVICE_PERMISSIONS),
    (modConfig) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
      const otherServices = (application.service ?? []).filter(
        (service) => service.$["android:name"] !== SERVICE_NAME,
      );
      application.service = [
        ...otherServices,
        {
          $: {
            "android:name": SERVICE_NAME,
            "android:exported": "false",
            "android:foregroundServiceType": "dataSync",
          },
        },
      ];
      return modConfig;
    },
  );

export default withUploadService;
