import { screen, waitFor } from "@testing-library/react-native";

import { buildImage } from "@test/factories/messages";
import { pressButton } from "@test/pressButton";

import { openMessageDetail } from "./openMessageDetail";

const BOX = { x: 0.4, y: 0.3, width: 0.1, height: 0.4 };

function buildImageWithLabels(...labels: string[]) {
  return buildImage({ detections: labels.map((label) => ({ label, confidence: 0.9, box: BOX })) });
}

it("marks the message read when it opens", async () => {
  const { services } = await openMessageDetail();

  await waitFor(() => expect(services.api.messages.getStoredMessages()[0].read).toBe(true));
});

it("returns to the Inbox with the message unread after Mark unread", async () => {
  const { services } = await openMessageDetail();

  await pressButton("Mark unread");

  expect(await screen.findByRole("tab", { name: "Inbox, 1 unread" })).toBeVisible();
  expect(services.api.messages.getStoredMessages()[0].read).toBe(false);
});

it("shows the time of receipt when it is over a minute after the event", async () => {
  await openMessageDetail({ occurredAt: "2026-03-05T09:39:12", receivedAt: "2026-03-05T09:40:13" });

  expect(screen.getByText(/5 Mar.*09:40:13/)).toBeVisible();
});

it("omits the time of receipt when it is within a minute of the event", async () => {
  await openMessageDetail({ occurredAt: "2026-03-05T09:39:12", receivedAt: "2026-03-05T09:40:12" });

  expect(screen.queryByText("Received")).toBeNull();
});

it("shows the time spent in the zone", async () => {
  await openMessageDetail({ type: "zone_dwell", dwellSeconds: 385 });

  expect(screen.getByText("6 min 25 s")).toBeVisible();
});

it("counts the people in the most crowded image and ignores objects", async () => {
  const images = [
    buildImageWithLabels("person", "person"),
    buildImageWithLabels("No Helmet", "Person", "person", "suitcase"),
  ];

  await openMessageDetail({ images });

  expect(screen.getByText("People").parent).toHaveTextContent("People3");
});

it("names the source of a message without a camera", async () => {
  await openMessageDetail({ cameraId: null, cameraName: null, sourceName: "Gate recorder" });

  expect(screen.getByText("Source").parent).toHaveTextContent(/Gate recorder/);
});

it("shows the kind of a report", async () => {
  await openMessageDetail({ type: "report_ready", reportKind: "tracks", resolvable: false });

  expect(screen.getByText("Movement tracks")).toBeVisible();
});

it.each(["report_ready", "analysis_done"])("opens the website for %s", async (type) => {
  const webUrl = "https://analysis.example.com/results/7";
  const { services } = await openMessageDetail({ type, webUrl, resolvable: false });

  await pressButton("Open on website");

  expect(services.links.openWebPage).toHaveBeenCalledWith(webUrl);
});
