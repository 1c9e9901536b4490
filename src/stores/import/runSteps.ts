import type { Clock } from '../../services/Clock';
import type { ProgressReporter } from '../../storage/WriteProgress';
import type { Steps } from '../../utils/async/steps';

const TIME_SLICE_MS = 40;

/** The reporter yields to the event loop once per `TIME_SLICE_MS`. */
export function createYieldingReporter(
  clock: Clock,
  onProgress?: (fraction: number) => void,
): ProgressReporter {
  let sliceStartedAt = clock.getCurrentTime();
  return async (fraction) => {
    if (clock.getCurrentTime() - sliceStartedAt >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await clock.yieldToEventLoop();
      sliceStartedAt = clock.getCurrentTime();
    }
  };
}

export async function runSteps<Result>(
  steps: Steps<Result>,
  reportProgress: ProgressReporter,
  signal?: AbortSignal,
): Promise<Result> {
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    await reportProgress(step.value);
  }
  throw new Error('signal was aborted before steps completed');
}
