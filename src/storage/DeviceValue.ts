import type { z } from 'zod';
import { SerialQueue } from '../utils/async/SerialQueue';
import type { JsonStorage } from './JsonStorage';

export function getDeviceValueKey(name: string): string {
  return `device/${name}`;
}

/** One stored value that belongs to this device and is never synced. */
export class DeviceValue<Value> {
  private readonly key: string;
  // Android does not order concurrent AsyncStorage calls.
  private readonly queue = new SerialQueue();

  constructor(
    private readonly storage: JsonStorage,
    name: string,
    private readonly schema: z.ZodType<Value>,
  ) {
    this.key = getDeviceValueKey(name);
  }

  readValue(): Promise<Value | undefined> {
    const isValid = (value: unknown): value is Value =>
      this.schema.safeParse(value).success;
    return this.queue.runTask(async () => {
      const [result] = await this.storage.readValues([this.key], isValid);
      if (result?.status === 'unreadable') {
        await this.storage.removeKeys([this.key]);
      }
      return result?.status === 'found' ? result.value : undefined;
    });
  }

  /** `entries` join the same atomic write. */
  writeValue(value: Value, entries: [string, string][] = []): Promise<void> {
    return this.queue.runTask(() =>
      this.storage.writeTexts([[this.key, JSON.stringify(value)], ...entries]),
    );
  }

  removeValue(): Promise<void> {
    return this.queue.runTask(() => this.storage.removeKeys([this.key]));
  }
}
