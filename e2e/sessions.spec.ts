import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";
import { TestSite } from "./support/TestSite";

const TOKENS_KEY = "secureStore.session.tokens";
const PRIVATE_EVENT = { type: "zone_enter", cameraName: "Server room" } as const;

function readTokens(page: Page) {
  return page.evaluate((key) => JSON.parse(localStorage[key]), TOKENS_KEY);
}

function readPhoneStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function signOut(phone: Phone) {
  await phone.openTab("Settings");
  await phone.page.getByRole("button", { name: "Sign out" }).click();
  await phone.page.getByTestId("sign-out-confirm").click();
  await expect(phone.page.getByTestId("sign-in-submit")).toBeVisible();
}

async function revokeSession(page: Page, site: TestSite) {
  const { accessToken } = await readTokens(page);
  await expect(await site.sendRequest(accessToken, "POST", "/auth/signout")).toBeOK();
}

async function signInWithCachedMessage(phone: Phone, site: TestSite) {
  await site.postEvent(PRIVATE_EVENT);
  await phone.signIn(site.operator);
  await expect.poll(() => readPhoneStorage(phone.page)).toContain(PRIVATE_EVENT.cameraName);
}

test("a rejected access token is renewed with one request", async ({ phone, page, site }) => {
  await signInWithCachedMessage(phone, site);
  const tokens = { ...(await readTokens(page)), accessToken: "expired" };
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [TOKENS_KEY, JSON.stringify(tokens)],
  );
  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await phone.launchApp();

  await expect(page.getByText(/^Live/)).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith("/auth/refresh"))).toHaveLength(1);
});

test("an expired session returns to Sign in and clears cached messages", async ({
  phone,
  page,
  site,
}) => {
  await signInWithCachedMessage(phone, site);

  await revokeSession(page, site);

  await expect(page.getByText("Your session has expired")).toBeVisible();
  await expect.poll(() => readPhoneStorage(page)).not.toContain(PRIVATE_EVENT.cameraName);
});

test("a push tapped while signed out opens its message after sign-in", async ({
  phone,
  page,
  site,
}) => {
  await phone.signIn(site.operator);
  await phone.setAppState("background");
  await site.postEvent({ type: "no_helmet", frames: ["no_helmet_1.jpg"] });
  await expect(phone.getNotifications()).toHaveCount(1);
  await revokeSession(page, site);

  await phone.getNotifications().click();
  await phone.submitSignIn(site.operator);

  await expect(page.getByRole("heading", { name: "Person without a helmet" })).toBeVisible();
});

test("an offline sign-out is completed at the next connection", async ({ phone, page, site }) => {
  await phone.signIn(site.operator);
  const { accessToken } = await readTokens(page);
  const getAccountStatus = async () =>
    (await site.sendRequest(accessToken, "GET", "/account")).status();
  await phone.setNetworkType("none");
  await signOut(phone);
  await phone.launchApp();
  expect(await getAccountStatus()).toBe(200);

  await phone.setNetworkType("wifi");

  await expect.poll(getAccountStatus).toBe(401);
});

test("a second account on the same phone sees nothing of the first", async ({
  phone,
  page,
  site,
  request,
}) => {
  const otherSite = await TestSite.create(request);
  await signInWithCachedMessage(phone, site);
  await phone.openTab("Settings");
  await page.getByRole("switch", { name: "Push notifications" }).click();
  await signOut(phone);

  await phone.submitSignIn(otherSite.operator);

  await expect(page.getByText("No messages yet")).toBeVisible();
  await phone.openTab("Settings");
  await expect(page.getByRole("switch", { name: "Push notifications" })).toBeChecked();
  await expect.poll(() => readPhoneStorage(page)).toContain(otherSite.operator.email);
  const storage = await readPhoneStorage(page);
  expect(storage).not.toContain(site.operator.email);
  expect(storage).not.toContain(PRIVATE_EVENT.cameraName);
});
