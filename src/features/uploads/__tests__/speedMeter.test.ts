import { createSpeedMeter } from "../state/scheduler/speedMeter";

function measureSpeed(samples: [timeSec: number, totalBytes: number][]) {
  const meter = createSpeedMeter();
  return samples
    .map(([timeSec, totalBytes]) => meter.addSample({ timeMs: timeSec * 1000, totalBytes }))
    .at(-1);
}

it("reports no speed during the first second", () => {
  expect(
    measureSpeed([
      [0, 0],
      [0.5, 900],
    ]),
  ).toBeNull();
});

it("averages a burst over the window", () => {
  expect(
    measureSpeed([
      [0, 0],
      [1, 0],
      [2, 0],
      [3, 900],
    ]),
  ).toBe(300);
});

it("forgets samples older than ten seconds", () => {
  expect(
    measureSpeed([
      [0, 0],
      [3, 9_000],
      [6, 9_300],
      [9, 9_600],
      [12, 9_900],
    ]),
  ).toBe(100);
});

it("ignores the backlog of progress that arrives after a suspension", () => {
  expect(
    measureSpeed([
      [0, 0],
      [120, 0],
      [121, 50_000],
      [122, 50_100],
    ]),
  ).toBe(100);
});
