import type { Page } from "@playwright/test";

const MOVE_STEP_COUNT = 12;
const STEP_DURATION_SEC = 0.016;

interface Point {
  x: number;
  y: number;
}

interface Stroke {
  from: Point;
  to: Point;
}

/** Moves one finger along each stroke at the same time, with real touch events. */
export async function dragFingers(page: Page, ...strokes: Stroke[]) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) =>
    strokes.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  // Explicit timestamps keep the gesture's velocity independent of the machine's load.
  const startTimeSec = Date.now() / 1000;
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      // A finger accelerates, so a recognizer knows its direction by the time it activates.
      touchPoints: getTouchPoints((step / MOVE_STEP_COUNT) ** 2),
      timestamp: startTimeSec + step * STEP_DURATION_SEC,
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
