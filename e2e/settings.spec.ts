import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";

const DARK_BACKGROUND = "rgb(13, 12, 24)";

/** Returns the background color in the left margin of the screen on top. */
function getScreenBackground(page: Page) {
  return page.evaluate(() =>
    document
      .elementsFromPoint(4, window.innerHeight / 2)
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((color) => color !== "rgba(0, 0, 0, 0)"),
  );
}

async function expectDarkScreen(page: Page, heading: string | RegExp) {
  await expect(page.getByRole("heading", { name: heading, exact: true }).first()).toBeVisible();
  await expect.poll(() => getScreenBackground(page)).toBe(DARK_BACKGROUND);
}

async function chooseGermanAndDark(phone: Phone) {
  const { page } = phone;
  await phone.openTab("Settings");
  await page.getByRole("button", { name: "Appearance" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Deutsch" }).click();
}

test("every screen is German and dark", async ({ phone, page, site }) => {
  const pressButton = (name: string | RegExp) => page.getByRole("button", { name }).click();
  await site.postEvent({ type: "no_helmet", frames: ["no_helmet_1.jpg"] });
  await phone.signIn(site.operator);

  await chooseGermanAndDark(phone);

  await phone.openTab("Inbox");
  await expectDarkScreen(page, "Posteingang");
  await pressButton(/Person ohne/);
  await expectDarkScreen(page, /Person ohne/);
  await pressButton("Zurück");
  await phone.openTab("Uploads");
  await expectDarkScreen(page, "Noch keine Uploads");
  await phone.openTab("Settings");
  await expectDarkScreen(page, "Einstellungen");
  await pressButton("Benachrichtigungen anpassen");
  await expectDarkScreen(page, "Verhalten");
  await pressButton("Zurück");
  await pressButton(/^Konto:/);
  await expectDarkScreen(page, "Standorte");
  await pressButton("Zurück");
  await pressButton("Abmelden");
  await page.getByTestId("sign-out-confirm").click();
  await expectDarkScreen(page, "Anmelden");
});

test("language and appearance chosen offline survive a relaunch", async ({ phone, page, site }) => {
  await phone.signIn(site.operator);
  await phone.setNetworkType("none");
  await chooseGermanAndDark(phone);
  await phone.waitForStoredSlice("settings", { locale: "de", theme: "dark" });

  await phone.launchApp();

  await expectDarkScreen(page, "Posteingang");
});

test("language and appearance follow the account to another phone", async ({
  phone,
  secondPhone,
  site,
}) => {
  await phone.signIn(site.operator);
  await chooseGermanAndDark(phone);
  const getAccount = async () =>
    (await site.sendRequest(site.operator.accessToken, "GET", "/account")).json();
  await expect.poll(getAccount).toMatchObject({ locale: "de", theme: "dark" });

  await secondPhone.signIn(site.operator);

  await expectDarkScreen(secondPhone.page, "Posteingang");
});

test("a test notification reaches the phone", async ({ phone, page, site }) => {
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await page.getByRole("button", { name: "Notification settings" }).click();

  await page.getByRole("button", { name: "Send a test notification" }).click();

  await expect(page.getByText("Test notification sent.")).toBeVisible();
  await phone.setAppState("background");
  await expect(phone.getNotifications()).toHaveCount(1);
});
