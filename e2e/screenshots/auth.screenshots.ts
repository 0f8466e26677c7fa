import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { expect, test } from "../support/screenshotFixtures";
import { API_URL } from "../support/urls";

const CREDENTIALS = { email: "operator@example.com", password: "violet-crane" };

function failRequests(page: Page, path: string, status: number, code: string) {
  return page.route(API_URL + path, (route) =>
    route.fulfill({ status, json: { errors: [{ code, attr: null }] } }),
  );
}

async function fillSignUp(page: Page, t: TFunction) {
  await page.getByRole("button", { name: t("auth:signIn.signUpLink") }).click();
  await page.getByRole("textbox", { name: t("auth:fields.name") }).fill("Day Operator");
  await page.getByRole("textbox", { name: t("auth:fields.email") }).fill(CREDENTIALS.email);
  await page.getByRole("textbox", { name: t("auth:fields.password") }).fill(CREDENTIALS.password);
  await page.getByRole("checkbox", { name: t("auth:signUp.consentLabel") }).click();
}

test.beforeEach(({ phone }) => phone.launchApp());

test("Sign in", async ({ phone, page, t, captureScreen }) => {
  await expect(page.getByTestId("sign-in-submit")).toBeVisible();
  await captureScreen("sign-in");

  await page.getByTestId("sign-in-submit").click();
  await expect(page.getByText(t("auth:validation.emailRequired"))).toBeVisible();
  await captureScreen("sign-in-validation");

  await page.route(`${API_URL}/auth/signin`, () => undefined);
  await phone.submitSignIn(CREDENTIALS);
  await captureScreen("sign-in-busy");
});

test("Sign in: errors", async ({ phone, page, t, captureScreen }) => {
  async function captureError(kind: string, name: string) {
    await phone.submitSignIn(CREDENTIALS);
    await expect(page.getByText(t(`auth:failures.${kind}.title`))).toBeInViewport();
    await captureScreen(name);
  }

  await failRequests(page, "/auth/signin", 401, "invalid_credentials");
  await captureError("invalidCredentials", "sign-in-wrong-password");
  await failRequests(page, "/auth/signin", 429, "throttled");
  await captureError("throttled", "sign-in-throttled");
  await failRequests(page, "/auth/signin", 500, "error");
  await captureError("unknown", "sign-in-server-error");
  await page.route(`${API_URL}/auth/signin`, () => undefined);
  await captureError("timeout", "sign-in-timeout");
  await phone.setNetworkType("none");
  await captureError("offline", "sign-in-offline");
});

test("Sign in: expired session", async ({ phone, page, site, t, captureScreen }) => {
  await failRequests(page, "/account", 401, "authentication_failed");
  await failRequests(page, "/auth/refresh", 401, "authentication_failed");
  await phone.submitSignIn(site.operator);
  await expect(page.getByText(t("auth:signIn.expired.title"))).toBeVisible();
  await captureScreen("sign-in-expired");
});

test("Sign up: validation", async ({ page, t, captureScreen }) => {
  await page.getByRole("button", { name: t("auth:signIn.signUpLink") }).click();
  await captureScreen("sign-up");

  await page.getByRole("button", { name: t("auth:signUp.submit") }).click();
  await expect(page.getByText(t("auth:validation.termsRequired"))).toBeVisible();
  await captureScreen("sign-up-validation");
});

test("Sign up: errors", async ({ phone, page, t, captureScreen }) => {
  const submitButton = page.getByRole("button", { name: t("auth:signUp.submit") });
  await fillSignUp(page, t);

  await failRequests(page, "/auth/signup", 409, "email_in_use");
  await submitButton.click();
  await expect(page.getByText(t("auth:validation.emailInUse"))).toBeVisible();
  await captureScreen("sign-up-address-in-use");

  await phone.setNetworkType("none");
  await submitButton.click();
  await expect(page.getByText(t("auth:failures.offline.title"))).toBeInViewport();
  await captureScreen("sign-up-offline");
});

test("Forgot password", async ({ page, site, t, captureScreen }) => {
  const submitButton = page.getByRole("button", { name: t("auth:forgotPassword.submit") });
  await page.getByTestId("sign-in-email").fill(site.operator.email);
  await page.getByRole("button", { name: t("auth:signIn.forgotPassword") }).click();
  await captureScreen("forgot-password");

  await failRequests(page, "/auth/password-reset", 429, "throttled");
  await submitButton.click();
  await expect(page.getByText(t("auth:failures.throttled.title"))).toBeVisible();
  await captureScreen("forgot-password-throttled");

  await page.unrouteAll();
  await submitButton.click();
  await expect(page.getByText(t("auth:forgotPassword.sent.title"))).toBeVisible();
  await captureScreen("forgot-password-sent");
});
