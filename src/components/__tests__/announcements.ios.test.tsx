import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Banner } from "@/components/Banner";
import { FieldErrorText } from "@/components/FieldErrorText";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

it("announces a field's error", async () => {
  await render(<FieldErrorText>Enter your name.</FieldErrorText>);

  expect(announce).toHaveBeenCalledWith("Enter your name.", { queue: true });
});

it("announces a critical banner", async () => {
  await render(<Banner icon="alert" tone="critical" title="Couldn't save" />);

  expect(announce).toHaveBeenCalledWith("Couldn't save", { queue: true });
});

it("does not announce a banner that is a hint", async () => {
  await render(<Banner icon="cctv" tone="primary" title="Here for camera alerts?" />);

  expect(announce).not.toHaveBeenCalled();
});
