import { bindAction } from "./actions.js";
import { forwardQueryParameter, requestJson } from "./http.js";
import { formatTime, startListPolling } from "./lists.js";

const BYTES_PER_MEGABYTE = 1024 ** 2;

const panel = document.querySelector("#website");
const token = panel.dataset.serviceToken;
const sizeFormat = new Intl.NumberFormat("en-GB", {
  style: "unit",
  unit: "megabyte",
  maximumSignificantDigits: 3,
});

startListPolling(panel, { fetchItems: fetchUploads, getKey: (upload) => upload.id, fillRow });

async function fetchUploads() {
  const page = await requestJson(`/analysis/uploads${forwardQueryParameter("userId")}`, { token });
  return page.results;
}

function fillRow(upload, fields) {
  const size = sizeFormat.format(upload.sizeBytes / BYTES_PER_MEGABYTE);
  fields.fileName.textContent = upload.fileName;
  fields.details.textContent = `${size} · ${formatTime(upload.completedAt)}`;
  fields.download.href = upload.downloadUrl;
  bindAction(fields.start, () => startAnalysis(upload));
  bindAction(fields.delete, () => deleteUpload(upload));
}

async function startAnalysis(upload) {
  const analysisJobId = `job-${Date.now()}`;
  // downloadUrl has the server's public origin, which a phone can reach.
  const webUrl = new URL(`/dev/website/analyses/${analysisJobId}`, upload.downloadUrl);
  await requestJson(`/analysis/uploads/${upload.id}/results`, {
    method: "POST",
    token,
    json: { analysisJobId, webUrl },
  });
  return `Analysis of “${upload.fileName}” finished. Its owner was notified.`;
}

async function deleteUpload(upload) {
  await requestJson(`/analysis/uploads/${upload.id}`, { method: "DELETE", token });
  return `Deleted “${upload.fileName}”.`;
}
