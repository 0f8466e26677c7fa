import { bindAction } from "./actions.js";
import { requestJson } from "./http.js";

const sourceTokenInput = document.querySelector("#source-token");
const severitySelect = document.querySelector("#severity");
const attachFramesCheckbox = document.querySelector("#attach-frames");

for (const button of document.querySelectorAll("[data-event]")) {
  bindAction(button, () => sendEvent(button.dataset));
}

async function sendEvent(scene) {
  const { recipientCount } = await requestJson("/events", {
    method: "POST",
    token: sourceTokenInput.value.trim(),
    body: await buildEventForm(scene),
  });
  return `Sent “${scene.title}” to ${recipientCount} ${recipientCount === 1 ? "member" : "members"}.`;
}

async function buildEventForm(scene) {
  const { images, ...event } = JSON.parse(scene.event);
  const form = new FormData();

  if (severitySelect.value) {
    event.severity = severitySelect.value;
  }
  if (attachFramesCheckbox.checked) {
    event.images = images;
    for (const frameUrl of JSON.parse(scene.frameUrls)) {
      const response = await fetch(frameUrl);
      form.append("images", await response.blob());
    }
  }
  form.append("event", JSON.stringify(event));
  return form;
}
