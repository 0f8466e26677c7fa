// Stands in for the native modules, so that tests run expo-notifications' real JavaScript.
type Listener = (event: unknown) => void;

function createNativeModule<Methods extends object>(methods: Methods) {
  const subscriptions = new Set<{ eventName: string; listener: Listener }>();
  return {
    ...methods,
    addListener(eventName: string, listener: Listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    async emit(eventName: string, event?: unknown) {
      const matching = [...subscriptions].filter((entry) => entry.eventName === eventName);
      await Promise.all(matching.map(async ({ listener }) => listener(event)));
    },
  };
}

export const nativeModules = {
  ExpoApplication: createNativeModule({ getPushNotificationServiceEnvironmentAsync: jest.fn() }),
  ExpoBadgeModule: createNativeModule({ setBadgeCountAsync: jest.fn() }),
  ExpoNotificationChannelManager: createNativeModule({ setNotificationChannelAsync: jest.fn() }),
  ExpoNotificationPermissionsModule: createNativeModule({ getPermissionsAsync: jest.fn() }),
  ExpoNotificationPresenter: createNativeModule({ dismissAllNotificationsAsync: jest.fn() }),
  ExpoNotificationsEmitter: createNativeModule({
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  }),
  ExpoNotificationsHandlerModule: createNativeModule({ handleNotificationAsync: jest.fn() }),
  ExpoPushTokenManager: createNativeModule({ getDevicePushTokenAsync: jest.fn() }),
};

// The library loads these modules too. Its registration with Expo's push service is disabled.
const unusedModule = createNativeModule({ getRegistrationInfoAsync: async () => null });

export function createExpoMock() {
  return {
    ...jest.requireActual<typeof import("expo")>("expo"),
    isRunningInExpoGo: () => false,
    requireNativeModule: (name: keyof typeof nativeModules) => nativeModules[name] ?? unusedModule,
  };
}
