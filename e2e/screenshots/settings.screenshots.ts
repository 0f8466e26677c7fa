import { expect, test } from "../support/screenshotFixtures";
import { createVideoFile, MEBIBYTE, UploadsTab } from "../support/UploadsTab";
import { API_URL } from "../support/urls";

test("Settings and its sheets", async ({ phone, page, site, t, captureScreen }) => {
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await expect(page.getByRole("switch", { name: t("settings:pushNotifications") })).toBeChecked();
  await captureScreen("settings");

  await phone.setPushPermission("denied");
  await expect(page.getByText(t("settings:permission.text"))).toBeVisible();
  await captureScreen("settings-permission-denied");
  await phone.setPushPermission("undetermined");
  await captureScreen("settings-permission-undetermined");
  await phone.setPushPermission("granted");

  await page.getByRole("button", { name: t("settings:language.title") }).click();
  await captureScreen("settings-language");
  await page.getByRole("radio", { checked: true }).click();

  await page.getByRole("button", { name: t("settings:appearance.title") }).click();
  await captureScreen("settings-appearance");
});

test("Sign out", async ({ phone, page, site, t, captureScreen }) => {
  await site.postEvent({ type: "running", cameraName: "Car park" });
  await phone.signIn(site.operator);
  await page.route(`${API_URL}/messages/*/read`, (route) => route.abort());
  await page.getByRole("button", { name: /Car park/ }).click();
  await page.getByRole("button", { name: t("back"), exact: true }).click();
  await phone.openTab("Settings");
  await page.getByRole("button", { name: t("settings:signOut.action") }).click();
  await captureScreen("sign-out");

  await phone.setNetworkType("none");
  await expect(page.getByText(t("settings:signOut.offlineText"))).toBeVisible();
  await page.getByTestId("sign-out-confirm").click();
  await expect(page.getByText(t("settings:signOut.unsentChanges", { count: 1 }))).toBeVisible();
  await captureScreen("sign-out-unsent-changes");
});

test("Delete account", async ({ phone, page, site, t, captureScreen }) => {
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await page.getByRole("button", { name: t("settings:deleteAccount.action") }).click();
  await captureScreen("delete-account");

  await phone.setNetworkType("none");
  await page.getByTestId("delete-account-confirm").click();
  await expect(page.getByText(t("settings:deleteAccount.failed"))).toBeVisible();
  await captureScreen("delete-account-failed");

  await phone.setNetworkType("wifi");
  await page.getByTestId("delete-account-confirm").click();
  await expect(page.getByText(t("auth:signIn.accountDeleted.title"))).toBeVisible();
  await captureScreen("sign-in-account-deleted");
});

test("Account", async ({ phone, page, site, t, captureScreen }) => {
  await site.postEvent({ type: "running", cameraName: "Car park" });
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await page.getByRole("button", { name: site.operator.email }).click();
  await expect(page.getByText(t("settings:account.cameraCount", { count: 1 }))).toBeVisible();
  await captureScreen("account");

  const nameField = page.getByRole("textbox", { name: t("auth:fields.name") });
  await nameField.fill("");
  await captureScreen("account-validation");

  await nameField.fill("Night Operator");
  await page.getByRole("button", { name: t("back"), exact: true }).click();
  await captureScreen("account-discard");
});

test("Account without a site", async ({ phone, page, site, captureScreen }) => {
  await page.route(`${API_URL}/sites`, (route) => route.fulfill({ json: [] }));
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await page.getByRole("button", { name: site.operator.email }).click();
  await captureScreen("account-no-site");
});

test("Sign out with an unfinished upload", async ({ phone, page, site, t, captureScreen }) => {
  await page.route(`${API_URL}/uploads`, () => undefined);
  const uploads = await UploadsTab.open(phone, site);
  await uploads.pickVideo(createVideoFile("yard.mp4", MEBIBYTE));
  await expect(uploads.getRow("yard.mp4")).toBeVisible();
  await phone.openTab("Settings");
  await page.getByRole("button", { name: t("settings:signOut.action") }).click();
  await expect(page.getByText(t("settings:signOut.uploads", { count: 1 }))).toBeVisible();
  await captureScreen("sign-out-unfinished-upload");
});
