import { expect, test } from "../support/screenshotFixtures";
import { Simulator } from "../support/Simulator";

const STAND_IN_PAGES = {
  website: "/dev/website",
  report: "/dev/website/reports/heatmap",
  analysis: "/dev/website/analyses/job-1",
  terms: "/dev/terms",
  privacy: "/dev/privacy",
};

test("simulator on a desktop", async ({ page, site, captureScreen }) => {
  const simulator = new Simulator(page, site);
  await page.setViewportSize({ width: 1440, height: 900 });

  await simulator.openPage();
  await expect(page.getByText("No videos yet")).toBeVisible();
  await captureScreen("simulator-empty", { fullPage: true });

  await simulator.uploadVideo("warehouse-aisle-night-shift-camera-4-export.mkv");
  await simulator.uploadVideo("entrance-morning.mp4");
  await simulator.requestPasswordReset();
  await simulator.pressButton("Reset your Watchpost password");
  await captureScreen("simulator-mail");

  await simulator.pressButton("Close");
  await simulator.pressButton("Send event: Person without a helmet");
  await expect(simulator.toast).toContainText("Sent");
  await captureScreen("simulator-event-sent");

  await page.context().setOffline(true);
  await expect(page.getByText("Retrying…")).toHaveCount(2);
  await captureScreen("simulator-offline");
});

test("pages that the app opens on a phone", async ({ page, site, captureScreen }) => {
  const simulator = new Simulator(page, site);
  await simulator.uploadVideo("entrance-morning.mp4");

  for (const [name, path] of Object.entries(STAND_IN_PAGES)) {
    await simulator.openPage(path);
    await expect(page.getByText("Loading…")).toBeHidden();
    await captureScreen(`simulator-${name}`);
  }
});
