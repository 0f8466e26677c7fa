import type { Site } from "@/services/api/schema";

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: "1",
    name: "Riverside site",
    cameras: [
      { id: "1", name: "Construction yard" },
      { id: "2", name: "Loading dock" },
    ],
    offlineSources: [],
    ...overrides,
  };
}
