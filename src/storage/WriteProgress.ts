import { splitIntoChunks } from '../utils/splitIntoChunks';

/** Awaited during a large write, so that it can yield to the event loop. */
export type ProgressReporter = (fraction: number) => Promise<void>;

const STEPS_PER_REPORT = 2000;
/** Each record is resolved, put in its page, summarized and serialized. */
const STEPS_PER_RECORD = 4;

export class WriteProgress {
  private stepCount = 0;
  private reportedStepCount = 0;

  constructor(
    private readonly recordCount: number,
    private readonly reportProgress?: ProgressReporter,
  ) {}

  /** Counts one step per item. */
  async visitChunks<Item>(
    items: readonly Item[],
    visitChunk: (chunk: Item[]) => void,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(items, STEPS_PER_REPORT)) {
      visitChunk(chunk);
      await this.addSteps(chunk.length);
    }
  }

  async addSteps(count: number): Promise<void> {
    this.stepCount += count;
    if (this.stepCount - this.reportedStepCount >= STEPS_PER_REPORT) {
      this.reportedStepCount = this.stepCount;
      // Stored records that are summarized or serialized again add steps too.
      await this.reportProgress?.(
        Math.min(1, this.stepCount / (this.recordCount * STEPS_PER_RECORD)),
      );
    }
  }
}
