import { execSync } from "node:child_process";

import { AdminConsole, DESKTOP_VIEWPORT } from "./support/AdminConsole";
import { expect, test as base } from "./support/fixtures";
import { createUniqueEmail, waitForMail } from "./support/mailbox";

const test = base.extend<{ admin: AdminConsole }>({
  admin: async ({ browser }, provide) => {
    const context = await browser.newContext({ viewport: DESKTOP_VIEWPORT });
    const admin = new AdminConsole(await context.newPage());
    await admin.logIn();
    await provide(admin);
    await context.close();
  },
});

test("the steps of docs/administration.md lead to the first alert", async ({
  admin,
  phone,
  request,
}) => {
  const { page } = admin;
  const operator = { email: createUniqueEmail("operator"), password: "amber-compass-93" };

  const siteUrl = await test.step("create a site", async () => {
    await page.getByRole("link", { name: "Create a site" }).click();
    await page.getByRole("textbox", { name: "Name" }).fill("Harbour depot");
    await page.getByLabel("Time zone").selectOption("Europe/Budapest");
    await page.getByRole("button", { name: "Save and continue editing" }).click();
    await page.waitForURL("**/change/");
    return page.url();
  });

  await test.step("invite an operator", async () => {
    await page.getByRole("link", { name: "Invite a member" }).click();
    await page.getByLabel("E-mail address").fill(operator.email);
    await page.getByRole("button", { name: "Save", exact: true }).click();
  });

  await test.step("accept the invitation and sign in", async () => {
    await phone.page.goto((await waitForMail(request, operator.email)).link);
    await phone.page.getByLabel("Name").fill("Gate Operator");
    await phone.page.getByLabel("New password").fill(operator.password);
    await phone.page.getByRole("checkbox").check();
    await phone.page.getByRole("button", { name: "Accept invitation" }).click();
    await expect(phone.page.getByRole("heading")).toHaveText("You have joined Harbour depot");
    await phone.signIn(operator);
  });

  await test.step("add an event source and run its curl command", async () => {
    await page.goto(siteUrl);
    await page.getByRole("link", { name: "Add an event source" }).click();
    await page.getByRole("textbox", { name: "Name" }).fill("Gate recorder");
    await page.getByRole("button", { name: "Save", exact: true }).click();
    execSync(
      await page
        .getByText(/^curl /)
        .first()
        .innerText(),
      { stdio: "pipe" },
    );
  });

  await expect(phone.page.getByRole("button", { name: /Person detected/ })).toBeVisible();
});

test("a removed member's open Inbox loses the site's messages", async ({ admin, site, phone }) => {
  await site.postEvent({ type: "no_helmet" });
  await phone.signIn(site.operator);
  await expect(phone.page.getByRole("button", { name: /Person without a helmet/ })).toBeVisible();

  await admin.openPage(`sites/membership/?q=${site.operator.email}`);
  await admin.page.getByRole("link", { name: site.operator.email }).click();
  await admin.page.getByRole("link", { name: "Delete" }).click();
  await admin.page.getByRole("button", { name: /^Yes/ }).click();

  await expect(phone.page.getByText("No messages yet")).toBeVisible();
});
