import { expect, test } from "./support/fixtures";

test("a disabled type reaches the Inbox without a push", async ({ page, phone, site }) => {
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await page.getByRole("button", { name: /Notification settings/ }).click();
  const update = page.waitForResponse((response) => response.request().method() === "PUT");
  await page.getByRole("switch", { name: "Running" }).click();
  await update;
  await phone.setAppState("background");

  await site.postEvent({ type: "running" });
  // The later push shows that the earlier one would have arrived by now.
  await site.postEvent({ type: "no_helmet" });

  await expect(phone.getNotifications()).toHaveText([/Person without a helmet/]);
  await phone.launchApp();
  await expect(page.getByRole("button", { name: /Running person/ })).toBeVisible();
});

test("a push names the event, camera and zone in the phone's language", async ({ phone, site }) => {
  await site.sendRequest(site.operator.accessToken, "PATCH", "/account", { locale: "de" });
  await phone.signIn(site.operator);
  await phone.setAppState("background");

  await site.postEvent({ type: "no_helmet", cameraName: "Bauhof", zoneName: "Kranbereich" });

  await expect(phone.getNotifications()).toHaveText(/Person ohne Helm.*Bauhof · Kranbereich/s);
});

test("with permission denied, the Inbox says so and still shows new messages", async ({
  page,
  phone,
  site,
}) => {
  await phone.signIn(site.operator);
  await phone.setPushPermission("denied");
  await phone.setAppState("background");

  await site.postEvent({ type: "no_helmet" });
  await phone.setAppState("active");

  await expect(page.getByRole("button", { name: /Push off/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Person without a helmet/ })).toBeVisible();
});

test("a failed registration does not block sign-in and is retried", async ({
  page,
  phone,
  site,
}) => {
  const pushOffButton = page.getByRole("button", { name: /Push off/ });
  await page.route("**/devices", (route) => route.abort());
  await phone.launchApp();
  await phone.submitSignIn(site.operator);
  await expect(pushOffButton).toBeVisible();

  await page.unroute("**/devices");
  await expect(pushOffButton).toBeHidden();
  await site.postEvent({ type: "no_helmet" });

  await expect(phone.getNotifications()).toHaveCount(1);
});
