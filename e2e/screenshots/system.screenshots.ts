import { expect, test } from "../support/screenshotFixtures";

test("A push", async ({ phone, site, captureScreen }) => {
  await phone.signIn(site.operator);
  await site.postEvent({ type: "no_helmet", frames: ["no_helmet_1.jpg"] });
  await expect(phone.getNotifications()).toHaveCount(1);
  await captureScreen("push-banner");

  await phone.setAppState("background");
  await captureScreen("push-lock-screen");
});

test("Recovery from a render error", async ({ page, phone, site, t, captureScreen }) => {
  await site.postEvent({ type: "running" });
  const [message] = await site.listMessages();
  // React cannot render a body that is an object.
  await page.route(`**/messages/${message.id}`, (route) =>
    route.fulfill({ json: { ...message, body: {} } }),
  );
  await phone.signIn(site.operator);

  await page.getByTestId("message-row").click();

  await expect(page.getByText(t("common:recovery.title"))).toBeVisible();
  await captureScreen("recovery");
});
