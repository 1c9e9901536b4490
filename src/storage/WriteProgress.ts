/** Awaited during a large write, so that it can yield to the event loop. */
export type ProgressReporter = (fraction: number) => Promise<void>;

export const STEPS_PER_REPORT = 2000;
/** Each record is resolved, put in its page and serialized. */
const STEPS_PER_RECORD = 3;

export class WriteProgress {
  private stepCount = 0;
  private reportedStepCount = 0;

  constructor(
    private readonly recordCount: number,
    private readonly reportProgress?: ProgressReporter,
  ) {}

  async addSteps(count: number): Promise<void> {
    this.stepCount += count;
    if (this.stepCount - this.reportedStepCount >= STEPS_PER_REPORT) {
      this.reportedStepCount = this.stepCount;
      await this.reportProgress?.(
        this.stepCount / (this.recordCount * STEPS_PER_RECORD),
      );
    }
  }
}
