const WINDOW_MS = 10_000;
const MIN_MEASUREMENT_MS = 1_000;
const MAX_SAMPLE_GAP_MS = 3_000;

interface Sample {
  timeMs: number;
  totalBytes: number;
}

export interface SpeedMeter {
  /** Returns the mean bytes per second over the last WINDOW_MS, or null with too few samples. */
  addSample(sample: Sample): number | null;
}

export function createSpeedMeter(): SpeedMeter {
  let samples: Sample[] = [];

  return {
    addSample(sample) {
      const previous = samples.at(-1) ?? sample;
      if (sample.timeMs - previous.timeMs > MAX_SAMPLE_GAP_MS) {
        // The app was suspended. Its backlog of progress events would read as a burst of speed.
        samples = [];
        return null;
      }
      samples = [...samples.filter(({ timeMs }) => sample.timeMs - timeMs <= WINDOW_MS), sample];
      const oldest = samples[0] ?? sample;
      const elapsedMs = sample.timeMs - oldest.timeMs;
      if (elapsedMs < MIN_MEASUREMENT_MS) {
        return null;
      }
      return Math.round((1000 * (sample.totalBytes - oldest.totalBytes)) / elapsedMs);
    },
  };
}
