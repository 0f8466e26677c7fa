import type { Page } from "@playwright/test";

import { AdminConsole } from "../support/AdminConsole";
import { createUniqueEmail, waitForMail } from "../support/mailbox";
import { expect, test } from "../support/screenshotFixtures";
import { API_URL } from "../support/urls";

const PASSWORD = "amber-compass-93";
const FULL_PAGE = { fullPage: true };

async function submitLinkPage(page: Page) {
  const navigation = page.waitForEvent("load");
  await page.locator("form > button").click();
  await navigation;
}

test("confirmation mail and page", async ({ page, request, locale, captureScreen }) => {
  const email = createUniqueEmail("customer");
  const response = await request.post(`${API_URL}/auth/signup`, {
    headers: { "Accept-Language": locale! },
    data: { name: "Customer", email, password: PASSWORD, acceptedTerms: true },
  });
  await expect(response).toBeOK();
  const mail = await waitForMail(request, email);

  await page.setContent(mail.html);
  await captureScreen("server-mail-confirmation", FULL_PAGE);
  await page.goto(mail.link);
  await captureScreen("server-confirmation", FULL_PAGE);
  await page.locator("#id_password").fill(PASSWORD);
  await submitLinkPage(page);
  await captureScreen("server-confirmation-done");
});

test("password reset mail and page", async ({ page, request, site, locale, captureScreen }) => {
  const { email, accessToken } = site.operator;
  await site.sendRequest(accessToken, "PATCH", "/account", { locale });
  await request.post(`${API_URL}/auth/password-reset`, { data: { email } });
  const mail = await waitForMail(request, email);

  await page.setContent(mail.html);
  await captureScreen("server-mail-reset", FULL_PAGE);
  await page.goto(mail.link);
  await page.locator("#id_password").fill("12345");
  await page.locator(".password-toggle").click();
  await captureScreen("server-reset", FULL_PAGE);
  await submitLinkPage(page);
  await captureScreen("server-reset-errors", FULL_PAGE);
  await page.locator("#id_password").fill(PASSWORD);
  await submitLinkPage(page);
  await captureScreen("server-reset-done");
  await page.goto(mail.link);
  await captureScreen("server-reset-used-link");
});

test("invitation mail and page", async ({ page, request, locale, captureScreen }) => {
  const admin = new AdminConsole(page);
  const email = createUniqueEmail("operator");
  await admin.logIn();
  await admin.inviteMember({
    site: await admin.createSite("Harbour depot"),
    email,
    language: locale!,
  });
  const mail = await waitForMail(request, email);

  await page.setContent(mail.html);
  await captureScreen("server-mail-invitation", FULL_PAGE);
  await page.goto(mail.link);
  await captureScreen("server-invitation", FULL_PAGE);
  await page.locator("#id_name").fill("Gate Operator");
  await page.locator("#id_password").fill("password123");
  await page.getByRole("checkbox").check();
  await submitLinkPage(page);
  await captureScreen("server-invitation-errors", FULL_PAGE);
  await page.locator("#id_password").fill(PASSWORD);
  await submitLinkPage(page);
  await captureScreen("server-invitation-done");
});
