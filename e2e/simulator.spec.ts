import { readFile } from "node:fs/promises";

import { expect, test as base } from "./support/fixtures";
import { Simulator } from "./support/Simulator";

const test = base.extend<{ simulator: Simulator }>({
  simulator: async ({ page, site }, provide) => {
    const simulator = new Simulator(page, site);
    await simulator.openPage();
    await provide(simulator);
  },
});

test("a scene arrives with its frames and their detections", async ({ simulator, site }) => {
  await simulator.pressButton("Send event: Person without a helmet");
  await expect(simulator.toast).toContainText("to 2 members");

  const [message] = await site.listMessages();
  const subjectLabels = message.images.map((image) => image.detections[0].label);
  expect(subjectLabels).toEqual(["no_helmet", "no_helmet", "no_helmet"]);
});

test("the options override a scene's severity and frames", async ({ simulator, site, page }) => {
  await page.getByLabel("Severity").selectOption("info");
  await page.getByLabel("Attach frames").uncheck();

  await simulator.pressButton("Send event: Person without a helmet");

  await expect.poll(() => site.listMessages()).toMatchObject([{ severity: "info", images: [] }]);
});

test("a refused event shows the response status", async ({ simulator, page }) => {
  await page.getByLabel("Source token").fill("unknown");

  await simulator.pressButton("Send event");

  await expect(simulator.toast).toContainText("The server answered 401.");
});

test("Start analysis notifies the video's owner", async ({ simulator, site }) => {
  await simulator.uploadVideo("gate.mp4");

  await simulator.pressButton("Start analysis");

  await expect
    .poll(() => site.listMessages())
    .toMatchObject([{ type: "analysis_done", sourceName: "gate.mp4" }]);
});

test("a video downloads unchanged", async ({ simulator, page }) => {
  await simulator.uploadVideo("gate.mp4", Buffer.from("video content"));

  const download = page.waitForEvent("download");
  await page.getByRole("link", { name: "Download" }).click();

  expect(await readFile(await (await download).path(), "utf8")).toBe("video content");
});

test("a deleted video leaves the list", async ({ simulator, page }) => {
  await simulator.uploadVideo("gate.mp4");

  await simulator.pressButton("Delete");

  await expect(page.getByText("No videos yet")).toBeVisible();
});

test("a link in a mail opens in a new tab", async ({ simulator, page, context }) => {
  await simulator.requestPasswordReset();
  await simulator.pressButton("Reset your Watchpost password");

  const newTab = context.waitForEvent("page");
  await page.frameLocator("iframe").getByRole("link", { name: "Choose a new password" }).click();

  await expect((await newTab).getByRole("button", { name: "Save password" })).toBeVisible();
});
