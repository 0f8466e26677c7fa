import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { dragFingers } from "./support/touch";

const SCREEN_WIDTH = 390;
const CENTER_Y = 422;

test.beforeEach(async ({ page, phone, site }) => {
  await site.postEvent({ type: "no_helmet", frames: ["no_helmet_1.jpg", "no_helmet_2.jpg"] });
  await phone.signIn(site.operator);
  await page.getByRole("button", { name: /Person without a helmet/ }).click();
  await page.getByRole("button", { name: "Enlarge image 1 of 2" }).click();
  await expect(page.getByTestId("image-viewer").getByText("No helmet 87%")).toBeVisible();
});

async function getBounds(page: Page, testId: "viewer-page" | "subject-box") {
  return (await page.getByTestId("image-viewer").getByTestId(testId).first().boundingBox())!;
}

async function getZoomScale(page: Page) {
  return (await getBounds(page, "viewer-page")).width / SCREEN_WIDTH;
}

function pinchOut(page: Page, x = SCREEN_WIDTH / 2) {
  return dragFingers(
    page,
    { from: { x, y: CENTER_Y - 30 }, to: { x, y: CENTER_Y - 120 } },
    { from: { x, y: CENTER_Y + 30 }, to: { x, y: CENTER_Y + 120 } },
  );
}

test("a pinch zooms about the point between the fingers", async ({ page }) => {
  const focalX = 100;

  await pinchOut(page, focalX);

  await expect.poll(() => getZoomScale(page)).toBeGreaterThan(2);
  const image = await getBounds(page, "viewer-page");
  expect((focalX - image.x) / image.width).toBeCloseTo(focalX / SCREEN_WIDTH, 1);
});

test("a double tap zooms in", async ({ page }) => {
  // The recognizer times each tap with a timer, which a busy machine can overrun.
  await expect(async () => {
    await page.mouse.dblclick(100, CENTER_Y);
    await expect.poll(() => getZoomScale(page), { timeout: 4000 }).toBeGreaterThan(2);
  }).toPass({ timeout: 20_000 });
});

test("the subject's box follows the zoom", async ({ page }) => {
  const initialWidth = (await getBounds(page, "subject-box")).width;

  await pinchOut(page);

  await expect
    .poll(async () => (await getBounds(page, "subject-box")).width)
    .toBeGreaterThan(2 * initialWidth);
});

test("a pan stops at the edge of the zoomed image", async ({ page }) => {
  await pinchOut(page);
  await expect.poll(() => getZoomScale(page)).toBeGreaterThan(2);

  await expect(async () => {
    await dragFingers(page, { from: { x: 20, y: CENTER_Y }, to: { x: 370, y: CENTER_Y } });
    expect((await getBounds(page, "viewer-page")).x).toBeCloseTo(0, 0);
  }).toPass({ timeout: 20_000 });
});

test("a swipe to the left shows the next image", async ({ page }) => {
  await dragFingers(page, { from: { x: 370, y: CENTER_Y }, to: { x: 20, y: CENTER_Y } });

  await expect(page.getByRole("heading", { name: "2 of 2" })).toBeVisible();
});

test("a swipe down returns to Message detail", async ({ page }) => {
  await dragFingers(page, { from: { x: 195, y: 350 }, to: { x: 195, y: 650 } });

  await expect(page.getByTestId("image-viewer")).toBeHidden();
  await expect(page.getByRole("button", { name: "Mark unread" })).toBeVisible();
});

test("the image fills the height after a rotation to landscape", async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(async () => (await getBounds(page, "viewer-page")).height).toBeCloseTo(390, 0);
});
