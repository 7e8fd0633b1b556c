const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns an exponential delay with jitter, so that phones do not all return at once after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
}
