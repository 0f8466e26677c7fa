import { forwardQueryParameter, requestJson } from "./http.js";
import { formatTime, getFields, startListPolling } from "./lists.js";

const MAX_MAIL_COUNT = 100;

const panel = document.querySelector("#mailbox");
const dialog = panel.querySelector("dialog");

startListPolling(panel, { fetchItems: fetchMails, getKey: (mail) => mail.sentAt, fillRow });

async function fetchMails() {
  const mails = await requestJson(`/dev/mails${forwardQueryParameter("to")}`);
  return mails.slice(-MAX_MAIL_COUNT).reverse();
}

function fillRow(mail, fields) {
  fillSummary(mail, fields);
  fields.open.addEventListener("click", () => openMail(mail));
}

function fillSummary(mail, fields) {
  fields.subject.textContent = mail.subject;
  fields.details.textContent = `${mail.to.join(", ")}\n${formatTime(mail.sentAt)}`;
}

function openMail(mail) {
  const fields = getFields(dialog);
  fillSummary(mail, fields);
  // The linked pages refuse to load in a frame, so links open in a new tab.
  fields.content.srcdoc = `${mail.html}<base target="_blank">`;
  dialog.showModal();
}
