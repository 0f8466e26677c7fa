import { truncateSync, writeFileSync } from "node:fs";

import { expect, test } from "@playwright/test";
import type { TFunction } from "i18next";

import { i18n } from "@/locales/i18n";

import type { Phone } from "./Phone";
import type { TestSite } from "./TestSite";
import { dragFingers } from "./touch";

export const MEBIBYTE = 1024 ** 2;

/** Writes `content`, or a sparse file of that many bytes, into the test's output directory. */
export function createVideoFile(fileName: string, content: Buffer | number) {
  const filePath = test.info().outputPath(fileName);
  writeFileSync(filePath, typeof content === "number" ? "" : content);
  if (typeof content === "number") {
    truncateSync(filePath, content);
  }
  return filePath;
}

/** The Uploads tab and Upload detail, in any language. */
export class UploadsTab {
  constructor(
    private readonly phone: Phone,
    readonly t: TFunction<"uploads"> = i18n.getFixedT(test.info().project.use.locale!, "uploads"),
  ) {}

  static async open(phone: Phone, site: TestSite) {
    await phone.signIn(site.operator);
    await phone.openTab("Uploads");
    return new UploadsTab(phone);
  }

  getRow(fileName: string) {
    return this.phone.page.getByTestId("upload-row").filter({ hasText: fileName });
  }

  async pressButton(name: string) {
    await this.phone.page.getByRole("button", { name, exact: true }).click();
  }

  async chooseGallery() {
    await this.pressButton(this.t("uploadVideo"));
    await this.phone.page.getByRole("button", { name: this.t("source.gallery") }).click();
  }

  async openPicker() {
    const fileChooser = this.phone.page.waitForEvent("filechooser");
    await this.chooseGallery();
    return fileChooser;
  }

  async pickVideo(filePath: string) {
    await (await this.openPicker()).setFiles(filePath);
  }

  async shareVideos(...filePaths: string[]) {
    await this.phone.operateControls((controls) =>
      controls.getByLabel("Share from another app").setInputFiles(filePaths),
    );
  }

  async setSpeed(speed: "unlimited" | "fast" | "slow" | "stopped") {
    await this.phone.selectControlOption("Transfer speed", speed);
  }

  async swipeRow(fileName: string) {
    await this.getRow(fileName).scrollIntoViewIfNeeded();
    const box = (await this.getRow(fileName).boundingBox())!;
    const y = box.y + 20;
    await dragFingers(this.phone.page, { from: { x: 220, y }, to: { x: 60, y } });
  }

  async getRowPercent(fileName: string) {
    const label = await this.getRow(fileName).getAttribute("aria-label");
    return Number(/(\d+)\s?%/.exec(label!)![1]);
  }

  async waitForPercent(fileName: string, percent: number) {
    await expect
      .poll(() => this.getRowPercent(fileName), { intervals: [100], timeout: 60_000 })
      .toBeGreaterThanOrEqual(percent);
  }
}
