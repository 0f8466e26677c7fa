import { render, screen } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { AppRegistry } from "react-native";

// jest-expo mocks the native side of most modules. These are the ones that it lacks in whole or part.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-background-actions", () => ({ on: jest.fn(), isRunning: () => false }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-notifications", () => {
  const addListener = () => ({ remove: jest.fn() });
  return {
    PermissionStatus: { GRANTED: "granted" },
    addNotificationReceivedListener: addListener,
    addNotificationResponseReceivedListener: addListener,
    addPushTokenListener: addListener,
    getLastNotificationResponse: () => null,
    getPermissionsAsync: async () => ({
      status: "undetermined",
      granted: false,
      canAskAgain: true,
    }),
    setBadgeCountAsync: async () => true,
    setNotificationHandler: jest.fn(),
  };
});

// The entry never stops its features, whose intervals would keep Jest from exiting.
jest.useFakeTimers();

process.env.EXPO_PUBLIC_API_URL = "https://watchpost.example.com";
const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
jest.requireActual("../../index");

it("starts with the native services and without Firebase, and shows Sign in", async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  await render(<RootComponent />);

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
  expect(hideSplashScreen).toHaveBeenCalled();
});
