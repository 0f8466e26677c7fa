import { screen } from "@testing-library/react-native";

import { renderSignedInApp } from "@test/renderApp";

it("keeps the tabs clear of the edge of a screen without a bottom inset", async () => {
  await renderSignedInApp();

  expect(screen.getByRole("tab", { name: "Inbox" }).parent).toHaveStyle({ paddingBottom: 8 });
});
