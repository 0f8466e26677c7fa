import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// React Native's mock of Modal omits onDismiss, which iOS calls once a Modal has closed.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const MockModal = jest.requireActual("@react-native/jest-preset/jest/mocks/Modal").default;
  class DismissibleModal extends MockModal {
    componentDidUpdate(previousProps) {
      if (process.env.EXPO_OS === "ios" && previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: DismissibleModal };
});

configure({ asyncUtilTimeout: 10_000 });
