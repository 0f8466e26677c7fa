import { readFileSync } from "node:fs";
import path from "node:path";

import { type APIRequestContext, expect } from "@playwright/test";

import type { EventType, Message, User } from "@/services/api/schema";

import { API_URL } from "./urls";

const FRAME_DIRECTORY = path.resolve(__dirname, "../../dev/frames");
const FRAMES = JSON.parse(readFileSync(path.join(FRAME_DIRECTORY, "frames.json"), "utf8"));

interface Member {
  name: string;
  email: string;
  password: string;
  accessToken: string;
  refreshToken: string;
  user: User;
}

interface SiteOptions {
  memberCount: number;
  isSourceOffline?: boolean;
}

interface EventOptions extends Record<string, unknown> {
  type: EventType;
  /** File names in dev/frames. The first one supplies the default camera and zone. */
  frames?: string[];
}

/** A site of one test's own, with its event source and members. */
export class TestSite {
  private constructor(
    private readonly request: APIRequestContext,
    readonly sourceToken: string,
    readonly analysisServiceToken: string,
    readonly members: Member[],
  ) {}

  static async create(request: APIRequestContext, options: SiteOptions = { memberCount: 2 }) {
    const response = await request.post(`${API_URL}/dev/sites`, { data: options });
    await expect(response).toBeOK();
    const { sourceToken, analysisServiceToken, members } = await response.json();
    return new TestSite(request, sourceToken, analysisServiceToken, members);
  }

  get operator() {
    return this.members[0];
  }

  get colleague() {
    return this.members[1];
  }

  sendRequest(token: string, method: string, route: string, data?: unknown) {
    const headers = { Authorization: `Bearer ${token}` };
    return this.request.fetch(API_URL + route, { method, headers, data });
  }

  async postEvent({ frames = [], ...event }: EventOptions) {
    const images = frames.map((fileName) => ({
      base64Data: readFileSync(path.join(FRAME_DIRECTORY, fileName), "base64"),
      detections: FRAMES[fileName].detections,
      zonePolygon: FRAMES[fileName].zonePolygon,
    }));
    const { cameraName, zoneName, reportKind } = FRAMES[frames[0]] ?? {};
    const data = { cameraName, zoneName, reportKind, images, ...event };
    await expect(await this.sendRequest(this.sourceToken, "POST", "/events", data)).toBeOK();
  }

  async listMessages(member = this.operator): Promise<Message[]> {
    const response = await this.sendRequest(member.accessToken, "GET", "/messages");
    return (await response.json()).results;
  }
}
