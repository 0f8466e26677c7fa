import { expect, type Page } from "@playwright/test";

import type { TestSite } from "./TestSite";
import { API_URL } from "./urls";

/** The development server's simulator page, restricted to one test's site and operator. */
export class Simulator {
  constructor(
    readonly page: Page,
    private readonly site: TestSite,
  ) {}

  get toast() {
    return this.page.getByRole("status");
  }

  async openPage(path = "/dev") {
    const { sourceToken, operator } = this.site;
    const query = new URLSearchParams({
      sourceToken,
      userId: operator.user.id,
      to: operator.email,
    });
    await this.page.goto(`${API_URL}${path}?${query}`);
  }

  async pressButton(name: string) {
    await this.page.getByRole("button", { name }).first().click();
  }

  /** Uploads a one-part video as the operator, through the API. */
  async uploadVideo(fileName: string, content = Buffer.alloc(1_500_000)) {
    const { accessToken } = this.site.operator;
    const video = { fileName, sizeBytes: content.length, mimeType: "video/mp4" };
    const response = await this.site.sendRequest(accessToken, "POST", "/uploads", video);
    const partPath = `/uploads/${(await response.json()).remoteUploadId}/parts/1`;
    await expect(await this.site.sendRequest(accessToken, "PUT", partPath, content)).toBeOK();
  }

  async requestPasswordReset() {
    const data = { email: this.site.operator.email };
    await expect(await this.page.request.post(`${API_URL}/auth/password-reset`, { data })).toBeOK();
  }
}
