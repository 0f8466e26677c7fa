import type { EventType, Severity } from "@/services/api/schema";

import type { IconName } from "./Icon";

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  person_detected: "account-eye",
  zone_enter: "location-enter",
  zone_exit: "location-exit",
  zone_dwell: "account-clock",
  unattended_object: "bag-suitcase",
  running: "run-fast",
  person_down: "account-injury",
  hand_raised: "human-greeting-variant",
  unusual_pose: "yoga",
  no_helmet: "hard-hat",
  report_ready: "chart-box",
  analysis_done: "movie-check",
};

export const SEVERITY_ICONS: Record<Severity, IconName> = {
  critical: "alert-octagon",
  warning: "alert",
  info: "information",
};

export type EventGroup = "people" | "behaviour" | "safety" | "reports";

export const EVENT_TYPES_BY_GROUP: Record<EventGroup, EventType[]> = {
  people: ["person_detected", "zone_enter", "zone_exit", "zone_dwell"],
  behaviour: ["unattended_object", "running", "person_down", "hand_raised", "unusual_pose"],
  safety: ["no_helmet"],
  reports: ["report_ready", "analysis_done"],
};
