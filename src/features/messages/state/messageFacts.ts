import { differenceInSeconds } from "date-fns/differenceInSeconds";

import type { Detection, Message } from "@/services/api/schema";

const MAX_UNREMARKABLE_DELAY_SEC = 60;
const PERSON_LABELS = ["person", "human", "no_helmet"];

/** Returns "no_helmet" for the spellings that sources use, such as "No Helmet" and "no-helmet". */
export function normalizeDetectionLabel(label: string): string {
  return label.toLowerCase().replace(/[\s-]+/g, "_");
}

function isPerson({ label }: Detection): boolean {
  return PERSON_LABELS.includes(normalizeDetectionLabel(label));
}

/** The images of a message show the same people, so the count is the greatest of any one image. */
export function countPeople({ images }: Message): number {
  return Math.max(0, ...images.map(({ detections }) => detections.filter(isPerson).length));
}

export function isReceivedLate({ occurredAt, receivedAt }: Message): boolean {
  return differenceInSeconds(receivedAt, occurredAt) > MAX_UNREMARKABLE_DELAY_SEC;
}
