import { screen, waitFor } from "@testing-library/react-native";

export function getMessageRows() {
  return screen.queryAllByTestId("message-row");
}

export async function waitForRowCount(rowCount: number) {
  await waitFor(() => expect(getMessageRows()).toHaveLength(rowCount));
}

export function findChip(name: string | RegExp) {
  return screen.findByRole("checkbox", { name });
}

export function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name, disabled: false });
}
