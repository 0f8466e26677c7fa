import { expect, type Page } from "@playwright/test";

import { ADMINISTRATOR_LOGIN } from "../../dev/scripts/testLogins";
import { API_URL } from "./urls";

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** The server's administration pages. Its locators work in every language. */
export class AdminConsole {
  constructor(readonly page: Page) {}

  async openPage(path = "") {
    await this.page.goto(`${API_URL}/admin/${path}`);
  }

  async logIn() {
    await this.openPage();
    await this.page.locator("#id_username").fill(ADMINISTRATOR_LOGIN.email);
    await this.page.locator("#id_password").fill(ADMINISTRATOR_LOGIN.password);
    await this.page.locator("#id_password").press("Enter");
    await expect(this.page).toHaveURL(`${API_URL}/admin/`);
  }

  /** Creates a site, leaves its page open and returns its id. */
  async createSite(name: string) {
    await this.openPage("sites/site/add/");
    await this.page.locator("#id_name").fill(name);
    await this.page.locator("[name=_continue]").click();
    await this.page.waitForURL("**/change/");
    return this.page.url().split("/").at(-3)!;
  }

  async inviteMember(invitation: { site: string; email: string; language: string }) {
    await this.openPage(`sites/invitation/add/?${new URLSearchParams(invitation)}`);
    await this.page.locator("[name=_save]").click();
    await this.page.waitForURL("**/sites/invitation/");
  }
}
