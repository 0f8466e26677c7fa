import * as firebase from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createFirebaseCrashReporter } from "@/services/device/firebaseCrashReporter";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "crashlytics"),
  recordError: jest.fn(),
  setUserId: jest.fn(async () => null),
}));

const originalHandler = ErrorUtils.getGlobalHandler();

function createReporter({ isConfigured = true } = {}) {
  Constants.expoConfig.extra = {
    isFirebaseConfigured: { ios: true, android: true, [Platform.OS]: isConfigured },
  };
  return createFirebaseCrashReporter();
}

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  jest.clearAllMocks();
});

it("does not use Firebase when this platform's file is missing", () => {
  createReporter({ isConfigured: false }).recordError(new Error("Failure"));

  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
  expect(firebase.recordError).not.toHaveBeenCalled();
});

it("redacts a non-fatal error", () => {
  createReporter().recordError(new Error("Cannot load https://example.com/1?signature=abc"));

  expect(firebase.recordError).toHaveBeenCalledWith("crashlytics", new Error("Cannot load [url]"));
});

it("redacts an uncaught error before Firebase's handler receives it", () => {
  const firebaseHandler = jest.fn();
  ErrorUtils.setGlobalHandler(firebaseHandler);
  createReporter();

  ErrorUtils.getGlobalHandler()(new Error("Unknown user operator@example.com"), true);

  expect(firebaseHandler).toHaveBeenCalledWith(new Error("Unknown user [email]"), true);
});

it("clears the user id with an empty string, because Firebase rejects null", () => {
  createReporter().setUserId(null);

  expect(firebase.setUserId).toHaveBeenCalledWith("crashlytics", "");
});
