import { randomUUID } from "node:crypto";

import { type APIRequestContext, expect } from "@playwright/test";

import { API_URL } from "./urls";

interface Mail {
  subject: string;
  text: string;
  html: string;
}

/** Returns an address that no other test uses. */
export function createUniqueEmail(role: string) {
  return `${role}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for a recipient's mail at `index`, oldest first, and returns it with its link. */
export async function waitForMail(request: APIRequestContext, recipient: string, index = 0) {
  async function listMails(): Promise<Mail[]> {
    const response = await request.get(`${API_URL}/dev/mails`, { params: { to: recipient } });
    return response.json();
  }

  await expect.poll(async () => (await listMails()).length).toBeGreaterThan(index);
  const mail = (await listMails())[index];
  return { ...mail, link: /^http\S+$/m.exec(mail.text)![0] };
}
