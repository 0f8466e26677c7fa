import { TEST_PORTS } from "../../dev/scripts/ports";

export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${TEST_PORTS.server}`;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${TEST_PORTS.preview}`;
