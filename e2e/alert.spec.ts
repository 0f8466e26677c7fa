import { expect, test } from "./support/fixtures";
import { TestSite } from "./support/TestSite";

const NO_HELMET_EVENT = {
  type: "no_helmet",
  frames: ["no_helmet_1.jpg", "no_helmet_2.jpg"],
};

test("a tap on a push opens its message with both images and marks it read", async ({
  page,
  phone,
  site,
}) => {
  await phone.signIn(site.operator);
  await phone.setAppState("background");

  await site.postEvent(NO_HELMET_EVENT);
  await phone.getNotifications().click();

  await expect(page.getByRole("heading", { name: "Person without a helmet" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Image \d of 2$/ })).toHaveCount(2);
  await expect.poll(() => site.listMessages()).toMatchObject([{ read: true }]);
});

test("a push shows the camera image", async ({ phone, site }) => {
  await phone.signIn(site.operator);
  await phone.setAppState("background");

  await site.postEvent(NO_HELMET_EVENT);

  await expect(phone.getNotifications().getByRole("img")).toHaveJSProperty("naturalWidth", 960);
});

test("a message marked unread is bold again in the Inbox", async ({ page, phone, site }) => {
  await site.postEvent(NO_HELMET_EVENT);
  await phone.signIn(site.operator);
  const row = page.getByRole("button", { name: /Person without a helmet/ });
  await row.click();
  await expect.poll(() => site.listMessages()).toMatchObject([{ read: true }]);

  await page.getByRole("button", { name: "Mark unread" }).click();

  await expect(row.getByText("Person without a helmet")).toHaveCSS("font-family", /700Bold/);
  await expect.poll(() => site.listMessages()).toMatchObject([{ read: false }]);
});

test("a member of another site gets 404 for the message", async ({ request, site }) => {
  const otherSite = await TestSite.create(request);
  await site.postEvent(NO_HELMET_EVENT);
  const [message] = await site.listMessages();

  const { accessToken } = otherSite.operator;
  const response = await otherSite.sendRequest(accessToken, "GET", `/messages/${message.id}`);

  expect(response.status()).toBe(404);
});

test("an image URL altered to name another image is refused", async ({ request, site }) => {
  await site.postEvent(NO_HELMET_EVENT);
  const [{ images }] = await site.listMessages();

  const response = await request.get(images[0].url.replace(images[0].id, images[1].id));

  expect(response.status()).toBe(403);
});
