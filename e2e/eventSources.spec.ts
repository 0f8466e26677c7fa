import { createReadStream, readFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "./support/fixtures";
import { API_URL } from "./support/urls";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const FRAME_PATH = path.join(ROOT_DIRECTORY, "dev/frames/zone_enter_1.jpg");
const INTRUSION_ALERT = readFileSync(
  path.join(ROOT_DIRECTORY, "server/watchpost/ingest/hikvision/tests/fixtures/intrusion.xml"),
  "utf8",
);

test("the image of a later Hikvision post appears in the open message", async ({
  page,
  phone,
  request,
  site,
}) => {
  const alarmServerUrl = `${API_URL}/hik/${site.sourceToken}`;
  await request.post(alarmServerUrl, { data: INTRUSION_ALERT });
  await phone.signIn(site.operator);
  await page.getByRole("button", { name: /Loading dock, Region 2/ }).click();

  await request.post(alarmServerUrl, {
    multipart: { alert: INTRUSION_ALERT, picture: createReadStream(FRAME_PATH) },
  });

  await expect(page.getByRole("button", { name: "Image 1 of 1" })).toBeVisible();
});
