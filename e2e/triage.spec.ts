import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";

const NO_HELMET_EVENT = { type: "no_helmet", frames: ["no_helmet_1.jpg"] };

function getAlertRow(page: Page) {
  return page.getByRole("button", { name: /Person without a helmet/ });
}

async function markHandled(page: Page, note = "") {
  await page.getByRole("button", { name: "Mark handled" }).click();
  const sheet = page.getByRole("dialog");
  await sheet.getByLabel("Note (optional)").fill(note);
  await sheet.getByRole("button", { name: "Mark handled" }).click();
}

test.describe("two operators", () => {
  test.beforeEach(async ({ phone, secondPhone, site }) => {
    await site.postEvent(NO_HELMET_EVENT);
    await Promise.all([phone.signIn(site.operator), secondPhone.signIn(site.colleague)]);
    await getAlertRow(phone.page).click();
  });

  test("a colleague's Inbox row shows who handled the alert", async ({
    page,
    secondPhone,
    site,
  }) => {
    await markHandled(page);

    await expect(getAlertRow(secondPhone.page)).toContainText(`Handled by ${site.operator.name}`);
  });

  test("a colleague's open message shows the note", async ({ page, secondPhone }) => {
    await getAlertRow(secondPhone.page).click();

    await markHandled(page, "Helmet is back on.");

    await expect(secondPhone.page.getByText("Helmet is back on.")).toBeVisible();
  });

  test("the later of two resolutions is told who was first", async ({
    page,
    secondPhone,
    site,
  }) => {
    await getAlertRow(secondPhone.page).click();
    await secondPhone.setNetworkType("none");
    await markHandled(secondPhone.page);
    await markHandled(page);
    await expect.poll(async () => (await site.listMessages())[0].resolution).not.toBeNull();

    await secondPhone.setNetworkType("wifi");

    await expect(secondPhone.page.getByText(/already/)).toContainText(site.operator.name);
  });

  test("a colleague can reopen a handled alert", async ({ page, secondPhone }) => {
    await markHandled(page);
    await getAlertRow(secondPhone.page).click();

    await secondPhone.page.getByRole("button", { name: "Reopen" }).click();

    await expect(page.getByRole("button", { name: "Reopen" })).toBeHidden();
  });
});

test("a snoozed camera pushes a critical event but not a warning", async ({
  page,
  phone,
  site,
}) => {
  const cameraName = "Construction yard";
  await site.postEvent(NO_HELMET_EVENT);
  await phone.signIn(site.operator);
  await getAlertRow(page).click();
  await page.getByRole("button", { name: `Snooze ${cameraName}` }).click();
  await page.getByRole("button", { name: /30 minutes/ }).click();
  await expect(page.getByText("Snoozed until")).toBeVisible();
  await phone.setAppState("background");

  await site.postEvent({ type: "running", cameraName });
  await site.postEvent({ type: "person_down", cameraName });

  await expect(phone.getNotifications()).toHaveText([/Person on the ground/]);
});
