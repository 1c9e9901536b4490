import type { Clock } from '../../services/Clock';
import type { ProgressOptions } from '../../services/files/ZipArchiver';
import type { Steps } from '../../utils/steps';

const TIME_SLICE_MS = 40;

/** Runs `steps` in time slices, so that the screen stays responsive. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  clock: Clock,
  { signal, onProgress }: Partial<ProgressOptions> = {},
): Promise<Result> {
  let sliceStartedAt = clock.getCurrentTime();
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (clock.getCurrentTime() - sliceStartedAt >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await clock.yieldToEventLoop();
      sliceStartedAt = clock.getCurrentTime();
    }
  }
  throw new Error('signal was aborted before steps completed');
}
