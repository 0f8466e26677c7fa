import { AdminConsole, DESKTOP_VIEWPORT } from "../support/AdminConsole";
import { createUniqueEmail } from "../support/mailbox";
import { expect, test } from "../support/screenshotFixtures";

test.use({ viewport: DESKTOP_VIEWPORT, deviceScaleFactor: 1 });

test("login and overview", async ({ page, captureScreen }) => {
  const admin = new AdminConsole(page);
  await admin.openPage();
  await captureScreen("admin-login");
  await admin.logIn();
  await captureScreen("admin-overview");
});

test("site and invitation", async ({ page, locale, captureScreen }) => {
  const admin = new AdminConsole(page);
  await admin.logIn();
  const siteId = await admin.createSite("Rail terminal");
  await admin.openPage(`sites/invitation/add/?site=${siteId}`);
  await captureScreen("admin-invitation-form");
  await admin.inviteMember({
    site: siteId,
    email: createUniqueEmail("operator"),
    language: locale!,
  });
  await captureScreen("admin-invitation-list");
});

for (const modelPath of ["sites/site", "sites/membership", "accounts/user"]) {
  // The site fixture gives each list a row.
  test(`${modelPath} list and detail`, async ({ page, site: _site, captureScreen }) => {
    const admin = new AdminConsole(page);
    const [, modelName] = modelPath.split("/");
    await admin.logIn();
    await admin.openPage(`${modelPath}/`);
    await captureScreen(`admin-${modelName}-list`);
    await page.locator("#result_list tbody a").first().click();
    await page.waitForURL("**/change/");
    await expect(page).toHaveTitle(/Watchpost/);
    await captureScreen(`admin-${modelName}`);
    await page.goto(page.url().replace("/change/", "/delete/"));
    await captureScreen(`admin-${modelName}-deletion`);
  });
}

for (const kind of ["generic", "hikvision", "frigate"]) {
  test(`new ${kind} source`, async ({ page, captureScreen }) => {
    const admin = new AdminConsole(page);
    await admin.logIn();
    const siteId = await admin.createSite("Container port");
    const fields = new URLSearchParams({ site: siteId, kind, name: "Gate recorder" });
    await admin.openPage(`sites/eventsource/add/?${fields}`);
    await page.locator("[name=_save]").click();
    await expect(page).toHaveTitle(/Gate recorder/);
    await captureScreen(`admin-source-${kind}`, { fullPage: true });
  });
}

const LIST_PATHS = [
  "sites/eventsource",
  "sites/camera",
  "events/event",
  "push/pushdelivery",
  "uploads/upload",
];

test("other lists", async ({ page, site, captureScreen }) => {
  const device = { pushToken: site.operator.user.id, platform: "ios" };
  await site.sendRequest(site.operator.accessToken, "POST", "/devices", device);
  await site.postEvent({ type: "no_helmet", frames: ["no_helmet_1.jpg"] });
  const admin = new AdminConsole(page);
  await admin.logIn();

  for (const modelPath of LIST_PATHS) {
    await admin.openPage(`${modelPath}/`);
    await expect(page).toHaveTitle(/Watchpost/);
    await captureScreen(`admin-${modelPath.split("/")[1]}-list`);
  }
});
