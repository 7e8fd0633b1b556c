import { act } from '@testing-library/react-native';

/** Longer than the frame for which the store batches updates, and than the app's short delays. */
const SETTLE_MS = 1000;

/** Runs the timers that are due within SETTLE_MS, and the renders that they cause. */
export function flushTimers(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}
