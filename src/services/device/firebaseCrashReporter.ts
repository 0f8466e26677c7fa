import type * as Crashlytics from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";
import { Platform } from "react-native";

import type { CrashReporter } from "./CrashReporter";
import { redactError } from "./redactError";

function dropReport(): void {}

/** Creates the Crashlytics reporter, or one that drops reports in a build without Firebase files. */
export function createFirebaseCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.isFirebaseConfigured?.[Platform.OS]) {
    return { recordError: dropReport, setUserId: dropReport };
  }

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing the package throws while it is unlinked.
  const firebase = require("@react-native-firebase/crashlytics") as typeof Crashlytics;
  const crashlytics = firebase.getCrashlytics();

  // getCrashlytics installs a global handler, which would report an uncaught error's message as is.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return {
    recordError(error) {
      firebase.recordError(crashlytics, redactError(error));
    },
    setUserId(userId) {
      firebase.setUserId(crashlytics, userId ?? "").catch(dropReport);
    },
  };
}
