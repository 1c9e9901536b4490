const ITEMS_PER_STEP = 500;

/** A computation that can be paused. It yields its progress, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, void>;

export function* visitInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index += ITEMS_PER_STEP) {
    yield index / items.length;
    items.slice(index, index + ITEMS_PER_STEP).forEach(visitItem);
  }
}

/** Maps the progress of `steps` to the interval from `start` to `end`. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}

/** Runs `steps` without pausing. */
export function completeSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
