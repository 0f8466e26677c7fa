import { expect, test } from "./support/fixtures";
import { createUniqueEmail, waitForMail } from "./support/mailbox";
import type { Phone } from "./support/Phone";

const NEW_PASSWORD = "violet-crane-47-yard";

async function submitSignUp(
  phone: Phone,
  { email = createUniqueEmail("analyst"), password = NEW_PASSWORD } = {},
) {
  const { page } = phone;
  await phone.launchApp();
  await page.getByRole("button", { name: "Create an account" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Video Analyst");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("checkbox", { name: /I accept/ }).click();
  await page.getByRole("button", { name: "Create account" }).click();
}

test("a new account opens an empty Inbox", async ({ phone, page }) => {
  await submitSignUp(phone);

  await expect(page.getByText("No messages yet")).toBeVisible();
});

test("sign-up recognizes an address in use in another letter case", async ({
  phone,
  page,
  site,
}) => {
  await submitSignUp(phone, { email: site.operator.email.toUpperCase() });

  await expect(page.getByText("This address is already in use.")).toBeVisible();
});

test("sign-up shows the server's password validation", async ({ phone, page }) => {
  await submitSignUp(phone, { password: "password123" });

  await expect(page.getByText("This password is too easy to guess.")).toBeVisible();
});

test("a password that was reset by mail signs in", async ({
  phone,
  page,
  site,
  request,
  context,
}) => {
  const { email } = site.operator;
  await phone.launchApp();
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send link" }).click();
  await page.getByRole("button", { name: "Back to sign in" }).click();

  const resetPage = await context.newPage();
  await resetPage.goto((await waitForMail(request, email)).link);
  await resetPage.getByLabel("New password", { exact: true }).fill(NEW_PASSWORD);
  await resetPage.getByRole("button", { name: "Save password" }).click();
  await expect(resetPage.getByRole("heading", { name: "Password changed" })).toBeVisible();
  await resetPage.close();
  await phone.submitSignIn({ email, password: NEW_PASSWORD });

  await expect(page.getByTestId("tab-Inbox")).toBeVisible();
});

test("a new name is saved in the account", async ({ phone, page, site }) => {
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await page.getByRole("button", { name: /^Account:/ }).click();

  await page.getByRole("textbox", { name: "Name" }).fill("Éjszakai Őr");
  await page.getByRole("button", { name: "Save name" }).click();

  await expect(page.getByText("Name saved.")).toBeVisible();
  const response = await site.sendRequest(site.operator.accessToken, "GET", "/account");
  expect(await response.json()).toMatchObject({ name: "Éjszakai Őr" });
});

test("a deleted account cannot sign in", async ({ phone, page, site }) => {
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByTestId("delete-account-confirm").click();
  await expect(page.getByText("Your account was deleted")).toBeVisible();

  await phone.submitSignIn(site.operator);

  await expect(page.getByText("Wrong e-mail or password")).toBeVisible();
});
