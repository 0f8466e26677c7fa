import { expect, type Locator, type Page } from "@playwright/test";

import type { NetworkType } from "@/services/device/NetworkService";
import type { PushPermission } from "@/services/device/PushService";

/** The preview in one browser context, with the controls that stand in for the phone's system. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Starts the app, or restarts it with what it has stored. */
  async launchApp() {
    await this.page.goto("/");
  }

  /** Writes to storage are throttled, so a restart must wait for the values that it depends on. */
  async waitForStoredSlice(sliceName: string, expectedValues: Record<string, unknown>) {
    const readItem = () =>
      this.page.evaluate((key) => JSON.parse(localStorage[key] ?? "{}"), `watchpost.${sliceName}`);
    await expect.poll(readItem).toMatchObject({ value: expectedValues });
  }

  async submitSignIn({ email, password }: { email: string; password: string }) {
    await this.page.getByTestId("sign-in-email").fill(email);
    await this.page.getByTestId("sign-in-password").fill(password);
    await this.page.getByTestId("sign-in-submit").click();
  }

  /** Launches the app, signs in and waits until the phone is registered for pushes. */
  async signIn(credentials: { email: string; password: string }) {
    await this.launchApp();
    const registration = this.page.waitForResponse(
      (response) => response.url().endsWith("/devices") && response.ok(),
    );
    await this.submitSignIn(credentials);
    await registration;
    await this.waitForStoredSlice("auth", { user: { email: credentials.email.toLowerCase() } });
    await expect(this.page.getByTestId("tab-Inbox")).toBeVisible();
  }

  async openTab(name: "Inbox" | "Uploads" | "Settings") {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  /** All delivered notifications on the lock screen, or the banner above the running app. */
  getNotifications() {
    return this.page.getByLabel("System notifications").getByRole("button");
  }

  async operateControls(operate: (controls: Locator) => Promise<unknown>) {
    const controls = this.page.locator("#preview-controls");
    await controls.evaluate((dialog: HTMLDialogElement) => dialog.showModal());
    await operate(controls);
    await controls.evaluate((dialog: HTMLDialogElement) => dialog.close());
  }

  async selectControlOption(label: string, value: string) {
    await this.operateControls((controls) =>
      controls.getByRole("combobox", { name: label }).selectOption(value),
    );
  }

  async setNetworkType(networkType: NetworkType) {
    await this.selectControlOption("Network", networkType);
  }

  async setAppState(appState: "active" | "background") {
    await this.selectControlOption("App state", appState);
  }

  /** Leaves the app, changes the permission in the system settings and returns. */
  async setPushPermission(permission: PushPermission) {
    await this.setAppState("background");
    await this.selectControlOption("Push permission", permission);
    await this.setAppState("active");
  }
}
